import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@test/render';

import { TextField } from '../TextField';

describe('TextField', () => {
  it('reports text entered in the input that its label names', async () => {
    const onChangeText = jest.fn();
    await renderComponent(<TextField label="Brand" onChangeText={onChangeText} />);

    await userEvent.paste(screen.getByLabelText('Brand'), 'Nordlund');

    expect(onChangeText).toHaveBeenCalledWith('Nordlund');
  });

  it('keeps the hint beside an error', async () => {
    await renderComponent(<TextField label="Link" error="Invalid" hint="Starts with https://" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Invalid');
    expect(screen.getByText('Starts with https://')).toBeOnTheScreen();
  });

  it('announces an error to screen readers', async () => {
    await renderComponent(<TextField label="Name" error="Enter a name" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
  });
});
