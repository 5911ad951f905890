import { createNoteElement } from '@test/records';

import { calculateNoteHeight, calculateNoteWidth } from '../noteLayout';

const stickyNote = createNoteElement({ width: 200, height: 100 });
const textMemo = createNoteElement({ kind: 'text', width: 200, height: 100 });
const lockedMemo = { ...textMemo, locked: true };

describe('calculateNoteWidth', () => {
  it.each`
    description                                   | kind      | element       | original | edited  | expected
    ${'uses the default for a new sticky note'}   | ${'note'} | ${undefined}  | ${0}     | ${500}  | ${260}
    ${'keeps the width of a sticky note'}         | ${'note'} | ${stickyNote} | ${150}   | ${500}  | ${200}
    ${'fits a new memo to its text, plus 4%'}     | ${'text'} | ${undefined}  | ${0}     | ${100}  | ${104}
    ${'limits the width of a new memo'}           | ${'text'} | ${undefined}  | ${0}     | ${9000} | ${640}
    ${'gives a narrow memo the minimum side'}     | ${'text'} | ${undefined}  | ${0}     | ${3}    | ${10}
    ${'widens a memo whose text did not wrap'}    | ${'text'} | ${textMemo}   | ${190}   | ${300}  | ${312}
    ${'keeps the width of a memo that wrapped'}   | ${'text'} | ${textMemo}   | ${250}   | ${300}  | ${200}
    ${'keeps the width of an unchanged memo'}     | ${'text'} | ${textMemo}   | ${199}   | ${199}  | ${200}
    ${'keeps the width of a memo that has space'} | ${'text'} | ${textMemo}   | ${50}    | ${100}  | ${200}
    ${'keeps the width of a locked memo'}         | ${'text'} | ${lockedMemo} | ${190}   | ${300}  | ${200}
  `('$description', ({ kind, element, original, edited, expected }) => {
    const measurements = { originalTextWidth: original, textWidth: edited, contentHeight: 0 };

    expect(calculateNoteWidth(kind, element, measurements)).toBe(expected);
  });
});

describe('calculateNoteHeight', () => {
  it.each([
    ['uses the default for a short new sticky note', 'note', undefined, 60, 180],
    ['fits a long new sticky note to its content', 'note', undefined, 400.2, 401],
    ['fits a new memo to its content', 'text', undefined, 60, 60],
    ['keeps a height that holds the content', 'note', stickyNote, 60, 100],
    ['grows to the content', 'note', stickyNote, 250, 250],
    ['stops at the maximum side', 'text', textMemo, 15_000, 10_000],
    ['keeps the height of a locked element', 'text', lockedMemo, 250, 100],
  ] as const)('%s', (_description, kind, element, contentHeight, expected) => {
    expect(calculateNoteHeight(kind, element, contentHeight)).toBe(expected);
  });
});
