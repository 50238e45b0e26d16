import type { SqlConnection } from '@/services/types';

/** The caller must serialise transactions: the connection is shared, so overlapping ones would interleave. */
export async function runInTransaction(connection: SqlConnection, write: () => Promise<void>): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await write();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK itself fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
