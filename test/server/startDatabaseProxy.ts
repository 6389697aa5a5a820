import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { LOOPBACK_HOST } from "../../dev/backend/localEnvironment";

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  url: string;
  /** Resets every connection, and each new one, as a database that has stopped does. */
  startOutage(): void;
  endOutage(): void;
  stop(): Promise<void>;
}

/** Forwards to `databaseUrl`, so that an outage affects no other user of that server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isDown = false;

  const server = createServer({ noDelay: true }, (client) => {
    if (isDown) return void client.resetAndDestroy();
    clients.add(client);
    const upstream = connect({
      host: hostname,
      port: Number(port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  function startOutage(): void {
    isDown = true;
    for (const client of clients) client.destroy();
  }

  const address = server.address();
  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK_HOST}:${typeof address === "object" && address?.port}`;
  return {
    url: url.href,
    startOutage,
    endOutage() {
      isDown = false;
    },
    async stop() {
      startOutage();
      await once(server.close(), "close");
    },
  };
}
