import { execa } from 'execa';
import { mkdtemp, realpath } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const appDirectory = path.resolve(import.meta.dirname, '../..');
export const repositoryDirectory = path.resolve(appDirectory, '../..');
export const API_HOST = 'api.example.com';

/** Vitest's NODE_ENV and the developer's own variables must not reach the build. */
const releaseEnvironment = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  TMPDIR: process.env.TMPDIR,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: `https://${API_HOST}`,
};

export async function createTemporaryDirectory() {
  return realpath(await mkdtemp(path.join(tmpdir(), 'carspotting-build-')));
}

/** Runs Expo CLI with the variables of a release build. An undefined value in `environment` removes a variable. */
export function runExpo(
  cliArguments: string[],
  { projectDirectory = appDirectory, environment = {} as Record<string, string | undefined> } = {},
) {
  return execa('expo', cliArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    localDir: appDirectory,
    extendEnv: false,
    env: { ...releaseEnvironment, ...environment },
  });
}
