import { z } from 'zod';
import { countryCode } from '../contract/api/fields';
import { appStoreSettings } from './gateways/appStore';
import { googlePlaySettings } from './gateways/googlePlay';
import { mtnMomoSettings } from './gateways/mtnMomo';
import { s3StoreSettings } from './gateways/s3Store';

const required = z.string('is missing');
const count = z.coerce.number().int().min(0);
const list = z
  .string()
  .default('')
  .transform(value => value.split(/[\s,;]+/).filter(Boolean));

const schema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SECRET: required.min(32, 'must have 32 characters or more'),
  OPERATOR_NAME: required,
  OPERATOR_ADDRESS: required,
  OPERATOR_EMAIL: required.pipe(z.email()),
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65535).default(3000),
  TRUSTED_PROXIES: count.default(0),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: count.max(65535).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  KANNEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_EXTRA_COUNTRIES: list.pipe(z.array(countryCode)),
  SMS_DAILY_BUDGET: count.default(5000),

  MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  MODEL_KEY: z.string().optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_CONCURRENCY: count.min(1).default(8),
  MODEL_CONTEXT_TOKENS: count.min(4096).default(4096),
  MODEL_STALL_SECONDS: z.coerce.number().positive().default(60),

  FILES_DIRECTORY: z.string().optional(),
  ...s3StoreSettings,
  ...googlePlaySettings,
  ...appStoreSettings,
  ...mtnMomoSettings,

  REFERRAL_REWARD_XOF: count.default(250),
  REFERRAL_REWARD_XAF: count.default(250),
  REFERRAL_REWARD_GNF: count.default(3500),
  REFERRAL_REWARD_CDF: count.default(1000),
  STORE_REVIEWERS: list.pipe(z.array(z.email().toLowerCase().or(z.e164()))),
});

export type Settings = z.output<typeof schema>;

/** Throws one error that names every missing or malformed setting, and none of their values. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
