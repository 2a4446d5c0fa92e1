import type { LocalDatabase, Transaction } from './localDatabase';

export async function readSettings(database: LocalDatabase): Promise<Record<string, unknown>> {
  const rows = await database.query<{ key: string; value: string }>('SELECT * FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeSetting(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.query(
    `INSERT INTO settings (key, value) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
    [key, JSON.stringify(value)],
  );
}
