import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@test/render';

import { Button } from '../Button';

describe('Button', () => {
  it('calls onPress', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a press while disabled', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" disabled onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save', disabled: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
