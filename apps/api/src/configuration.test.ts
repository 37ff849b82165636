import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { parseConfiguration } from './configuration';

const requiredVariables = {
  DATABASE_URL: 'postgresql://api@database.example/carspotting',
  SESSION_SECRET: 'a-session-secret-of-at-least-32-characters',
  PUBLIC_URL: 'https://api.example.com',
  SMTP_URL: 'smtps://api:secret@mail.example',
  MAIL_FROM: 'Car Spotting <hello@example.com>',
  MEDIA_DIRECTORY: '/srv/media',
};

test('names every missing variable in one message', () => {
  const problems = Object.keys(requiredVariables).map((name) => `${name}: not set`);

  expect(() => parseConfiguration({})).toThrow(problems.join('; '));
});

test('names missing and invalid variables together', () => {
  const environment = { ...requiredVariables, MAIL_FROM: undefined, PORT: 'http' };

  expect(() => parseConfiguration(environment)).toThrow('MAIL_FROM: not set; PORT: expected a port number');
});

test.each([
  ['DATABASE_URL', 'mysql://database.example/carspotting'],
  ['SESSION_SECRET', 'too-short'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
  ['PUBLIC_URL', 'api.example.org'],
  ['PUBLIC_URL', 'https://example.com/api'],
  ['SMTP_URL', 'https://api:secret@mail.example'],
  ['MAIL_FROM', 'Car Spotting'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, gateway'],
  ['TIME_ZONE', 'Europe/Atlantis'],
  ['MAP_STYLE_URL_DARK', 'dark.json'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s without quoting the value', (name, value) => {
  const parseVariables = () => parseConfiguration({ ...requiredVariables, [name]: value });

  expect(parseVariables).toThrow(`${name}: expected`);
  expect(parseVariables).not.toThrow(value);
});

test('uses the default for an empty optional variable', () => {
  const configuration = parseConfiguration({ ...requiredVariables, PORT: '', TIME_ZONE: ' ' });

  expect(configuration).toMatchObject({ PORT: 3000, TIME_ZONE: 'Europe/Amsterdam' });
});

test('removes the trailing slash of PUBLIC_URL', () => {
  const configuration = parseConfiguration({ ...requiredVariables, PUBLIC_URL: 'https://api.example.com/' });

  expect(configuration.PUBLIC_URL).toBe('https://api.example.com');
});

test('splits TRUSTED_PROXIES into addresses and ranges', () => {
  const configuration = parseConfiguration({ ...requiredVariables, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(configuration.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test.each(['\n', '\\n'])('reads an Apple key whose line breaks are %j', (lineBreak) => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = String(privateKey.export({ type: 'pkcs8', format: 'pem' })).replaceAll('\n', lineBreak);

  const configuration = parseConfiguration({ ...requiredVariables, APPLE_PRIVATE_KEY: pem });

  expect(configuration.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
});
