import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { ApiSettings } from './dependencies';
import { DEFAULT_MAP_STYLE_URLS } from '@carspotting/domain/mapStyles';

const MIN_SESSION_SECRET_LENGTH = 32;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' });

const originSchema = httpUrlSchema
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, 'expected an origin without a path, such as https://api.example.com')
  .transform((url) => url.origin);

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const addressRangeListSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter((range) => range !== ''))
  .refine(
    (ranges) => ranges.every((range) => addressRangeSchema.safeParse(range).success),
    'expected comma-separated IP addresses or CIDR ranges',
  );

/** Also accepts PEM text on one line, with `\n` for each line break. */
function parseP256PrivateKey(pem: string): KeyObject | null {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

const applePrivateKeySchema = z
  .string()
  .transform(parseP256PrivateKey)
  .refine((key) => key !== null, 'expected the content of a .p8 file: a P-256 private key in PEM format');

const fingerprintListSchema = z
  .string()
  .transform((list) =>
    list
      .toUpperCase()
      .split(/[\s,]+/)
      .filter((fingerprint) => fingerprint !== ''),
  )
  .refine(
    (fingerprints) => fingerprints.every((fingerprint) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(fingerprint)),
    'expected comma-separated SHA-256 fingerprints, each 32 hexadecimal bytes joined by colons',
  );

const portMessage = 'expected a port number from 0 to 65535';

const configurationSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL'),
  SESSION_SECRET: z
    .string()
    .min(MIN_SESSION_SECRET_LENGTH, `expected at least ${MIN_SESSION_SECRET_LENGTH} characters`),
  PUBLIC_URL: originSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'expected an email address, with or without a display name'),
  MEDIA_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(portMessage).int(portMessage).min(0, portMessage).max(65_535, portMessage).default(3000),
  TRUSTED_PROXIES: addressRangeListSchema.default([]),
  TIME_ZONE: z.string().refine(isTimeZone, 'expected an IANA time zone name').default('Europe/Amsterdam'),
  MAP_STYLE_URL_DARK: httpUrlSchema.default(DEFAULT_MAP_STYLE_URLS.dark),
  MAP_STYLE_URL_LIGHT: httpUrlSchema.default(DEFAULT_MAP_STYLE_URLS.light),
  VEHICLE_REGISTRY_URL: originSchema.default('https://opendata.rdw.nl'),
  VEHICLE_REGISTRY_APP_TOKEN: z.string().optional(),
  PUSH_SERVICE_URL: originSchema.default('https://exp.host'),
  PUSH_ACCESS_TOKEN: z.string().optional(),
  IOS_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: applePrivateKeySchema.optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
  CONTACT_EMAIL: z.email('expected an email address').optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `expected one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type Configuration = z.infer<typeof configurationSchema>;

/** Throws one error that names every missing or invalid variable, and quotes no value. An empty one is missing. */
export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = configurationSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${name in variables ? message : 'not set'}`;
  });
  throw new Error(`Invalid configuration (see docs/configuration.md). ${problems.join('; ')}.`);
}

function buildAppLinks(configuration: Configuration): ApiSettings['appLinks'] {
  const { APPLE_TEAM_ID: teamId, IOS_BUNDLE_ID: bundleId } = configuration;
  const { ANDROID_PACKAGE: packageName, ANDROID_CERTIFICATE_FINGERPRINTS: certificateFingerprints } = configuration;
  return {
    ios: teamId && bundleId ? { appId: `${teamId}.${bundleId}` } : null,
    android: packageName && certificateFingerprints ? { packageName, certificateFingerprints } : null,
  };
}

export function buildApiSettings(configuration: Configuration): ApiSettings {
  return {
    sessionSecret: configuration.SESSION_SECRET,
    resolvePublicUrl: () => configuration.PUBLIC_URL,
    trustedProxies: configuration.TRUSTED_PROXIES,
    timeZone: configuration.TIME_ZONE,
    contactEmail: configuration.CONTACT_EMAIL ?? null,
    appLinks: buildAppLinks(configuration),
    mapStyleUrls: { dark: configuration.MAP_STYLE_URL_DARK, light: configuration.MAP_STYLE_URL_LIGHT },
  };
}
