import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import type { NoteMeasurements } from '@/domain/noteLayout';
import type { NoteElement } from '@/domain/records';
import { enterText, getButton, pressButton, reportLayout, selectElement } from '@test/interactions';
import { createDocument, createNoteElement } from '@test/records';
import { renderEditor } from '@test/renderApp';
import { advanceTime } from '@test/timers';

async function openNewNote(toolName: 'Sticky note' | 'Text') {
  const editor = await renderEditor();
  await pressButton(toolName);
  return editor;
}

async function openExistingNote(element: NoteElement) {
  const editor = await renderEditor(createDocument([element]));
  selectElement(element);
  await pressButton('Edit');
  return editor;
}

function createTextMemo(fontSize: number) {
  return createNoteElement({ kind: 'text', note: { text: 'Hall', color: '#2F2118', fontSize } });
}

/** Jest computes no layout, so this reports `size` board units at the measurement scale of 0.5. */
function reportMeasurement(name: keyof NoteMeasurements, size: number) {
  const sample = screen.getByTestId(`measure-${name}`, { includeHiddenElements: true });
  reportLayout(sample, { width: size / 2, height: size / 2 });
}

describe('a new sticky note', () => {
  it('saves the text and the chosen colour at the default size', async () => {
    const { loadSavedElements } = await openNewNote('Sticky note');

    await enterText('Note text', 'ソファ 🛋️\n200 cm');
    await userEvent.press(screen.getByRole('radio', { name: 'Green' }));
    await pressButton('Save');

    const note = { text: 'ソファ 🛋️\n200 cm', color: '#CFE5C3', fontSize: 26 };
    expect(await loadSavedElements()).toMatchObject([
      { kind: 'note', note, width: 260, height: 180 },
    ]);
  });

  it('counts the typed characters', async () => {
    await openNewNote('Sticky note');

    await enterText('Note text', 'Chair 🪑');

    expect(screen.getByText('7 / 500')).toBeOnTheScreen();
  });

  it('previews the typed text', async () => {
    await openNewNote('Sticky note');
    const preview = screen.getByLabelText('Note preview');
    reportLayout(preview, { width: 350, height: 176 });

    await enterText('Note text', 'Sage or oatmeal?');

    expect(within(preview).getByText('Sage or oatmeal?')).toBeOnTheScreen();
  });

  it.each([
    ['blank text', ' \n', 'Write something first'],
    ['501 characters', 'a'.repeat(501), 'Use 500 characters or fewer'],
  ])('refuses %s and leaves it in the field', async (_description, text, expectedMessage) => {
    const { loadSavedElements } = await openNewNote('Sticky note');

    await enterText('Note text', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Note text')).toHaveProp('value', text);
    expect(await loadSavedElements()).toEqual([]);
  });

  it('adds nothing on Cancel', async () => {
    const { loadSavedElements } = await openNewNote('Sticky note');

    await enterText('Note text', 'Measure the door');
    await pressButton('Cancel');

    expect(await loadSavedElements()).toEqual([]);
  });

  it('adds one element after a double tap on Save', async () => {
    const { loadSavedElements } = await openNewNote('Sticky note');
    await enterText('Note text', 'Measure the door');

    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
    await advanceTime(0);

    expect(await loadSavedElements()).toHaveLength(1);
  });
});

describe('a new text memo', () => {
  it('takes the measured size of its text', async () => {
    const { loadSavedElements } = await openNewNote('Text');

    await enterText('Note text', 'Ground floor');
    reportMeasurement('textWidth', 200);
    reportMeasurement('contentHeight', 55);
    await pressButton('Save');

    expect(await loadSavedElements()).toMatchObject([{ kind: 'text', width: 225, height: 55 }]);
  });

  it('saves the size set with the slider and its buttons', async () => {
    const { loadSavedElements } = await openNewNote('Text');

    await enterText('Note text', 'Ground floor');
    fireEvent(screen.getByLabelText('Text size'), 'valueChange', 20);
    await advanceTime(0);
    await pressButton('Larger text');
    await pressButton('Save');

    expect(await loadSavedElements()).toMatchObject([{ note: { fontSize: 21 } }]);
  });
});

describe('an existing note', () => {
  it.each([
    ['Smaller text', 10],
    ['Larger text', 48],
  ])('disables %s at size %i', async (buttonName, fontSize) => {
    await openExistingNote(createTextMemo(fontSize));

    expect(getButton(buttonName)).toBeDisabled();
  });

  it.each([
    { locked: false, expectedHeight: 320 },
    { locked: true, expectedHeight: 100 },
  ])(
    'has height $expectedHeight for taller text when locked is $locked',
    async ({ locked, expectedHeight }) => {
      const element = createNoteElement({ height: 100, locked });
      const { loadSavedElements } = await openExistingNote(element);

      await enterText('Note text', 'A much longer text');
      reportMeasurement('contentHeight', 320);
      await pressButton('Save');

      expect(await loadSavedElements()).toMatchObject([
        { height: expectedHeight, note: { text: 'A much longer text' } },
      ]);
    },
  );

  it('explains that a locked note keeps its size', async () => {
    await openExistingNote(createNoteElement({ locked: true }));

    expect(screen.getByText(/keeps its size/)).toBeOnTheScreen();
  });

  it('creates no history entry when saved unchanged', async () => {
    await openExistingNote(createTextMemo(36));

    await pressButton('Save');

    expect(getButton('Undo')).toBeDisabled();
  });
});
