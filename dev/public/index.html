<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Planstead</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* Chromium would treat a horizontal swipe, such as a slider drag, as Back. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // Chromium would end a fast drag with an invisible fling, and use the next tap to stop it.
      addEventListener(
        'touchstart',
        (event) => {
          if (event.target.closest('[data-testid="canvas"]')) event.preventDefault();
        },
        { passive: false },
      );
    </script>
  </body>
</html>
