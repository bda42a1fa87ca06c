import { z } from 'zod';
import type { SecretStore } from '../platform/secret-store';

export interface ServerConnection {
  serverUrl: string;
  /** Empty when the server needs none. */
  accessToken: string;
}

export interface ServerConnectionOptions {
  secretStore: SecretStore;
  defaultServerUrl: string;
  isHttpsRequired: boolean;
}

export interface ServerConnectionStore {
  defaultServerUrl: string;
  /** Normalizes an address. Its issue messages are `invalidAddress` and `httpsRequired`. */
  serverUrlSchema: z.ZodType<string, string>;
  getConnection(): Promise<ServerConnection>;
  saveConnection(connection: ServerConnection): Promise<void>;
}

/** `customServerUrl` is absent while the build's default applies, so that an update can change that default. */
interface StoredConnection {
  customServerUrl?: string;
  accessToken?: string;
  accessTokenOrigin?: string;
}

const SECRET_KEY = 'server-connection';

function createServerUrlSchema(isHttpsRequired: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .transform((address) => (address.includes('://') ? address : `https://${address}`))
    .pipe(z.url({ protocol: /^https?$/, hostname: /^[\w.:[\]-]+$/, error: 'invalidAddress', abort: true }))
    .transform((address) => new URL(address))
    .refine((url) => !url.username && !url.password, 'invalidAddress')
    .refine((url) => !isHttpsRequired || url.protocol === 'https:', 'httpsRequired')
    .transform((url) => url.origin + url.pathname.replace(/\/+$/, ''));
}

/** Keeps the address and token outside the database, so that a backup neither contains nor changes them. */
export function createServerConnectionStore(options: ServerConnectionOptions): ServerConnectionStore {
  const serverUrlSchema = createServerUrlSchema(options.isHttpsRequired);
  const defaultServerUrl = serverUrlSchema.parse(options.defaultServerUrl);
  let stored: StoredConnection | undefined;
  return {
    defaultServerUrl,
    serverUrlSchema,
    async getConnection() {
      stored ??= JSON.parse((await options.secretStore.getSecret(SECRET_KEY)) ?? '{}') as StoredConnection;
      const serverUrl = serverUrlSchema.safeParse(stored.customServerUrl).data ?? defaultServerUrl;
      const isTokenOrigin = new URL(serverUrl).origin === stored.accessTokenOrigin;
      return { serverUrl, accessToken: isTokenOrigin ? (stored.accessToken ?? '') : '' };
    },
    async saveConnection(connection) {
      const serverUrl = serverUrlSchema.parse(connection.serverUrl);
      const updated: StoredConnection = {
        customServerUrl: serverUrl === defaultServerUrl ? undefined : serverUrl,
        accessToken: connection.accessToken,
        accessTokenOrigin: new URL(serverUrl).origin,
      };
      await options.secretStore.setSecret(SECRET_KEY, JSON.stringify(updated));
      stored = updated;
    },
  };
}
