import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Call } from '../../core/api/call';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { HOUR, MINUTE } from '../../core/time/instants';
import type { Admitted } from './route';

const TRACKED_KEYS = 50_000;

/** A whole home shares one network address, so the tight limits count per account or device. */
export function createRateLimits(app: FastifyInstance): (call: Call, admitted: Admitted) => Promise<void> {
  const keys = new WeakMap<FastifyRequest, string>();

  function limit(max: number, timeWindow: number): (request: FastifyRequest, key: string) => Promise<void> {
    const options = { max, timeWindow, cache: TRACKED_KEYS };
    const count = app.createRateLimit({ ...options, keyGenerator: (request) => keys.get(request) ?? '' });
    return async (request, key) => {
      keys.set(request, key);
      const result = await count(request);
      if (!result.isAllowed && result.isExceeded) throw new Refusal('too_many_requests', { status: 429 });
    };
  }

  const perHolder = limit(10_000, MINUTE);
  const perNetworkAddress = limit(3000, MINUTE);
  const passwordTries = limit(20, 10 * MINUTE);
  const perEmail = new Map<Call, typeof perHolder>([
    [calls.requestCode, limit(12, HOUR)],
    [calls.verifyPassword, passwordTries],
  ]);

  return async (call, { actor, request, body }) => {
    if (actor) return (call === calls.setPassword ? passwordTries : perHolder)(request, actor.token.holder);
    if (call === calls.health) return;
    await perNetworkAddress(request, request.ip);
    await perEmail.get(call)?.(request, (body as { email: string }).email);
  };
}
