import { screen } from '@testing-library/react-native';

import { getButton, pressButton } from '@test/interactions';
import { renderComponent } from '@test/render';

import { ToolbarSheet } from '../ToolbarSheet';

beforeEach(async () => {
  await renderComponent(<ToolbarSheet onAddElement={jest.fn()} onOpenCart={jest.fn()} />);
  await pressButton('Hide tools');
});

it('hides its tools while collapsed', () => {
  expect(screen.queryByRole('button', { name: 'Add room' })).not.toBeOnTheScreen();
});

it('shows its tools again when the handle is pressed', async () => {
  await pressButton('Show tools');

  expect(getButton('Add room')).toBeOnTheScreen();
});
