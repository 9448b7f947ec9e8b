import axios, { isAxiosError, type AxiosResponse } from 'axios';
import { pathOf, type AnswerOf, type BodyInputOf, type Call, type Page, type QueryOf } from '../../core/api/call';
import { calls, type CallName, type Calls } from '../../core/api/calls';
import { Refusal, type ApiError, type Problem } from '../../core/api/refusal';
import { i18n } from '../../core/languages';
import { SECOND } from '../../core/time/instants';
import type { ServerClock } from './serverClock';

const TIMEOUT = 30 * SECOND;
export const NO_ANSWER = 0;

/** A token is only ever sent to the server that issued it. */
export interface Credentials {
  address: string;
  token: string | null;
}

export interface Arguments<Name extends CallName> {
  id?: string;
  query?: Partial<QueryOf<Calls[Name]>>;
  body?: BodyInputOf<Calls[Name]>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export type Answer<Name extends CallName> = AnswerOf<Calls[Name]>;

export type Request = <Name extends CallName>(name: Name, args?: Arguments<Name>) => Promise<Answer<Name>>;

/** For callers that learn a call's name only at run time. */
export type AnyRequest = <Result>(
  name: CallName,
  args?: Omit<Arguments<CallName>, 'query' | 'body'> & { query?: object; body?: unknown },
) => Promise<Result>;

const unreachable = (): Refusal => new Refusal('unreachable', { status: NO_ANSWER });

/** A newer server may refuse with a code for which this app has no words. */
export const readable = ({ code, field, values, message }: ApiError): Problem =>
  i18n.exists(`errors.${code}`) ? { code, field, values } : { code: 'in_server_words', field, values: { message } };

function answerOf({ status, data, headers }: AxiosResponse<{ error?: ApiError } | undefined>): unknown {
  const error = data?.error;
  if (status >= 400 && error?.code) {
    const { code, field, values } = readable(error);
    throw new Refusal(code, { field, values, status });
  }
  // A Wi-Fi sign-in page or a proxy can answer with any status, and must never pass for the server.
  if (status >= 300 || !headers['server-time']) throw unreachable();
  return data;
}

export function createClient({ address, token }: Credentials, clock: ServerClock, onSignedOut?: () => void): Request {
  const send = async (name: CallName, { id, query, body, headers, signal }: Arguments<CallName> = {}) => {
    const call: Call = calls[name];
    const askedAt = clock.deviceTime();
    const response = await axios
      .request({
        method: call.method,
        url: `${address}/api${pathOf(call, id)}`,
        params: query,
        data: call.method === 'GET' ? undefined : (body ?? {}),
        headers: { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }), ...headers },
        timeout: TIMEOUT,
        validateStatus: null,
        signal,
      })
      .catch((error: unknown) => {
        throw isAxiosError(error) ? unreachable() : error;
      });
    clock.compare(String(response.headers['server-time']), askedAt);
    if (response.status === 401 && response.data?.error?.code && call.access !== 'public') onSignedOut?.();
    return answerOf(response);
  };
  return send as Request;
}

export async function everyPage<Item>(pageAfter: (after: string | undefined) => Promise<Page<Item>>): Promise<Item[]> {
  const pages = [await pageAfter(undefined)];
  for (let next = pages[0]?.next; next; next = pages.at(-1)?.next) pages.push(await pageAfter(next));
  return pages.flatMap((page) => page.items);
}
