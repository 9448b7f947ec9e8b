import type { Call } from '../../core/api/call';
import { calls, type CallName } from '../../core/api/calls';
import { request } from '../../lib/api';
import type { Answer, Arguments } from '../../lib/api/client';

/** Checks a form's body on the phone before it is sent, so that every field shows its error at once. */
export function submitCall<Name extends CallName>(name: Name, body: Arguments<Name>['body']): Promise<Answer<Name>> {
  const call: Call = calls[name];
  call.body?.parse(body);
  return request(name, { body });
}
