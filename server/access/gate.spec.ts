import { afterAll, beforeAll, expect, it } from 'vitest';
import { z } from 'zod';
import { calls } from '../../core/api/calls';
import { REFERENCES } from '../../core/api/records';
import { newEmail, newId } from '../../tests/support/client';
import { startTestServer } from '../../tests/support/server';
import { ROUTES } from '../routes';
import { admit } from './actors';
import { issueToken } from './tokens';

const everyCall = Object.entries<any>(calls);
const fieldsOf = (schema) =>
  schema ? Object.keys((z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) as any).properties ?? {}) : [];

let server, home, admin, outsiders;
const existingId = async (type) =>
  (await server.services.db.selectFrom(type).select('id').executeTakeFirstOrThrow()).id;

beforeAll(async () => {
  server = await startTestServer({ demo: true });
  ({ home, admin } = await server.seedDemo());
});
afterAll(() => server.close());

it('serves each declared call once, and nothing else under /api', () => {
  expect(ROUTES.map(({ call }) => everyCall.find(([, declared]) => declared === call)?.[0]).sort()).toEqual(
    Object.keys(calls).sort(),
  );
  const registered = server.app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .filter((line) => !line.includes('*'));
  const methods = registered.join().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  expect(methods).toHaveLength(ROUTES.length + ['realtime'].length);
});

it('opens only health and signing in to a caller with no token', async () => {
  const open: string[] = [];
  for (const [name] of everyCall) {
    const { status } = await server.client('no-such-token').send(name, { id: newId() });
    if (status !== 401) open.push(name);
  }
  expect(open.sort()).toEqual(['enterDemo', 'health', 'requestCode', 'verifyCode', 'verifyPassword']);
});

it('refuses each kind of token every call that is not meant for it', async () => {
  const issue = (kind, holder) =>
    server.services.commit(null, (write) => issueToken(write, kind, holder, home.facility.id));
  const holders = [
    [(await admin.addCaretaker()).token, ['account', 'accountOrStation', 'staff', 'staffOrStation']],
    [(await server.signIn(newEmail())).token, ['account', 'accountOrStation']],
    [await issue('station', newId()), ['accountOrStation', 'staffOrStation']],
    [await issue('wearable', await existingId('device')), ['wearable']],
  ];
  for (const [token, allowed] of holders) {
    for (const [name, { access }] of everyCall) {
      if (access === 'public' || allowed.includes(access)) continue;
      expect((await server.client(token).send(name, { id: newId() })).status, name).toBe(403);
    }
  }
});

it('knows what every id in a path, body or query refers to', () => {
  for (const [name, call] of everyCall) {
    const unchecked = [...fieldsOf(call.body), ...fieldsOf(call.query)].filter(
      (field) => /Ids?$/.test(field) && !(field in REFERENCES),
    );
    expect(
      unchecked.filter((field) => !CHECKED_BY_HANDLER.includes(field)),
      name,
    ).toEqual([]);
    if (call.path.includes(':id')) expect(call.subject, name).toBeDefined();
  }
});

/** Nothing is read or changed through these beyond the caller's facility or the subject of the call. */
const CHECKED_BY_HANDLER = ['hwId', 'stationId', 'conflictIds'];

it("answers 404 on every route that is given another facility's or an unassigned patient's record", async () => {
  const foreign: any = {};
  const types = [...everyCall.map(([, call]) => call.subject), ...Object.values(REFERENCES)].filter(Boolean);
  for (const type of types) foreign[type] = await existingId(type);
  foreign.event = (await admin.list('listEvents')).find((event) => event.patientIds.length).id;
  outsiders = [await server.newFacility(), await admin.addCaretaker()];

  for (const outsider of outsiders) {
    const actor = await admit('staff', outsider.token, server.services);
    const isShared = (type) =>
      outsider.facility.id === home.facility.id && ['facility', 'staff', 'dietPlan'].includes(type);
    for (const { call, handle } of ROUTES) {
      // The handler is called directly, since the gate must refuse before the rest of a body matters.
      const attempts: any[] = fieldsOf(call.body ?? call.query)
        .filter((field) => field in REFERENCES && !isShared(REFERENCES[field]))
        .map((field) => ({ body: { [field]: foreign[REFERENCES[field]] } }));
      if (call.subject && !isShared(call.subject)) attempts.push({ id: foreign[call.subject] });
      for (const attempt of attempts) {
        await expect(handle({ actor, ...attempt }, server.services), call.path).rejects.toMatchObject({ status: 404 });
      }
    }
  }
});

it('shows none of those patients in any list', async () => {
  const query = { from: server.now(-86_400_000), to: server.now(), q: 'metformin' };
  const lists = everyCall.filter(([, call]) => call.method === 'GET' && !call.path.includes(':id'));
  for (const outsider of outsiders) {
    for (const [name] of lists) {
      const answer = JSON.stringify((await outsider.send(name, { query })).body);
      for (const { id } of Object.values<any>(home.residents)) expect(answer, name).not.toContain(id);
    }
  }
});
