import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { NwsHandler } from './protocol';

interface ReceivedRequest {
  path: string;
  headers: IncomingHttpHeaders;
}

export interface NwsServer {
  origin: string;
  requests: ReceivedRequest[];
  stop(): Promise<void>;
}

/** Serves `handleRequest` on a free loopback port. */
export async function startNwsServer(handleRequest: NwsHandler): Promise<NwsServer> {
  const requests: ReceivedRequest[] = [];
  const server = createServer(({ url: path = '', headers }, response) => {
    requests.push({ path, headers });
    const reply = handleRequest(new URL(path, `http://${headers.host}`));
    if (reply === 'dropped') response.destroy();
    else if (reply !== 'timeout')
      setTimeout(() => response.writeHead(reply.status, reply.headers).end(reply.body), reply.delayMs);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
