import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(url.hostname);
}

function isSecureSmtpUrl(address: string): boolean {
  const url = new URL(address);
  const usesTls = url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true';
  return usesTls || isLoopbackUrl(url);
}

function isSecureHttpUrl(address: string): boolean {
  const url = new URL(address);
  return url.protocol === 'https:' || isLoopbackUrl(url);
}

const positiveIntegerSchema = z.coerce.number().int().positive();

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or IP address').default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtp:// or smtps:// URL',
      abort: true,
    })
    .refine(isSecureSmtpUrl, 'must use TLS (smtps:// or ?requireTLS=true) except on loopback'),
  MAIL_FROM: z.string().regex(/^.+@.+$/, 'must contain an e-mail address'),
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
    .refine(isSecureHttpUrl, 'must use TLS (https://) except on loopback')
    .optional(),
  SMS_DAILY_BUDGET: positiveIntegerSchema.default(2000),
  CODES_PER_IP_PER_HOUR: positiveIntegerSchema.default(600),
  DELIVERY_TIMEOUT_MS: positiveIntegerSchema.default(7000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be a comma-separated list of IP addresses or CIDR ranges',
        ),
      ),
    )
    .optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name}: ${environment[name] ? issue.message : 'is required'}`;
  });
  throw new Error(`Invalid settings. ${problems.join('; ')}`);
}

/** Throws a one-line error that names each invalid setting and contains none of their values. */
export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
