import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '@test/interactions';
import { renderComponent } from '@test/render';

async function renderThrowingScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const getText = jest.fn((): string => {
    throw new Error('Render failure');
  });
  const Content = () => <Text>{getText()}</Text>;
  await renderComponent(<Content />);
  return { getText };
}

describe('ScreenLayout', () => {
  it('shows the crash fallback when its screen throws', async () => {
    await renderThrowingScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the screen again on Retry', async () => {
    const { getText } = await renderThrowingScreen();
    getText.mockReturnValue('Recovered');

    await pressButton('Retry');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
