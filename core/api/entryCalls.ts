import { z } from 'zod';
import { answers, defineCall } from './call';
import * as field from './fields';
import type { Records, RecordType } from './records';

/** Each is a transaction of its own, and together they must end well within a request's time. */
export const MAX_ENTRIES = 100;

const entry = z.object({
  call: field.name,
  /** The `:id` of the call's path. */
  id: field.id,
  body: z.unknown(),
  idempotencyKey: field.id,
  enteredAt: field.instant,
});

export const entryCalls = {
  sendEntries: defineCall({
    method: 'POST',
    path: '/entries',
    summary:
      'Make several writes of care records in order, each named by its operationId. ' +
      'The answers end before the first that fails, which gives its error when sent alone',
    access: 'staffOrStation',
    body: z.object({ items: z.array(entry).max(MAX_ENTRIES) }),
    answer: answers<{ items: Records[RecordType][] }>(),
  }),
};
