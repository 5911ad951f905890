/** The zero of each script that a phone's keyboard or locale may use. Its digits follow in order. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  thai: 0x0e50,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  olChiki: 0x1c50,
});

function convertDigitToAscii(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Returns `text` trimmed, with ASCII digits and separators, and without invisible characters. */
export function normalizeNumerals(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertDigitToAscii)
    .replace(/[٫。]/g, '.')
    .replace(/[،、]/g, ',')
    .replace(/[٬’‘]/g, "'")
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
