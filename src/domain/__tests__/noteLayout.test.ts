import { createNoteElement } from '@test/records';

import { calculateNoteSize, type NoteMeasurements } from '../noteLayout';

const text = 'Hall';

function createMeasurements(overrides: Partial<NoteMeasurements> = {}): NoteMeasurements {
  return { textWidth: 100, originalTextWidth: 100, contentHeight: 60, ...overrides };
}

describe('calculateNoteSize for a new sticky note', () => {
  it.each([
    [90, 260],
    [91, 400],
    [241, 560],
  ])('gives %i characters a width of %i', (characterCount, expectedWidth) => {
    const edit = { kind: 'note', text: 'a'.repeat(characterCount) } as const;

    expect(calculateNoteSize(edit, createMeasurements()).width).toBe(expectedWidth);
  });

  it.each([
    [60, 180],
    [400.2, 401],
    [15_000, 10_000],
  ])('gives a content height of %d a height of %i', (contentHeight, expectedHeight) => {
    const size = calculateNoteSize({ kind: 'note', text }, createMeasurements({ contentHeight }));

    expect(size.height).toBe(expectedHeight);
  });
});

describe('calculateNoteSize for a new text memo', () => {
  it.each([
    [3, 10],
    [100, 113],
    [9000, 640],
  ])('gives a text width of %i a width of %i', (textWidth, expectedWidth) => {
    const size = calculateNoteSize({ kind: 'text', text }, createMeasurements({ textWidth }));

    expect(size).toEqual({ width: expectedWidth, height: 60 });
  });
});

describe('calculateNoteSize for an element of 200 × 100', () => {
  const size = { width: 200, height: 100 };

  it('grows a sticky note only in height', () => {
    const edit = { kind: 'note', text: 'a'.repeat(300), element: createNoteElement(size) } as const;
    const measurements = createMeasurements({ contentHeight: 900 });

    expect(calculateNoteSize(edit, measurements)).toEqual({ width: 200, height: 900 });
  });

  it.each([
    ['widens a memo whose text did not wrap', 190, 300, 338],
    ['keeps the width of a memo whose text wrapped', 250, 300, 200],
    ['keeps the width of a memo whose text is unchanged', 199, 199, 200],
    ['keeps the width of a memo whose longer text fits', 50, 100, 200],
  ])('%s', (_description, originalTextWidth, textWidth, expectedWidth) => {
    const element = createNoteElement({ kind: 'text', ...size });
    const measurements = createMeasurements({ originalTextWidth, textWidth });

    const savedSize = calculateNoteSize({ kind: 'text', text, element }, measurements);

    expect(savedSize).toEqual({ width: expectedWidth, height: 100 });
  });

  it('keeps the size of a locked element', () => {
    const element = createNoteElement({ kind: 'text', locked: true, ...size });
    const measurements = createMeasurements({ textWidth: 300, contentHeight: 250 });

    expect(calculateNoteSize({ kind: 'text', text, element }, measurements)).toEqual(size);
  });
});

it.each([
  ['note', 90, 90],
  ['note', 900, 200],
  ['text', 900, 200],
])('widens a 10-unit %s with a text width of %d to %d', (kind, textWidth, expectedWidth) => {
  const element = createNoteElement({ kind, width: 10, height: 10 });

  const size = calculateNoteSize({ kind, text, element }, createMeasurements({ textWidth }));

  expect(size.width).toBe(expectedWidth);
});
