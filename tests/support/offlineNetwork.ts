import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { text } from 'node:stream/consumers';

export interface Passing {
  method: string;
  url: string;
  body: any;
}

/** A number is an error status in the API's own form. `portal` is a Wi-Fi sign-in page. */
export type Fate = 'pass' | 'dropRequest' | 'dropReply' | 'portal' | number;

/** A relay between a device and a test's server, which loses, delays or answers what the test tells it to. */
export async function startNetwork(target: () => string) {
  const sockets = new Set<Duplex>();
  const network = {
    url: '',
    up: true,
    seen: [] as Passing[],
    fate: (_request: Passing): Fate | Promise<Fate> => 'pass',
    /** Runs once the server has answered, and before the device hears it. */
    beforeReply: (_request: Passing): unknown => undefined,
    cut() {
      network.up = false;
      for (const socket of sockets) socket.destroy();
    },
    close() {
      network.cut();
      relay.close();
    },
  };

  async function answer(incoming: IncomingMessage) {
    const sent = await text(incoming);
    const request = { method: incoming.method!, url: incoming.url!, body: sent && JSON.parse(sent) };
    const fate = network.up ? await network.fate(request) : 'dropRequest';
    if (fate === 'dropRequest') throw new Error('dropped');
    network.seen.push(request);
    if (fate === 'portal') return new Response('<h1>Accept the terms</h1>');
    if (typeof fate === 'number') {
      return Response.json({ error: { code: 'server_error', message: 'Failed' } }, { status: fate });
    }
    const { host, connection, ...headers } = incoming.headers as Record<string, string>;
    const reply = await fetch(target() + request.url, { method: request.method, headers, body: sent || undefined });
    const kept = { 'content-type': 'application/json', 'server-time': reply.headers.get('server-time')! };
    const response = new Response(await reply.text(), { status: reply.status, headers: kept });
    await network.beforeReply(request);
    if (fate === 'dropReply') throw new Error('dropped');
    return response;
  }

  const relay = createServer((incoming, outgoing) => {
    answer(incoming).then(
      async (reply) => outgoing.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text()),
      () => outgoing.destroy(),
    );
  });
  relay.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  relay.on('upgrade', ({ url, headers }, device) => {
    if (!network.up) return device.destroy();
    const server = connect(Number(new URL(target()).port), '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    device.pipe(server).pipe(device);
    for (const end of [device, server]) {
      end.on('error', () => undefined).on('close', () => [device, server].forEach((each) => each.destroy()));
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  network.url = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return network;
}

export type TestNetwork = Awaited<ReturnType<typeof startNetwork>>;
