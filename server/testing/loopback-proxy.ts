import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

interface LoopbackProxy {
  /** The database's address, through the proxy. */
  url: string;
  /** Cutting drops every connection, and each new one until it is mended. */
  setCut(isCut: boolean): void;
  close(): void;
}

/** Stands between a server and its PostgreSQL, so that a test can cause an outage without stopping the database. */
export async function startLoopbackProxy(databaseUrl: string): Promise<LoopbackProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  const proxy = createServer({ noDelay: true }, (near) => {
    if (isCut) return void near.resetAndDestroy();
    const far = connect({ port: Number(target.port || 5432), host: target.hostname, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from
        .on('error', () => {})
        .on('close', () => sockets.delete(from) && to.destroy())
        .pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${(proxy.address() as AddressInfo).port}` }).href,
    setCut(cut) {
      isCut = cut;
      if (cut) for (const socket of sockets) socket.destroy();
    },
    close: () => void proxy.close(),
  };
}
