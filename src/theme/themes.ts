const lightColors = {
  background: '#F7F2EA',
  surface: '#FFFDF9',
  surfaceMuted: '#EFE7DA',
  text: '#2F2118',
  textSecondary: '#6B5A4B',
  border: '#E4DACA',
  inputBorder: '#928169',
  primary: '#AC4A26',
  onPrimary: '#FFFFFF',
  primaryMuted: '#FAE9DF',
  link: '#2B6A8A',
  danger: '#B3261E',
  sheetHandle: '#C9BFB0',
  toggleThumb: '#FFFDF9',
  // Dark in both themes, because most toasts appear over the board, which is always light.
  toast: '#2F2118',
  errorToast: '#B3261E',
  onToast: '#FFFDF9',
  scrim: 'rgba(47, 33, 24, 0.5)',
};

export type ColorToken = keyof typeof lightColors;

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Readonly<Record<ColorToken, string>>;
  /** Values for the `boxShadow` style. */
  readonly shadows: Readonly<Record<'card' | 'floating' | 'sheet' | 'primary', string>>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 2px 8px rgba(74, 50, 30, 0.07)',
    floating: '0 6px 20px rgba(74, 50, 30, 0.16)',
    sheet: '0 -4px 20px rgba(74, 50, 30, 0.12)',
    primary: '0 4px 12px rgba(172, 74, 38, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#1B1511',
    surface: '#28201A',
    surfaceMuted: '#352B23',
    text: '#F5EFE7',
    textSecondary: '#BBAC9C',
    border: '#40352B',
    inputBorder: '#867564',
    primary: '#EE9168',
    onPrimary: '#2A1408',
    primaryMuted: '#43291D',
    link: '#7DB7D3',
    danger: '#F4A097',
    sheetHandle: '#584B3F',
    toggleThumb: '#FFFDF9',
    toast: '#4A3C31',
    errorToast: '#A3342B',
    onToast: '#FFFDF9',
    scrim: 'rgba(10, 6, 3, 0.65)',
  },
  shadows: {
    card: '0 2px 8px rgba(10, 6, 3, 0.25)',
    floating: '0 6px 20px rgba(10, 6, 3, 0.3)',
    sheet: '0 -4px 20px rgba(10, 6, 3, 0.25)',
    primary: '0 4px 12px rgba(172, 74, 38, 0.22)',
  },
};
