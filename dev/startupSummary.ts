import { networkInterfaces } from 'node:os';
import type { DevelopmentApi } from '../apps/api/dev/developmentApi';
import type { DevelopmentSettings } from './developmentSettings';

const LISTED_ACCOUNT_COUNT = 4;
const LABEL_WIDTH = 28;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function formatStartupSummary({ ports, isOpenToNetwork }: DevelopmentSettings, api: DevelopmentApi): string {
  const phoneHost = (isOpenToNetwork && findLanAddress()) || '127.0.0.1';
  return [
    '',
    'Car Spotting Social is running. Ctrl-C stops it.',
    '',
    formatRow('Browser preview', `http://127.0.0.1:${ports.PREVIEW_PORT} (the first load bundles the app)`),
    formatRow('Phone (development build)', `http://${phoneHost}:${ports.METRO_PORT}`),
    formatRow('API', `http://${phoneHost}:${api.apiPort}`),
    formatRow('Mailbox', `${api.mailboxUrl} (sign-in codes are also printed here)`),
    '',
    'Sign in with any email address, or with a demo account:',
    '',
    ...api.demoAccounts.slice(0, LISTED_ACCOUNT_COUNT).map(({ email, description }) => formatRow(email, description)),
    '',
  ].join('\n');
}
