import { NOTE_COLORS } from '@/domain/colors';

import { boardColors } from '../boardColors';
import { darkTheme, lightTheme } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_TOKENS = ['text', 'textSecondary', 'primary', 'link', 'danger'] as const;
const BACKGROUND_TOKENS = ['background', 'surface', 'surfaceMuted', 'primaryMuted'] as const;

/** The relative luminance of WCAG 2. */
function calculateLuminance(hex: string): number {
  function linearizeChannel(offset: number) {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * linearizeChannel(1) + 0.7152 * linearizeChannel(3) + 0.0722 * linearizeChannel(5);
}

function calculateContrast(firstHex: string, secondHex: string): number {
  const luminances = [firstHex, secondHex].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each([
    ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => ({ text, background }))),
    { text: 'onPrimary', background: 'primary' },
    { text: 'onPrimary', background: 'danger' },
    { text: 'onToast', background: 'toast' },
    { text: 'onToast', background: 'errorToast' },
  ] as const)('has 4.5:1 contrast for $text on $background', ({ text, background }) => {
    const contrast = calculateContrast(colors[text], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface'] as const)('has 3:1 contrast for inputBorder on %s', (token) => {
    const contrast = calculateContrast(colors.inputBorder, colors[token]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  it.each(['toast', 'errorToast'] as const)('has 3:1 contrast for %s on the canvas', (token) => {
    const contrast = calculateContrast(colors[token], boardColors.canvas);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

describe('board colours', () => {
  it.each([{ name: 'canvas', hex: boardColors.canvas }, ...NOTE_COLORS])(
    'have 4.5:1 contrast for text on $name',
    ({ hex }) => {
      expect(calculateContrast(boardColors.text, hex)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('have 4.5:1 contrast in the missing-image placeholder', () => {
    const contrast = calculateContrast(boardColors.onPlaceholder, boardColors.placeholder);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
