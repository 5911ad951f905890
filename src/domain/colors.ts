/** The colours that records store. They are part of the user's board, so no theme changes them. */
export interface NamedColor {
  readonly name: string;
  readonly hex: string;
}

export const NOTE_COLORS = [
  { name: 'Yellow', hex: '#FBE7A1' },
  { name: 'Green', hex: '#CFE5C3' },
  { name: 'Blue', hex: '#C6DFEE' },
  { name: 'Pink', hex: '#F7CFC6' },
  { name: 'Lilac', hex: '#DFD2EE' },
] as const satisfies readonly NamedColor[];

export const BOARD_TEXT_COLOR = '#2F2118';

/** Drawn translucent, which turns each into a pastel. */
export const ROOM_COLORS = [
  { name: 'Peach', hex: '#EDB98A' },
  { name: 'Sky', hex: '#9CC3DD' },
  { name: 'Sage', hex: '#A9C99E' },
  { name: 'Butter', hex: '#EDD37C' },
  { name: 'Rose', hex: '#EBA39B' },
  { name: 'Lilac', hex: '#BFA8DC' },
  { name: 'Aqua', hex: '#8CCDC4' },
  { name: 'Stone', hex: '#B9AE9F' },
] as const satisfies readonly NamedColor[];

export const LABEL_COLORS = [
  { name: 'Terracotta', hex: '#C9713F' },
  { name: 'Blue', hex: '#4C88A8' },
  { name: 'Green', hex: '#62935A' },
  { name: 'Mustard', hex: '#B98A1E' },
  { name: 'Plum', hex: '#9468AE' },
  { name: 'Rose', hex: '#CB5F73' },
  { name: 'Teal', hex: '#36948B' },
  { name: 'Slate', hex: '#73809A' },
] as const satisfies readonly NamedColor[];
