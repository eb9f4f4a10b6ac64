import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import type { TestStorage } from './testStorage';

/** Runs the real server on a free loopback port. It inherits no setting from this process. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', join(__dirname, '../src/main.ts')], {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  function waitForOutput(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      function checkOutput() {
        const match = pattern.exec(output);
        if (match) resolve(match[0]);
        else child.stdout.once('data', checkOutput);
      }
      checkOutput();
      void exitCode.then(() => reject(new Error(`The server exited before it printed ${pattern}: ${output}`)));
    });
  }

  function stopServer(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }

  return { exitCode, getOutput: () => output, waitForOutput, stopServer };
}

export async function startServerProcess(storage: TestStorage, environment: Record<string, string> = {}) {
  const server = spawnServer({
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    REQUESTS_PER_MINUTE: '1000000',
    NEW_SPACES_PER_HOUR: '1000000',
    ...environment,
  });
  return { ...server, url: await server.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/) };
}
