import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../tests/support/server';

it('leaves the demo a few alerts to handle, none urgent, and a resolved history', async () => {
  const server = await startTestServer({ demo: true });
  onTestFinished(() => server.close());
  const { admin } = await server.seedDemo();
  await server.sweep();
  const open = await admin.list('listAlerts', { query: { status: 'open' } });
  expect(open.length).toBeGreaterThan(0);
  expect(open.length).toBeLessThan(10);
  expect(open.filter(({ urgent }) => urgent)).toEqual([]);
  expect((await admin.alerts()).length).toBeGreaterThan(open.length + 10);
});
