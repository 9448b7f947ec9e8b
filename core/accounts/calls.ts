import { z } from 'zod';
import { answers, defineCall, defineChange, defineCreate, defineList } from '../api/call';
import * as field from '../api/fields';
import { reporting } from '../api/refusal';
import { limitsEdit } from '../vitals/limits';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '../vitals/units';
import { MIN_PASSWORD, ROLES, type Facility, type Me, type ServerInfo, type SignedIn } from './schema';

const password = z.string().max(field.MAX_NAME).normalize();
const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), reporting('code_not_six_digits'));

export const accountCalls = {
  health: defineCall({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is ready, and its time',
    access: 'public',
    answer: answers<ServerInfo>(),
  }),
  requestCode: defineCall({
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a sign-in code',
    access: 'public',
    body: z.object({ email: field.email }),
    answer: answers<Pick<ServerInfo, 'codesGoTo'>>(),
  }),
  verifyCode: defineCall({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a code',
    access: 'public',
    body: z.object({ email: field.email, code: signInCode }),
    answer: answers<SignedIn>(),
  }),
  verifyPassword: defineCall({
    method: 'POST',
    path: '/auth/password',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email: field.email, password: password.min(1) }),
    answer: answers<SignedIn>(),
  }),
  enterDemo: defineCall({
    method: 'POST',
    path: '/auth/demo',
    summary: 'Sign in to the fictional facility; 404 outside the demo',
    access: 'public',
    answer: answers<SignedIn>(),
  }),
  signOut: defineCall({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this token',
    access: 'accountOrStation',
  }),
  me: defineCall({
    method: 'GET',
    path: '/me',
    summary: 'The caller',
    access: 'accountOrStation',
    answer: answers<Me>(),
  }),
  setPassword: defineCall({
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a password. Replacing one takes the current one, or a sign-in by code in the last 10 minutes',
    access: 'account',
    body: z.object({ password: password.min(MIN_PASSWORD), currentPassword: password.optional() }),
  }),
  createFacility: defineCall({
    method: 'POST',
    path: '/facilities',
    summary: 'Create a facility and become its admin',
    access: 'account',
    body: z.object({ id: field.id, name: field.name, timeZone: field.timeZone, adminName: field.name }),
    answer: answers<Facility>(),
  }),
  editFacility: defineChange({
    subject: 'facility',
    method: 'PATCH',
    path: '/facilities/:id',
    summary: "Change the facility's settings",
    access: 'admin',
    body: z
      .object({
        name: field.name,
        timeZone: field.timeZone,
        glucoseUnit: z.enum(GLUCOSE_UNITS),
        weightUnit: z.enum(WEIGHT_UNITS),
        defaultLimits: limitsEdit,
        lowProtocol: field.noteOrBlank,
      })
      .partial(),
    apply: ({ defaultLimits, ...fields }, facility, { now }) => ({
      ...fields,
      ...(fields.timeZone &&
        fields.timeZone !== facility.timeZone && {
          formerZones: [...facility.formerZones, { timeZone: facility.timeZone, until: now }],
        }),
      ...(defaultLimits && { defaultLimits: { ...facility.defaultLimits, ...defaultLimits } }),
    }),
  }),
  listStaff: defineList('staff', '/staff', "The facility's staff"),
  inviteStaff: defineCreate({
    creates: 'staff',
    path: '/staff',
    summary: 'Invite a colleague',
    access: 'admin',
    body: z.object({ id: field.id, email: field.email, name: field.name, role: z.enum(ROLES) }),
    build: ({ email, ...fields }, { facility }) => ({
      ...fields,
      facilityId: facility.id,
      authSubject: email,
      active: true,
      shiftEndsAt: null,
    }),
  }),
  editStaff: defineChange({
    subject: 'staff',
    method: 'PATCH',
    path: '/staff/:id',
    summary: 'Rename, change a role, deactivate or reactivate',
    access: 'admin',
    body: z.object({ name: field.name, role: z.enum(ROLES), active: z.boolean() }).partial(),
    apply: (fields) => ({ ...fields, ...(fields.active === false && { shiftEndsAt: null }) }),
  }),
  issueCode: defineCall({
    method: 'POST',
    path: '/staff/:id/code',
    summary: 'Issue a sign-in code for a colleague who has no password, on a server without mail',
    access: 'admin',
    subject: 'staff',
    answer: answers<{ code: string }>(),
  }),
  resetPassword: defineCall({
    method: 'DELETE',
    path: '/staff/:id/password',
    summary: "Remove a colleague's password and end their tokens",
    access: 'admin',
    subject: 'staff',
  }),
};
