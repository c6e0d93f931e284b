import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import handler from 'serve-handler';

export interface Site {
  url: string;
  close(): void;
}

/** Serves a folder as a plain static site, on a free port of this machine. */
export async function serve(folder: string): Promise<Site> {
  const server = createServer((request, response) => void handler(request, response, { public: folder }));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
