import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { HOUR } from '../../core/time/instants';
import { newId } from '../../tests/support/client';
import { startTestServer } from '../../tests/support/server';

let server, admin, caretaker, mine, other, event;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  admin = await server.newFacility();
  [mine, other] = [await admin.addPatient(), await admin.addPatient()];
  caretaker = await admin.addCaretaker([mine]);
  const details = { type: 'consultation', title: 'Review', start: server.now(), end: server.now(HOUR), repeat: 'none' };
  event = await admin.create('addEvent', { ...details, patientIds: [mine.id, other.id] });
});

it('shows only the patients one may see, and an edit keeps the others', async () => {
  const { next } = await caretaker.listen();
  const edited = await caretaker.call('editEvent', {
    id: event.id,
    body: { title: 'Eye check', patientIds: [mine.id] },
  });
  for (const view of [edited, await next('event'), ...(await caretaker.list('listEvents'))])
    expect(view.patientIds).toEqual([mine.id]);
  expect(await admin.list('listEvents')).toMatchObject([{ title: 'Eye check', patientIds: [mine.id, other.id] }]);
});

it("deletes only the caller's share of an event, and accepts the replay", async () => {
  const request = { id: event.id, headers: { 'idempotency-key': newId() } };
  expect([await caretaker.call('removeEvent', request), await caretaker.call('removeEvent', request)]).toEqual([
    {},
    {},
  ]);
  expect(await admin.list('listEvents')).toMatchObject([{ patientIds: [other.id] }]);
  await admin.call('removeEvent', { id: event.id });
  expect(await admin.list('listEvents')).toEqual([]);
});

it('refuses an end before the start', async () => {
  const { body } = await admin.send('editEvent', { id: event.id, body: { end: server.now(-HOUR) } });
  expect(body.error).toMatchObject({ code: 'ends_before_start', field: 'end' });
});
