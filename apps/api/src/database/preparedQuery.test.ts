import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createTestApi } from '../../test/createTestApi';
import { prepareQuery } from './preparedQuery';

function buildSumQuery(db, { first, second }) {
  return db.selectNoFrom(sql`${first}::int + ${second}::int + ${first}::int + ${100}::int`.as('sum'));
}

test('binds the values of each call by name, beside the constants of the query', async () => {
  const { db } = await createTestApi();
  const querySum = prepareQuery(buildSumQuery);

  expect(await querySum(db, { first: 1, second: 10 })).toEqual([{ sum: 112 }]);
  expect(await querySum(db, { second: 20, first: 2 })).toEqual([{ sum: 124 }]);
});

test('builds the query once', async () => {
  const { db } = await createTestApi();
  const buildQuery = vi.fn(buildSumQuery);
  const querySum = prepareQuery(buildQuery);

  await querySum(db, { first: 1, second: 10 });
  await querySum(db, { first: 2, second: 20 });

  expect(buildQuery).toHaveBeenCalledOnce();
});

test('runs as a prepared statement on the connection of the call', async () => {
  const { db } = await createTestApi();
  const querySum = prepareQuery(buildSumQuery);
  await querySum(db, { first: 1, second: 10 });

  const { rows } = await db.transaction().execute(async (transaction) => {
    await querySum(transaction, { first: 2, second: 20 });
    return sql`select statement from pg_prepared_statements`.execute(transaction);
  });

  expect(rows).toEqual([{ statement: expect.stringContaining('"sum"') }]);
});
