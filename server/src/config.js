import {z} from 'zod';

const environmentSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL'),
    DATABASE_TIMEOUT_S: z.coerce.number().min(1).max(3600).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PUBLIC_URL: z
      .url()
      .regex(/^https?:\/\/[^/?#]+\/?$/, 'expected an http(s) origin without a path'),
    APP_LINK_PREFIX: z.string().default('ridgepace://'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    MAX_SOCKET_COUNT: z.coerce.number().int().min(20).default(20_000),
    ACCOUNT_STORAGE_MB: z.coerce.number().positive().default(1000),
    ACCESS_TOKEN_SECRET: z.string().min(32),
    ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'expected 64 hexadecimal digits'),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().min(3),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_EMAIL: z.email().optional(),
    BACKUP_RETENTION_DAYS: z.coerce.number().int().positive().optional(),
    MAPBOX_PUBLIC_TOKEN: z.string().startsWith('pk.').optional(),
    STRAVA_CLIENT_ID: z.string().optional(),
    STRAVA_CLIENT_SECRET: z.string().optional(),
    STRAVA_WEBHOOK_VERIFY_TOKEN: z
      .string()
      .regex(/^[\w-]{32,128}$/, 'expected 32 to 128 letters, digits, hyphens or underscores')
      .optional(),
    STRAVA_API_URL: z.url().default('https://www.strava.com/api/v3'),
    STRAVA_OAUTH_URL: z.url().default('https://www.strava.com/oauth'),
  })
  .refine(values => !values.STRAVA_CLIENT_ID === !values.STRAVA_CLIENT_SECRET, {
    path: ['STRAVA_CLIENT_SECRET'],
    message: 'set both STRAVA_CLIENT_ID and STRAVA_CLIENT_SECRET, or neither',
  });

/** Validates `environment`; an empty variable counts as unset. Throws with every invalid name. */
export function loadConfig(environment) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
    {error: issue => (issue.input === undefined ? 'required variable is not set' : undefined)},
  );
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  const values = result.data;
  return {
    databaseUrl: values.DATABASE_URL,
    databaseTimeoutMs: Math.round(values.DATABASE_TIMEOUT_S * 1000),
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
    appLinkPrefix: values.APP_LINK_PREFIX,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    logLevel: values.LOG_LEVEL,
    maxSocketCount: values.MAX_SOCKET_COUNT,
    accountStorageBytes: values.ACCOUNT_STORAGE_MB * 1e6,
    accessTokenSecret: values.ACCESS_TOKEN_SECRET,
    encryptionKey: Buffer.from(values.ENCRYPTION_KEY, 'hex'),
    mail: {smtpUrl: values.SMTP_URL, from: values.MAIL_FROM},
    operator: {
      name: values.OPERATOR_NAME ?? null,
      email: values.OPERATOR_EMAIL ?? null,
      backupRetentionDays: values.BACKUP_RETENTION_DAYS ?? null,
    },
    mapboxPublicToken: values.MAPBOX_PUBLIC_TOKEN ?? null,
    strava: values.STRAVA_CLIENT_ID
      ? {
          clientId: values.STRAVA_CLIENT_ID,
          clientSecret: values.STRAVA_CLIENT_SECRET,
          webhookVerifyToken: values.STRAVA_WEBHOOK_VERIFY_TOKEN ?? null,
          apiUrl: values.STRAVA_API_URL,
          oauthUrl: values.STRAVA_OAUTH_URL,
        }
      : null,
  };
}
