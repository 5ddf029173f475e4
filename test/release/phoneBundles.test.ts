import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageJson from '@/package.json';

import { EXPO_TIMEOUT_MS, runExpo } from './runExpo';

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'backspot-export-'));
  await runExpo('export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory);
}, EXPO_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

async function readOutputJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let modulePaths: string[];

  beforeAll(async () => {
    const { fileMetadata } = await readOutputJson('metadata.json');
    modulePaths = (await readOutputJson(`${fileMetadata[platform].bundle}.map`)).sources;
  });

  it('holds the routes and the native device services', () => {
    expect(modulePaths).toEqual(
      expect.arrayContaining(['/app/_layout.tsx', '/lib/device/native/nativeDevice.ts']),
    );
  });

  it('holds nothing from dev/ or test/ and no test file', () => {
    expect(
      modulePaths.filter((modulePath) => /^\/(dev|test)\/|\.test\.tsx?$/.test(modulePath)),
    ).toEqual([]);
  });

  it('holds no development dependency', () => {
    const bundledPackages = Object.keys(packageJson.devDependencies).filter((name) =>
      modulePaths.some((modulePath) => modulePath.includes(`/node_modules/${name}/`)),
    );
    expect(bundledPackages).toEqual([]);
  });
});
