import { expect, onTestFinished, test } from 'vitest';
import { inTransaction } from '../../server/context';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

test('A connection that is cut as a transaction begins gives its place in the pool back', async () => {
  const { pool } = server.database;
  const inUse = () => pool.totalCount - pool.idleCount;
  pool.once('acquire', client => {
    client.connection.stream.destroy();
    // A place that is never given back would keep the pool from closing.
    onTestFinished(() => void (inUse() && client.release(true)));
  });
  await expect(inTransaction(server.ctx, async () => {})).rejects.toThrow();
  expect(inUse()).toBe(0);
});
