import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';

const SERVER_URL = process.env.DATABASE_URL ?? '';

export const HAS_DATABASE = SERVER_URL !== '';

export async function queryDatabase(connectionString: string, sql: string): Promise<unknown[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the URL of a new database on the `DATABASE_URL` server. It is dropped when the current test ends. */
export async function createTestDatabase(): Promise<string> {
  const name = `translator_scanner_test_${randomUUID().replaceAll('-', '')}`;
  await queryDatabase(SERVER_URL, `CREATE DATABASE ${name}`);
  onTestFinished(async () => void (await queryDatabase(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`)));
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

interface DatabaseProxy {
  url: string;
  /** False drops the open connections and every new one. */
  setAvailability(isAvailable: boolean): void;
}

/** Starts a loopback TCP proxy to `databaseUrl`, so that a test can simulate an outage without stopping the server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let isAccepting = true;
  const server = createServer((socket) => {
    if (!isAccepting) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => undefined);
  });
  const setAvailability = (isAvailable: boolean): void => {
    isAccepting = isAvailable;
    if (!isAvailable) for (const socket of sockets.splice(0)) socket.destroy();
  };
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    setAvailability(false);
    server.close();
  });
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: Object.assign(new URL(databaseUrl), { host }).href, setAvailability };
}
