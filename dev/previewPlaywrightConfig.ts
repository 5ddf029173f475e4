import { execFileSync } from 'node:child_process';
import path from 'node:path';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8083);

/** `PREVIEW_URL` names a preview that is already running, so that none is built. */
export const previewUrl = process.env.PREVIEW_URL ?? `http://localhost:${previewPort}`;

export const previewServers = process.env.PREVIEW_URL
  ? []
  : [
      {
        command: `npm run build:preview && npx sirv dev/dist --single --quiet --port ${previewPort}`,
        cwd: path.dirname(__dirname),
        url: previewUrl,
        timeout: 600_000,
      },
    ];

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
};
