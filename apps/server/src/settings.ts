import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;

const secret = z
  .string()
  .refine(
    (value) => value.length >= MIN_SECRET_LENGTH && new Set(value).size >= MIN_SECRET_VARIETY,
    'is too weak: make one with `openssl rand -base64 32`',
  );
const webAddress = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));
const playerAddress = z
  .url({ protocol: /^https?$/ })
  // In the host, an id could send the player to any site.
  .regex(/^https?:\/\/[\w.:-]+[/?].*\{sourceId\}/, 'must hold {sourceId} in its path or query');
const whole = z.coerce.number().int().min(0);

const environment = z
  .object({
    DATABASE_URL: z.string(),
    DATABASE_POOL_SIZE: whole.min(4).default(12),
    HOST: z.string().default('127.0.0.1'),
    PORT: whole.max(65_535).default(4000),
    PUBLIC_URL: webAddress,
    APP_URL: webAddress.optional(),
    TRUSTED_PROXIES: whole.default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TOKEN_SECRET: secret,
    FILE_SECRET: secret,
    FILES_DIR: z.string(),
    WEB_DIR: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    SMS_URL: webAddress.optional(),
    SMS_PREFIXES: z
      .string()
      .regex(/^\+\d+(\s*,\s*\+\d+)*$/, 'must be a list such as +62,+966')
      .default('+62,+966'),
    SMS_DAILY_CAP: whole.default(5000),
    VIDEO_PLAYER_URL: playerAddress.optional(),
    GATEWAY_URL: webAddress,
    GATEWAY_KEY: secret,
    GATEWAY_WEBHOOK_SECRET: secret
      .overwrite((value) => value.replace(/^whsec_/, ''))
      .pipe(z.base64('must be base64, as `openssl rand -base64 32` makes it')),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    appUrl: env.APP_URL ?? env.PUBLIC_URL,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    tokenSecret: env.TOKEN_SECRET,
    fileSecret: env.FILE_SECRET,
    filesDir: env.FILES_DIR,
    webDir: env.WEB_DIR,
    videoPlayerUrl: env.VIDEO_PLAYER_URL,
    mail: { url: env.SMTP_URL, from: env.MAIL_FROM },
    sms: { url: env.SMS_URL, prefixes: env.SMS_PREFIXES.split(/\s*,\s*/), dailyCap: env.SMS_DAILY_CAP },
    gateway: { url: env.GATEWAY_URL, key: env.GATEWAY_KEY, webhookSecret: env.GATEWAY_WEBHOOK_SECRET },
  }));

export type Settings = z.output<typeof environment>;

/** Throws one error that names every setting that is missing or wrong, and never its value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]));
  const { data, error } = environment.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'is missing' : undefined),
  });
  if (data) return data;
  throw new Error(
    ['Check these settings:', ...error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`)].join('\n'),
  );
}
