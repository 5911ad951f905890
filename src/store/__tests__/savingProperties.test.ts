import { invariant } from 'es-toolkit';
import * as fc from 'fast-check';

import type { BoardDocument } from '@/domain/records';
import { openSqliteRepository } from '@/services/database/sqliteRepository';
import { createFurnishedDocument } from '@test/documents';
import { openNodeSqlite } from '@test/nodeSqlite';
import { createBoard } from '@test/records';
import { startStore } from '@test/startStore';

import { loadBoardAtom } from '../boards';
import { startBoardSessionAtom } from '../boardSession';
import { documentAtom } from '../openBoard';
import { flushSaveQueueAtom } from '../saveQueue';
import { editStepArbitrary, RUN_PARAMETERS, runEditStep, type EditStep } from './editSteps';

jest.mock('@/services/toasts');

interface SessionStep {
  readonly edit: EditStep;
  readonly startsFlush: boolean;
  /** How far the writes progress before the next edit, so that edits occur during transactions. */
  readonly microtaskCount: number;
}

const stepsArbitrary = fc.array(
  fc.record({ edit: editStepArbitrary, startsFlush: fc.boolean(), microtaskCount: fc.nat(100) }),
  { maxLength: 40, size: 'max' },
);
const failingIndexesArbitrary = fc.array(fc.nat(100), { maxLength: 20, size: 'max' });

/** Edits a board on real SQLite, where the write statements at `failingIndexes` fail. */
async function runSession(steps: SessionStep[], failingIndexes: number[]) {
  const onStatement = jest.fn();
  const repository = await openSqliteRepository(openNodeSqlite({ onStatement }));
  const board = createBoard();
  await repository.createBoard(board, createFurnishedDocument());
  const store = await startStore(repository);
  store.set(startBoardSessionAtom, await store.set(loadBoardAtom, board.id));
  const revisions = [store.get(documentAtom)];

  let statementIndex = -1;
  onStatement.mockImplementation((sql: string) => {
    if (/^(SELECT|ROLLBACK)/.test(sql)) return;
    statementIndex += 1;
    if (failingIndexes.includes(statementIndex)) throw new Error('disk I/O error');
  });

  for (const { edit, startsFlush, microtaskCount } of steps) {
    runEditStep(store, edit);
    revisions.push(store.get(documentAtom));
    if (startsFlush) void store.set(flushSaveQueueAtom);
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
  }

  async function loadStoredDocument() {
    const stored = await repository.loadBoard(board.id);
    invariant(stored, `board ${board.id} does not exist`);
    return stored.document;
  }

  const stopFailures = () => onStatement.mockReset();
  return { store, board, revisions, loadStoredDocument, stopFailures };
}

type Session = Awaited<ReturnType<typeof runSession>>;

function assertForAnySession(checkProperty: (session: Session) => Promise<void>) {
  const property = fc.asyncProperty(stepsArbitrary, failingIndexesArbitrary, (steps, indexes) =>
    runSession(steps, indexes).then(checkProperty),
  );
  return fc.assert(property, RUN_PARAMETERS);
}

/** Converts -0 to 0, as SQLite does. JSON keeps every other finite number exact. */
function normalizeDocument({ elements, labels }: BoardDocument): unknown {
  return JSON.parse(JSON.stringify(Object.fromEntries<object>([...elements, ...labels])));
}

describe('for any edits with write failures at any statement', () => {
  it('SQLite equals the document in memory after storage recovers', async () => {
    await assertForAnySession(async ({ store, loadStoredDocument, stopFailures }) => {
      stopFailures();

      await store.set(flushSaveQueueAtom);

      const expected = normalizeDocument(store.get(documentAtom));
      expect(normalizeDocument(await loadStoredDocument())).toEqual(expected);
    });
  });

  it('reopening the board returns the document in memory before storage recovers', async () => {
    await assertForAnySession(async ({ store, board }) => {
      const { document } = await store.set(loadBoardAtom, board.id);

      expect(normalizeDocument(document)).toEqual(normalizeDocument(store.get(documentAtom)));
    });
  });

  it('SQLite holds a whole revision of the document before storage recovers', async () => {
    await assertForAnySession(async ({ revisions, loadStoredDocument }) => {
      const storedDocument = await loadStoredDocument();

      expect(revisions.map(normalizeDocument)).toContainEqual(normalizeDocument(storedDocument));
    });
  });
});
