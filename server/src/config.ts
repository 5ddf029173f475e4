import { z } from 'zod';

const originSchema = z
  .string()
  .refine(
    (origin) => URL.parse(origin)?.origin === origin,
    'Expected an origin without a path, such as https://example.com',
  );

const configSchema = z.object({
  DATABASE_URL: z
    .string('Required, for example postgres://user:password@host:5432/backspot')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: z.string().min(1).optional(),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  CORS_ORIGINS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(originSchema)),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
