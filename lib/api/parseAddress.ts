import { Refusal } from '../../core/api/refusal';

// React Native's own URL class validates nothing.
const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[\w./~-]*)?$/i;

/** A server's address as typed or pasted, without a closing slash or `/api`. */
export function parseAddress(typed: string, { allowHttp }: { allowHttp: boolean }): string {
  const [, scheme = 'https', host, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) throw new Refusal('invalid_server_address', { field: 'address' });
  if (scheme.toLowerCase() === 'http' && !allowHttp) throw new Refusal('https_required', { field: 'address' });
  return `${scheme}://${host}`.toLowerCase() + path.replace(/(\/api)?\/*$/, '');
}
