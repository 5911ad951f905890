import { BOARD_TEXT_COLOR } from '@/domain/colors';

/** The board is the user's document, so these colours are the same in both themes. */
export const boardColors = {
  canvas: '#F1EBE0',
  gridDot: '#D3C6B1',
  paper: '#FFFFFF',
  text: BOARD_TEXT_COLOR,
  symbolOutline: '#5A4636',
  selection: '#3583AB',
  /** Dark enough for white text. */
  selectionStrong: '#2B6A8A',
  captionBackground: 'rgba(255, 253, 249, 0.92)',
  shadow: 'rgba(74, 50, 30, 0.18)',
  placeholder: '#D9D9D9',
  onPlaceholder: '#4F4F4F',
} as const;
