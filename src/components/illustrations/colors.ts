import { boardColors } from '@/theme';

/** The colours drawn on paper, which is light in both themes. */
export const ILLUSTRATION_COLORS = {
  outline: boardColors.symbolOutline,
  accent: '#AC4A26',
  accentMuted: '#FAE9DF',
  note: '#B8993E',
} as const;
