import { createRequire } from 'node:module';
import path from 'node:path';
import { execaNode, type Options, type ResultPromise } from 'execa';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');
export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'preview');

/** Runs the Expo CLI in `options.cwd`, without its requests to Expo's servers. */
export function runExpoCli(cliArguments: string[], options: Options): ResultPromise {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...options.env };
  return execaNode(cliPath, cliArguments, { ...options, env, nodeOptions: [], ipc: false });
}
