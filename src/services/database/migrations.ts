import { UserFacingError } from '@/domain/errors';

import type { SqlConnection } from './connection';

// Every foreign key is the first column of an index, so that a cascade scans no table.
// Label names and z values have no unique index, because one patch may swap two of them.
const CREATE_TABLES = `
CREATE TABLE Settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency TEXT NOT NULL,
  snapToGrid INTEGER NOT NULL
);

CREATE TABLE Board (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  thumbnailPath TEXT,
  viewportX REAL NOT NULL,
  viewportY REAL NOT NULL,
  viewportZoom REAL NOT NULL
);

CREATE TABLE Element (
  id TEXT PRIMARY KEY NOT NULL,
  boardId TEXT NOT NULL REFERENCES Board (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  width REAL NOT NULL,
  height REAL NOT NULL,
  rotation REAL NOT NULL,
  z INTEGER NOT NULL,
  locked INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX Element_boardId ON Element (boardId);

CREATE TABLE FloorplanData (
  elementId TEXT PRIMARY KEY NOT NULL REFERENCES Element (id) ON DELETE CASCADE,
  imagePath TEXT NOT NULL,
  naturalWidth INTEGER NOT NULL,
  naturalHeight INTEGER NOT NULL
);

CREATE TABLE RoomData (
  elementId TEXT PRIMARY KEY NOT NULL REFERENCES Element (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  shape TEXT NOT NULL,
  points TEXT NOT NULL,
  fillColor TEXT NOT NULL
);

CREATE TABLE NoteData (
  elementId TEXT PRIMARY KEY NOT NULL REFERENCES Element (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  style TEXT NOT NULL,
  color TEXT NOT NULL,
  fontSize INTEGER NOT NULL
);

CREATE TABLE Product (
  id TEXT PRIMARY KEY NOT NULL,
  boardId TEXT NOT NULL REFERENCES Board (id) ON DELETE CASCADE,
  elementId TEXT NOT NULL UNIQUE REFERENCES Element (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  brand TEXT,
  priceMinor INTEGER,
  quantity INTEGER NOT NULL,
  url TEXT,
  imagePath TEXT,
  includeInTotal INTEGER NOT NULL,
  symbolId TEXT NOT NULL
);
CREATE INDEX Product_boardId ON Product (boardId);

CREATE TABLE Label (
  id TEXT PRIMARY KEY NOT NULL,
  boardId TEXT NOT NULL REFERENCES Board (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  "order" INTEGER NOT NULL
);
CREATE INDEX Label_boardId ON Label (boardId);

CREATE TABLE ProductLabel (
  productId TEXT NOT NULL REFERENCES Product (id) ON DELETE CASCADE,
  labelId TEXT NOT NULL REFERENCES Label (id) ON DELETE CASCADE,
  labelIndex INTEGER NOT NULL,
  PRIMARY KEY (productId, labelId)
);
CREATE INDEX ProductLabel_labelId ON ProductLabel (labelId);
`;

/** The script at index n upgrades format n to n + 1. Append only: devices have run the others. */
const MIGRATIONS = [CREATE_TABLES];

/** Upgrades the database to the current format. Refuses a newer format without changing it. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      'Your boards were saved by a newer version of Planstead. Update the app to open them.',
    );
  }

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
