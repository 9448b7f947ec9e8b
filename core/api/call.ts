import type { z } from 'zod';
import type { Facility } from '../accounts/schema';
import type { Instant } from '../time/instants';
import type { Records, RecordType } from './records';

/**
 * Who may call. `account` is a signed-in address, with or without a facility;
 * `…OrStation` also admits a station's token; `wearable` is a device's secret.
 */
export type Access = 'public' | 'account' | 'accountOrStation' | 'staff' | 'admin' | 'staffOrStation' | 'wearable';

/** One API call, declared once for the server's route, the app's client and the OpenAPI document. */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The type of the record that `:id` names. The server's gate loads it, or answers 404. */
  subject?: RecordType;
  body?: z.ZodType;
  query?: z.ZodType;
  /** Also taken from a patient's former caretaker, for 24 hours after a reassignment. */
  acceptedLate?: boolean;
  answer?: unknown;
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export type BodyOf<C extends Call> = C extends { body: z.ZodType } ? z.output<C['body']> : undefined;
export type BodyInputOf<C extends Call> = C extends { body: z.ZodType } ? z.input<C['body']> : undefined;
export type QueryOf<C extends Call> = C extends { query: z.ZodType } ? z.output<C['query']> : undefined;
export type SubjectOf<C extends Call> = C extends { subject: RecordType } ? Records[C['subject']] : undefined;
export type AnswerOf<C extends Call> = Exclude<C['answer'], undefined>;

/** Carries the type of a call's answer; it has no value. */
export const answers = <Answer>(): Answer | undefined => undefined;

export const defineCall = <const C extends Call>(call: C): C => call;

/** The request header in which the outbox says when an entry was made. */
export const ENTERED_AT_HEADER = 'entered-at';

/** The answer header that carries the server's clock. */
export const SERVER_TIME_HEADER = 'server-time';

export const pathOf = (call: Call, id = ''): string => call.path.replace(':id', encodeURIComponent(id));

/** The circumstances of a write. The app and the server each supply their own, and so build the same record. */
export interface Origin {
  staffId: string;
  facility: Facility;
  /** When the entry was made, which for a queued entry is earlier than `now`. */
  at: Instant;
  now: Instant;
  /** A record that the body names in one of the `REFERENCES` fields. */
  linked: <Type extends RecordType>(type: Type, id: string) => Records[Type];
}

interface StaffCall extends Call {
  access: 'staff' | 'admin';
}

/** A care record's creation. `build` may throw a `Refusal`. */
export interface CreateCall<
  Type extends RecordType = RecordType,
  Body extends z.ZodType = z.ZodType,
> extends StaffCall {
  creates: Type;
  body: Body;
  build(input: z.output<Body>, origin: Origin): Records[Type];
  answer?: Records[Type];
}

/** A care record's change. `apply` gives only the fields that change, and may throw a `Refusal`. */
export interface ChangeCall<
  Type extends RecordType = RecordType,
  Body extends z.ZodType = z.ZodType,
> extends StaffCall {
  subject: Type;
  body: Body;
  apply(input: z.output<Body>, current: Records[Type], origin: Origin): Partial<Records[Type]>;
  answer?: Records[Type];
}

type StaffByDefault<C extends Call> = Omit<C, 'access'> & { access?: StaffCall['access'] };

export const defineCreate = <Type extends RecordType, Body extends z.ZodType>(
  call: Omit<StaffByDefault<CreateCall<Type, Body>>, 'method'>,
): CreateCall<Type, Body> => ({ method: 'POST', access: 'staff', ...call });

export const defineChange = <Type extends RecordType, Body extends z.ZodType>(
  call: StaffByDefault<ChangeCall<Type, Body>>,
): ChangeCall<Type, Body> => ({ access: 'staff', ...call });

export interface ListCall<Type extends RecordType = RecordType> extends StaffCall {
  lists: Type;
  answer?: Page<Records[Type]>;
}

/** Every current record of one type in the caller's scope. */
export const defineList = <Type extends RecordType>(lists: Type, path: string, summary: string): ListCall<Type> => ({
  method: 'GET',
  access: 'staff',
  lists,
  path,
  summary,
});
