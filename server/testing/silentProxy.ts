import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface SilentProxy {
  url: string;
  /** The open connections carry nothing more, not even their end. New ones work. */
  failOver: () => void;
  stop: () => void;
}

/** Stands between a gateway and the test's PostgreSQL, on loopback. */
export async function startSilentProxy(databaseUrl: string): Promise<SilentProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const server = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ host: hostname, port: Number(port), allowHalfOpen: true });
    for (const socket of [near, far]) sockets.push(socket.setNoDelay().on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    failOver: () => sockets.forEach((socket) => socket.unpipe()),
    stop: () => {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
