import type { FastifyInstance } from 'fastify';

/** Under the 30 seconds that most supervisors allow before they kill. */
const LONGEST_DRAIN_MS = 25_000;
const CHECK_MS = 50;

/** Makes `close` wait for the requests in flight, and not for connections that are merely being kept open. */
export function drainOnClose(app: FastifyInstance): void {
  let inFlight = 0;
  app.server.on('request', (_request, response) => {
    inFlight += 1;
    response.once('close', () => (inFlight -= 1));
  });
  app.addHook('preClose', async () => {
    const deadline = Date.now() + LONGEST_DRAIN_MS;
    const timer = setInterval(() => {
      if (inFlight === 0 || Date.now() > deadline) app.server.closeAllConnections();
    }, CHECK_MS).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}
