import { once } from "node:events";
import { createServer, type IncomingMessage, type RequestListener } from "node:http";
import type { Duplex } from "node:stream";

const REQUEST_TIMEOUT_MS = 10_000;
/** Longer than the usual 60 s of a proxy, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface Service {
  handleRequest: RequestListener;
  handleUpgrade?: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
  /** Stops the service's timers, and ends the sockets that are still open after `graceMs`. */
  close?: (graceMs: number) => Promise<void>;
}

export interface RunningServer {
  url: string;
  /** Refuses new connections, and gives requests and calls in progress `graceMs` to finish. */
  stop(graceMs?: number): Promise<void>;
}

/** A `port` of 0 selects a free port. */
export async function startHttpServer(
  service: Service,
  { host, port }: { host: string; port: number },
): Promise<RunningServer> {
  const server = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: 1_000,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    service.handleRequest,
  );
  if (service.handleUpgrade) server.on("upgrade", service.handleUpgrade);
  await once(server.listen(port, host), "listening");

  const address = server.address();
  return {
    url: `http://${host}:${typeof address === "object" ? address?.port : port}`,
    async stop(graceMs = 0) {
      const timeoutId = setTimeout(() => server.closeAllConnections(), graceMs);
      await Promise.all([once(server.close(), "close"), service.close?.(graceMs)]);
      clearTimeout(timeoutId);
    },
  };
}
