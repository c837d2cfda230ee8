import { existsSync } from 'node:fs';
import { z } from 'zod';
import { appVersion, email, phone } from '@sesafar/contract';
import { APP_ID, APP_VERSION, SECOND_MS } from '@sesafar/rules';
import { isOlder } from './app-version';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;

const secret = z
  .string()
  .refine(
    (value) => value.length >= MIN_SECRET_LENGTH && new Set(value).size >= MIN_SECRET_VARIETY,
    'is too weak: make one with `openssl rand -base64 32`',
  );
const pageAddress = z.url({ protocol: /^https?$/ });
const webAddress = pageAddress.overwrite((url) => url.replace(/\/+$/, ''));
const playerAddress = pageAddress
  // In the host, an id could send the player to any site.
  .regex(/^https?:\/\/[\w.:-]+[/?].*\{sourceId\}/, 'must contain {sourceId} in its path or query');
const whole = z.coerce.number().int().min(0);
const port = whole.max(65_535);

const bucket = z
  .object({
    S3_URL: webAddress.regex(/^https?:\/\/[^/?@]+$/, 'must be a URL with no path, such as http://files:8333'),
    S3_BUCKET: z.string(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY: z.string(),
    S3_SECRET_KEY: z.string(),
    FILES_DIR: z.never('must be empty when S3_URL is set').optional(),
  })
  .transform((env) => ({
    url: env.S3_URL,
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    accessKey: env.S3_ACCESS_KEY,
    secretKey: env.S3_SECRET_KEY,
  }));
export type Bucket = z.output<typeof bucket>;

const folder = z.object({ FILES_DIR: z.string() }).transform((env) => ({ folder: env.FILES_DIR }));

const storage = z
  .object({ DATABASE_URL: z.string(), FILE_SECRET: secret })
  .transform((env) => ({ databaseUrl: env.DATABASE_URL, fileSecret: env.FILE_SECRET }));

const environment = z
  .object({
    DATABASE_POOL_SIZE: whole.min(4).default(12),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(4000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.optional(),
    SHUTDOWN_DELAY_SECONDS: whole.max(60).default(0),
    PUBLIC_URL: webAddress,
    APP_URL: webAddress.optional(),
    TRUSTED_PROXIES: whole.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TOKEN_SECRET: secret,
    WEB_DIR: z
      .string()
      .refine((dir) => existsSync(`${dir}/index.html`), 'contains no browser build: run `npm run build`')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    SUPPORT_EMAIL: email.optional(),
    SUPPORT_PHONE: phone.optional(),
    TERMS_URL: pageAddress.optional(),
    PRIVACY_URL: pageAddress.optional(),
    SMS_URL: webAddress.optional(),
    SMS_PREFIXES: z
      .string()
      .regex(/^\+\d+(\s*,\s*\+\d+)*$/, 'must be a list such as +62,+966')
      .default('+62,+966'),
    SMS_DAILY_CAP: whole.default(5000),
    VIDEO_PLAYER_URL: playerAddress.optional(),
    RECITATION_URL: webAddress.regex(/^[^?#@]+$/, 'must be the URL of a folder, with no login or query').optional(),
    RECITER_NAME: z.string().max(80).optional(),
    IOS_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be ten upper-case letters or digits')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 pairs such as 14:6D:E9')
      .optional(),
    MIN_APP_VERSION: appVersion
      .refine((oldest) => !isOlder(APP_VERSION, oldest), `would shut out this release's own app, ${APP_VERSION}`)
      .optional(),
    PLAY_STORE_URL: pageAddress.default(`https://play.google.com/store/apps/details?id=${APP_ID}`),
    APP_STORE_URL: pageAddress.optional(),
    GATEWAY_URL: webAddress,
    GATEWAY_KEY: secret,
    GATEWAY_WEBHOOK_SECRET: secret
      .overwrite((value) => value.replace(/^whsec_/, ''))
      .pipe(z.base64('must be base64, as `openssl rand -base64 32` makes it')),
  })
  .transform((env) => ({
    databasePoolSize: env.DATABASE_POOL_SIZE,
    host: env.HOST,
    port: env.PORT,
    metrics: env.METRICS_PORT === undefined ? undefined : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    shutdownDelayMs: env.SHUTDOWN_DELAY_SECONDS * SECOND_MS,
    publicUrl: env.PUBLIC_URL,
    appUrl: env.APP_URL ?? env.PUBLIC_URL,
    // The server speaks no HTTPS itself, so such an address means that a proxy stands in front.
    trustedProxies: env.TRUSTED_PROXIES ?? (/^https:/i.test(env.PUBLIC_URL) ? 1 : 0),
    logLevel: env.LOG_LEVEL,
    tokenSecret: env.TOKEN_SECRET,
    webDir: env.WEB_DIR,
    videoPlayerUrl: env.VIDEO_PLAYER_URL,
    recitation: { url: env.RECITATION_URL ?? null, reciter: env.RECITER_NAME ?? null },
    iosTeamId: env.IOS_TEAM_ID,
    androidCertificate: env.ANDROID_CERT_SHA256,
    updates: { oldest: env.MIN_APP_VERSION, stores: { android: env.PLAY_STORE_URL, ios: env.APP_STORE_URL ?? null } },
    legal: { termsUrl: env.TERMS_URL, privacyUrl: env.PRIVACY_URL },
    mail: { url: env.SMTP_URL, from: env.MAIL_FROM },
    support: { email: env.SUPPORT_EMAIL ?? env.MAIL_FROM.replace(/^.*<|>$/g, ''), phone: env.SUPPORT_PHONE ?? null },
    sms: { url: env.SMS_URL, prefixes: env.SMS_PREFIXES.split(/\s*,\s*/), dailyCap: env.SMS_DAILY_CAP },
    gateway: { url: env.GATEWAY_URL, key: env.GATEWAY_KEY, webhookSecret: env.GATEWAY_WEBHOOK_SECRET },
  }));

/** Where the records and the files are: all that a command needs. */
export type StorageSettings = z.output<typeof storage> & { files: Bucket | z.output<typeof folder> };
export type Settings = z.output<typeof environment> & StorageSettings;

type Environment = Record<string, string | undefined>;

export const readSettings = (env: Environment): Settings => readWithStorage(environment, env);
export const readStorageSettings = (env: Environment): StorageSettings => readWithStorage<object>(z.object({}), env);

/** Throws one error that names every setting that is missing or wrong, and never its value. */
function readWithStorage<Others>(others: z.ZodType<Others>, env: Environment): Others & StorageSettings {
  const given = Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]));
  const store: z.ZodType<Settings['files']> = given.S3_URL ? bucket : folder;
  const all = others.and(storage).and(store.transform((files) => ({ files })));
  const { data, error } = all.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'is missing' : undefined),
  });
  if (!error) return data;
  throw new Error(
    ['Check these settings:', ...error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`)].join('\n'),
  );
}
