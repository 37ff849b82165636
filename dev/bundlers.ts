import type { Options, ResultPromise } from 'execa';
import type { DevelopmentSettings } from './developmentSettings';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, runExpoCli } from './expoCli';

/** Headless mode stops Expo from downloading React Native DevTools, which only the phone uses. */
const PREVIEW_ENV = { EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts Metro for the phone and Metro for the preview. Each promise resolves when its process has exited. */
export function startBundlers({ ports, isOpenToNetwork }: DevelopmentSettings, signal: AbortSignal): ResultPromise[] {
  function startBundler(label: string, cwd: string, cliArguments: string[], env = {}): ResultPromise {
    function* labelLine(line: unknown) {
      if (String(line).trim() !== '') yield `[${label}] ${line}`;
    }
    const options: Options = {
      cwd,
      env: { EXPO_PUBLIC_API_PORT: String(ports.PORT), BROWSER: 'none', ...env },
      stdin: 'ignore',
      stdout: [labelLine, 'inherit'],
      stderr: [labelLine, 'inherit'],
      buffer: false,
      cancelSignal: signal,
      reject: false,
    };
    return runExpoCli(['start', ...cliArguments], options);
  }

  const phoneHostFlag = isOpenToNetwork ? '--lan' : '--localhost';
  return [
    startBundler('phone', MOBILE_DIRECTORY, ['--dev-client', phoneHostFlag, '--port', String(ports.METRO_PORT)]),
    startBundler('preview', PREVIEW_DIRECTORY, ['--localhost', '--port', String(ports.PREVIEW_PORT)], PREVIEW_ENV),
  ];
}
