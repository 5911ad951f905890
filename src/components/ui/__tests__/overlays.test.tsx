import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { motion } from '@/theme';
import { mockAndroidBack } from '@test/androidBack';
import { renderComponent } from '@test/render';
import { advanceTime } from '@test/timers';

import { Dialog } from '../Dialog';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function NameField() {
  const [name, setName] = useState('');
  return <TextField label="Name" value={name} onChangeText={setName} />;
}

describe.each([
  ['Dialog', Dialog],
  ['Sheet', Sheet],
])('%s', (_name, Overlay) => {
  function Page({ isVisible = true, onClose = () => {}, content = <Text>Content</Text> }) {
    return (
      <>
        <Text>Page</Text>
        <Overlay isVisible={isVisible} title="Title" onClose={onClose}>
          {content}
        </Overlay>
      </>
    );
  }

  it('does not mount its content before opening', async () => {
    await renderComponent(<Page isVisible={false} />);

    expect(screen.queryByText('Content', INCLUDE_HIDDEN)).toBeNull();
  });

  it('exposes only its own content to screen readers while open', async () => {
    await renderComponent(<Page />);

    expect(screen.getByText('Content')).toBeOnTheScreen();
    expect(screen.queryByText('Page')).toBeNull();
  });

  it('exposes the page again as soon as it closes', async () => {
    await renderComponent(<Page />);

    screen.rerender(<Page isVisible={false} />);

    expect(screen.getByText('Page')).toBeOnTheScreen();
    expect(screen.queryByText('Content')).toBeNull();
  });

  it('keeps the last visible content during the exit transition', async () => {
    await renderComponent(<Page />);

    screen.rerender(<Page isVisible={false} content={<Text>Cleared</Text>} />);

    expect(screen.getByText('Content', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('unmounts its content after the exit transition', async () => {
    await renderComponent(<Page />);

    screen.rerender(<Page isVisible={false} />);
    await advanceTime(motion.fastMs);

    expect(screen.queryByText('Content', INCLUDE_HIDDEN)).toBeNull();
  });

  it('resets its content when reopened during the exit transition', async () => {
    await renderComponent(<Page content={<NameField />} />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Draft');

    screen.rerender(<Page isVisible={false} content={<NameField />} />);
    screen.rerender(<Page content={<NameField />} />);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it("calls onClose for Android's back button", async () => {
    const { pressBack } = mockAndroidBack();
    const onClose = jest.fn();
    await renderComponent(<Page onClose={onClose} />);

    pressBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('stacked overlays', () => {
  it("keeps a dialog's state when the sheet below it unmounts", async () => {
    const createOverlays = (isSheetVisible: boolean) => (
      <>
        <Sheet isVisible={isSheetVisible} onClose={jest.fn()} />
        <Dialog isVisible title="Title" onClose={jest.fn()}>
          <NameField />
        </Dialog>
      </>
    );
    await renderComponent(createOverlays(true));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Draft');

    screen.rerender(createOverlays(false));
    await advanceTime(motion.fastMs);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft');
  });

  it("closes only the topmost for Android's back button", async () => {
    const { pressBack } = mockAndroidBack();
    const closeSheet = jest.fn();
    const closeDialog = jest.fn();
    await renderComponent(
      <>
        <Sheet isVisible onClose={closeSheet} />
        <Dialog isVisible title="Title" onClose={closeDialog} />
      </>,
    );

    pressBack();

    expect(closeDialog).toHaveBeenCalledTimes(1);
    expect(closeSheet).not.toHaveBeenCalled();
  });
});

describe('Sheet dismissal', () => {
  it('calls onClose for a press outside', async () => {
    const onClose = jest.fn();
    await renderComponent(<Sheet isVisible onClose={onClose} />);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    { gesture: 'long drag', translationY: 120, velocityY: 0, state: State.END, callCount: 1 },
    { gesture: 'fling', translationY: 30, velocityY: 1500, state: State.END, callCount: 1 },
    { gesture: 'short drag', translationY: 30, velocityY: 0, state: State.END, callCount: 0 },
    { gesture: 'cancel', translationY: 120, velocityY: 0, state: State.CANCELLED, callCount: 0 },
  ])(
    'calls onClose $callCount times for a $gesture',
    async ({ translationY, velocityY, state, callCount }) => {
      const onClose = jest.fn();
      await renderComponent(<Sheet isVisible onClose={onClose} />);

      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state, translationY, velocityY },
      ]);
      await advanceTime(0);

      expect(onClose).toHaveBeenCalledTimes(callCount);
    },
  );
});
