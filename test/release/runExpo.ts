import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const EXPO_TIMEOUT_MS = 20 * 60_000;

export async function runExpo(...commandArguments: string[]) {
  await promisify(execFile)('npx', ['expo', ...commandArguments], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
