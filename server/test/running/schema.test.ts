import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';

import { startServer } from '../../../test/support/startServer.ts';

test('the entities describe the very tables that the migrations build', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());

  const { upQueries } = await server.app.get(DataSource).driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
