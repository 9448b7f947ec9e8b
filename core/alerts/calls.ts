import { z } from 'zod';
import { answers, defineCall, type Page } from '../api/call';
import * as field from '../api/fields';
import { ALERT_STATUSES, type Alert } from './schema';

export const alertCalls = {
  listAlerts: defineCall({
    method: 'GET',
    path: '/alerts',
    summary: "The alerts of the caller's patients and those escalated to the caller, newest first",
    access: 'staffOrStation',
    query: z.object({
      status: z.enum([...ALERT_STATUSES, 'unresolved']).optional(),
      patientId: field.id.optional(),
      after: field.cursor,
    }),
    answer: answers<Page<Alert>>(),
  }),
};
