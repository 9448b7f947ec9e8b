import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ENTERED_AT_HEADER, SERVER_TIME_HEADER } from '../../core/api/call';
import * as field from '../../core/api/fields';
import { accept } from '../../core/api/refusal';
import { admit } from '../access/actors';
import { notFound } from '../access/gate';
import type { Hub } from '../realtime/hub';
import { serveSocket } from '../realtime/socket';
import { ROUTES } from '../routes';
import type { Services } from '../services';
import { answerError } from './errors';
import { createRateLimits } from './rateLimits';
import { readerOf } from './reader';
import { bearerOf, type Admitted } from './route';

const headers = z.object({ 'idempotency-key': field.id.optional(), [ENTERED_AT_HEADER]: field.instant.optional() });

/** Every route is registered here, from `ROUTES`, behind `admit`. */
export async function serveApi(
  app: FastifyInstance,
  { services, hub }: { services: Services; hub: Hub },
): Promise<void> {
  await app.register(rateLimit, { global: false });
  const countRequest = createRateLimits(app);

  // Clients send a JSON content type with no body for calls that take none.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    reply.header(SERVER_TIME_HEADER, services.now());
    done(null, payload);
  });
  app.setErrorHandler(answerError);
  app.all('/*', () => Promise.reject(notFound()));

  app.get('/realtime', { websocket: true }, (socket) => serveSocket(socket, hub, services));

  for (const { call, handle } of ROUTES) {
    app.route<{ Params: { id?: string } }>({
      method: call.method,
      url: call.path,
      async handler(request, reply) {
        const actor = await admit(call.access, bearerOf(request), services);
        const { 'idempotency-key': idempotencyKey, [ENTERED_AT_HEADER]: enteredAt } = accept(headers, request.headers);
        const admitted: Admitted = {
          actor,
          id: request.params.id && field.id.safeParse(request.params.id).data,
          body: call.body && accept(call.body, request.body ?? {}),
          query: call.query && accept(call.query, request.query),
          idempotencyKey,
          enteredAt,
          request,
          ...readerOf(request),
        };
        await countRequest(call, admitted);
        const answer = (await handle(admitted, services)) ?? {};
        if (Buffer.isBuffer(answer)) reply.type('application/json; charset=utf-8');
        return answer;
      },
    });
  }
}
