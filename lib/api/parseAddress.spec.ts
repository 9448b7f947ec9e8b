import { expect, it } from 'vitest';
import { parseAddress } from './parseAddress';

it.each([
  [' Care.Example.org ', 'https://care.example.org'],
  ['HTTPS://care.example.org:8443/api/', 'https://care.example.org:8443'],
  ['https://example.org/Home/', 'https://example.org/Home'],
  ['[::1]:8080', 'https://[::1]:8080'],
])('reads “%s” as %s', (typed, address) => {
  expect(parseAddress(typed, { allowHttp: false })).toBe(address);
});

it.each(['', 'care example', 'ftp://example.org', 'https://', 'name@example.org'])('refuses “%s”', (typed) => {
  expect(() => parseAddress(typed, { allowHttp: true })).toThrow('invalid_server_address');
});

it('takes plain HTTP only in a development build', () => {
  expect(parseAddress('http://care.example.org', { allowHttp: true })).toBe('http://care.example.org');
  expect(() => parseAddress('http://care.example.org', { allowHttp: false })).toThrow('https_required');
});
