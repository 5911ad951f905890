import { invariant } from 'es-toolkit';

import { rescalePrice } from '@/domain/money/rescalePrice';
import type { Settings } from '@/domain/records';

import type { SqlConnection } from './connection';
import { decodeSettings, type SettingsRow } from './rows';

export async function readSettings(connection: SqlConnection): Promise<Settings | null> {
  const [row] = await connection.getAllAsync<SettingsRow>('SELECT * FROM Settings', []);
  return row ? decodeSettings(row) : null;
}

export function readPrices(connection: SqlConnection) {
  return connection.getAllAsync<{ id: string; priceMinor: number }>(
    'SELECT id, priceMinor FROM Product WHERE priceMinor IS NOT NULL',
    [],
  );
}

/** Stores `currency` and rescales every price to it. The caller opens the transaction. */
export async function writeCurrency(connection: SqlConnection, currency: string): Promise<void> {
  const settings = await readSettings(connection);
  invariant(settings, `Cannot change currency to ${currency}: the Settings table is empty`);
  const rows = await readPrices(connection);
  const pricesById = Object.fromEntries(
    rows.map(({ id, priceMinor }) => [id, rescalePrice(priceMinor, settings.currency, currency)]),
  );

  await connection.runAsync(
    `UPDATE Product SET priceMinor = price.value FROM json_each(?) AS price
     WHERE Product.id = price.key AND priceMinor != price.value`,
    [JSON.stringify(pricesById)],
  );
  await connection.runAsync('UPDATE Settings SET currency = ?', [currency]);
}
