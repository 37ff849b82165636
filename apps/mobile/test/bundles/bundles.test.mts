import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { API_HOST, createTemporaryDirectory, runExpo } from './expoCli.mts';

const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(dev|e2e|test)\/|\.test\.tsx?$/;

/** The Hermes compiler has no binary for Linux on Arm. */
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await createTemporaryDirectory();
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  await runExpo([
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArguments,
  ]);
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

async function getBundlePath(platform: string) {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

async function listOwnModulePaths(platform: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(`${await getBundlePath(platform)}.map`, 'utf8'));
  return sources.filter((modulePath: string) => !modulePath.includes('node_modules/'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('contains the native adapters', async () => {
    expect(await listOwnModulePaths(platform)).toContain('/apps/mobile/src/adapters/native/nativeAdapters.ts');
  });

  test('contains no development or test module', async () => {
    const modulePaths = await listOwnModulePaths(platform);

    expect(modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))).toEqual([]);
  });

  test('contains the configured API origin', async () => {
    const bundle = await readFile(await getBundlePath(platform));

    expect(bundle.includes(`https://${API_HOST}`)).toBe(true);
  });

  test('is at most 6.5 MB', async () => {
    const { size } = await stat(await getBundlePath(platform));

    expect(size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});
