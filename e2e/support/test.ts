import { test as baseTest, expect } from '@playwright/test';

import { TouchDriver } from './touch';

interface Fixtures {
  touch: TouchDriver;
  failOnUncaughtError: void;
  failOnExternalRequest: void;
}

export const test = baseTest.extend<Fixtures>({
  touch: async ({ context, page }, runTest) => {
    await runTest(new TouchDriver(await context.newCDPSession(page)));
  },

  failOnUncaughtError: [
    async ({ context }, runTest) => {
      const uncaughtErrors: Error[] = [];
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await runTest();
      expect(uncaughtErrors, 'uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  failOnExternalRequest: [
    async ({ baseURL, context }, runTest) => {
      const externalUrls: string[] = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
      await runTest();
      expect(externalUrls, `requests outside ${baseURL}`).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
