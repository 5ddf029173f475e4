import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { createServerEnvironment } from './environment.js';

/** Runs `entryPoint` in a child process that is killed when the test finishes. */
export async function spawnServerProcess(overrides = {}, entryPoint = 'src/main.ts') {
  const { environment, url } = await createServerEnvironment({ LOG_LEVEL: 'debug', ...overrides });
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { ...process.env, ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  function stopProcess(signal) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => stopProcess('SIGKILL'));
  return { url, exitCode, stopProcess, getOutput: () => output };
}

export async function startServerProcess(overrides = {}, entryPoint = 'src/main.ts') {
  const server = await spawnServerProcess(overrides, entryPoint);
  await vi.waitFor(
    () => {
      if (!server.getOutput().includes('Server listening')) {
        throw new Error(`The server did not start:\n${server.getOutput()}`);
      }
    },
    { timeout: 40_000 },
  );
  return server;
}
