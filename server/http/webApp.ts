import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Serves the browser build. Any path that is no file is one of the app's own routes. */
export async function serveWebApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(helmet, {
    // Upgrading requests would break the first run, on http://localhost.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, mediaSrc: ["'self'", 'data:', 'blob:'] } },
  });
  await app.register(staticFiles, { root, preCompressed: true, cacheControl: false });
  app.addHook('onSend', async (request, reply) => {
    const lasting = reply.statusCode === 200 && HASHED_FILE.test(request.url);
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && !/\.\w+$/.test(request.url.split('?')[0] ?? '') && request.url !== '/'
      ? reply.sendFile('index.html')
      : reply.status(404).send(),
  );
}
