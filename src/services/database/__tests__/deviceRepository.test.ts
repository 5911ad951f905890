import { readFileSync, writeFileSync } from 'node:fs';

import { createFurnishedDocument } from '@test/documents';
import { openNodeSqlite, type NodeSqliteConnection } from '@test/nodeSqlite';
import { createBoard } from '@test/records';
import { setUpTemporaryDirectory } from '@test/temporaryDirectory';

import { openDeviceRepository } from '../deviceRepository';

let mockConnection: NodeSqliteConnection;

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockConnection }));

const resolveTemporaryPath = setUpTemporaryDirectory();
const getFilePath = () => resolveTemporaryPath('planstead.db');

function openDatabaseFile() {
  mockConnection = openNodeSqlite({ filePath: getFilePath() });
  return openDeviceRepository();
}

async function createNewerDatabase() {
  const connection = openNodeSqlite({ filePath: getFilePath() });
  await connection.execAsync('CREATE TABLE Storey (id TEXT); PRAGMA user_version = 999');
  await connection.closeAsync();
}

function createCorruptDatabase() {
  writeFileSync(getFilePath(), 'not a database '.repeat(100));
}

describe('openDeviceRepository', () => {
  it.each([
    ['journal_mode', 'wal'],
    ['foreign_keys', 1],
    ['user_version', 1],
  ])('sets %s to %s', async (pragma, expected) => {
    await openDatabaseFile();

    const rows = await mockConnection.getAllAsync(`PRAGMA ${pragma}`, []);

    expect(rows).toEqual([{ [pragma]: expected }]);
  });

  it('keeps a board after the file is reopened', async () => {
    const expected = { board: createBoard(), document: createFurnishedDocument() };
    const firstRepository = await openDatabaseFile();
    await firstRepository.createBoard(expected.board, expected.document);
    await mockConnection.closeAsync();

    const repository = await openDatabaseFile();

    expect(await repository.loadBoard(expected.board.id)).toEqual(expected);
  });

  it.each([
    ['a newer format', createNewerDatabase, 'newer version of Planstead'],
    ['a corrupt file', createCorruptDatabase, 'not a database'],
  ])('refuses %s and leaves it unchanged', async (_description, createFile, expectedMessage) => {
    await createFile();
    const originalBytes = readFileSync(getFilePath());

    await expect(openDatabaseFile()).rejects.toThrow(expectedMessage);

    expect(readFileSync(getFilePath())).toEqual(originalBytes);
  });

  it('closes the connection of a database that it refuses', async () => {
    await createNewerDatabase();

    await expect(openDatabaseFile()).rejects.toThrow();

    await expect(mockConnection.execAsync('SELECT 1')).rejects.toThrow('already closed');
  });
});
