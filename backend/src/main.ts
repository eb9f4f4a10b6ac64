import type { FastifyInstance } from 'fastify';

import { createApp } from './app';
import { readConfig } from './config';
import { unwrapQueryError } from './errorHandler';
import { openFileMediaStore } from './storage/fileMediaStore';
import { applyMigrations, createPool } from './storage/postgresPool';
import { createPostgresSpaceStore } from './storage/postgresSpaceStore';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

function describeError(error: unknown): string {
  // Connecting to a host name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Lets the requests in progress finish, for at most `SHUTDOWN_TIMEOUT_MS`. */
async function shutDown(app: FastifyInstance): Promise<void> {
  app.log.info('Shutting down');
  // `close` alone would wait for the keep-alive timeout of each connection that is busy now.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

async function startServer(): Promise<void> {
  const { databaseUrl, mediaDirectory, host, port, ...appOptions } = readConfig(process.env);
  const mediaStore = await openFileMediaStore(mediaDirectory).catch((error) => {
    throw new Error(`MEDIA_DIRECTORY: ${describeError(error)}`);
  });
  const pool = createPool(databaseUrl);
  await applyMigrations(pool).catch((error) => {
    throw new Error(`DATABASE_URL: ${describeError(unwrapQueryError(error))}`);
  });

  const app = createApp({ ...appOptions, spaceStore: createPostgresSpaceStore(pool), mediaStore });
  app.addHook('onClose', () => pool.end());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown(app));
  await app.listen({ host, port });
}

startServer().catch((error) => {
  console.error(`The sync server cannot start. ${describeError(error)}`);
  process.exit(1);
});
