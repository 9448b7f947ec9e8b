import type { Call } from '../../core/api/call';
import { calls } from '../../core/api/calls';
import type { Records, RecordType } from '../../core/api/records';
import { accept, Refusal } from '../../core/api/refusal';
import { admit } from '../access/actors';
import { logFailure } from '../log';
import { bearerOf, onRequest, type Route } from './route';

/** Spares a long outbox a round trip per entry. Each one is admitted, checked and committed as if it had come alone. */
export function entriesRoute(routes: Route[]): Route {
  const careWrites = Object.entries<Call>(calls).filter(([, call]) => 'build' in call || 'apply' in call);
  const byName = new Map(careWrites.map(([name, call]) => [name, routes.find((route) => route.call === call)]));

  return onRequest(calls.sendEntries, async ({ body: { items }, language, t, request }, services) => {
    const records: Records[RecordType][] = [];
    try {
      for (const { call: name, body: input, ...entry } of items) {
        const route = byName.get(name);
        if (!route?.call.body) throw new Refusal('invalid', { field: 'call' });
        const actor = await admit(route.call.access, bearerOf(request), services);
        const body = accept(route.call.body, input ?? {});
        const record = await route.handle({ ...entry, actor, body, query: undefined, language, t, request }, services);
        records.push((record ?? {}) as Records[RecordType]);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) logFailure('One of several entries', error);
    }
    return { items: records };
  });
}
