import { screen, userEvent } from '@testing-library/react-native';

import { NOTE_COLORS } from '@/domain/colors';
import { renderComponent } from '@test/render';

import { Chip } from '../Chip';
import { ColorPicker } from '../ColorPicker';
import { Toggle } from '../Toggle';

describe('Toggle', () => {
  it.each([true, false])('reports the opposite of %s on press', async (value) => {
    const onValueChange = jest.fn();
    await renderComponent(<Toggle label="Snap" value={value} onValueChange={onValueChange} />);

    await userEvent.press(screen.getByRole('switch', { name: 'Snap', checked: value }));

    expect(onValueChange).toHaveBeenCalledWith(!value);
  });
});

describe('Chip', () => {
  it('has the checkbox role when isSelected is defined', async () => {
    await renderComponent(<Chip label="Living" isSelected onPress={jest.fn()} />);

    expect(screen.getByRole('checkbox', { name: 'Living' })).toBeChecked();
  });

  it('has the button role otherwise', async () => {
    await renderComponent(<Chip label="Add label" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Add label' })).toBeOnTheScreen();
  });
});

describe('ColorPicker', () => {
  const [yellow, green] = NOTE_COLORS;

  async function renderPicker() {
    const onChange = jest.fn();
    await renderComponent(
      <ColorPicker label="Colour" colors={NOTE_COLORS} value={yellow.hex} onChange={onChange} />,
    );
    return { onChange };
  }

  it('checks only the selected colour', async () => {
    await renderPicker();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(yellow.name);
  });

  it('reports the hex value of a pressed colour', async () => {
    const { onChange } = await renderPicker();

    await userEvent.press(screen.getByRole('radio', { name: green.name }));

    expect(onChange).toHaveBeenCalledWith(green.hex);
  });
});
