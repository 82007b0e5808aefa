import {DEFAULT_RATE_LIMIT_PER_MINUTE} from '@dueback/domain/limits';
import {z} from 'zod';

const MIN_APP_SECRET_LENGTH = 32;
const DEFAULT_PORT = 3000;

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({protocol: /^mysql$/, error: 'must be a mysql:// URL', abort: true})
    .refine(url => new URL(url).pathname.length > 1, 'must name a database'),
  APP_SECRET: z
    .string('is required')
    .min(
      MIN_APP_SECRET_LENGTH,
      `must have at least ${MIN_APP_SECRET_LENGTH} characters`,
    ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z
    .string('is required')
    .includes('@', {error: 'must contain an e-mail address'}),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a number')
    .int()
    .min(0)
    .max(65_535)
    .default(DEFAULT_PORT),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a number')
    .int()
    .min(1)
    .default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  SETUP_CODE: z.string().trim().optional(),
  OUTBOUND_ALLOWED_IPS: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be comma-separated IP addresses or ranges',
        ),
      ),
    )
    .default([]),
});

export interface ServerConfig {
  databaseUrl: string;
  appSecret: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  setupCode: string | undefined;
  outboundAllowedIps: string[];
}

/** Throws an error with one line for each missing or invalid variable. An empty value counts as missing. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${String(issue.path[0])} ${issue.message}`,
    );
    throw new Error(lines.join('\n'));
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    appSecret: variables.APP_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    setupCode: variables.SETUP_CODE,
    outboundAllowedIps: variables.OUTBOUND_ALLOWED_IPS,
  };
}
