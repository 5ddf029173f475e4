import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules')) {
  console.error(
    'The sync server was not started: server/node_modules is missing. ' +
      'Run `npm ci --prefix server` to use shared folders. The app runs without it.',
  );
  process.exitCode = 1;
}
