import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** 'offline' cuts the line before anything arrives; 'drop' cuts it after taking the body. */
type Behaviour = 'accept' | 'hang' | 'error' | 'drop' | 'offline';

export interface StatsStandIn {
  url: string;
  behaviour: Behaviour;
  /** Every POST body that arrived, as it was sent. */
  bodies: string[];
  /** Also counts those that never got as far as a body. */
  connections: number;
  /** Accepts the requests that 'hang' is holding. */
  release(): void;
  close(): Promise<void>;
}

// The browser preview is served from another port.
const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
  Connection: 'close',
};

/** A statistics endpoint on the loopback interface. Port 0 takes any free one. */
export async function startStatsStandIn(
  port = 0,
  onBody?: (body: string) => void
): Promise<StatsStandIn> {
  const held: (() => void)[] = [];
  const server = createServer((request, response) => {
    const answer = (status: number) => response.writeHead(status, HEADERS).end();
    if (request.method !== 'POST') return answer(request.method === 'OPTIONS' ? 204 : 405);
    let body = '';
    request.setEncoding('utf8').on('data', (chunk) => (body += chunk));
    request.on('end', () => {
      standIn.bodies.push(body);
      onBody?.(body);
      if (standIn.behaviour === 'hang') held.push(() => answer(204));
      else if (standIn.behaviour === 'drop') request.socket.destroy();
      else answer(standIn.behaviour === 'error' ? 500 : 204);
    });
  });
  server.on('connection', (socket) => {
    standIn.connections += 1;
    if (standIn.behaviour === 'offline') socket.destroy();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const standIn: StatsStandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    behaviour: 'accept',
    bodies: [],
    connections: 0,
    release: () => held.splice(0).forEach((accept) => accept()),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
