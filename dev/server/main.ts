import { DEV_SYNC_PORT } from './address';
import { createInMemoryApp } from './createInMemoryApp';

// Like Metro, it listens on every interface, so that a phone on the same network can reach it.
createInMemoryApp()
  .listen({ host: '0.0.0.0', port: DEV_SYNC_PORT })
  .then(
    () => console.log(`The in-memory sync server is listening on port ${DEV_SYNC_PORT}`),
    (error: Error) => {
      console.error(`The in-memory sync server cannot start. ${error.message}`);
      process.exitCode = 1;
    },
  );
