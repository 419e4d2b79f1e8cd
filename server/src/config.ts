import path from 'node:path';

import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { DEFAULT_RATE_LIMITS, type RateLimits } from './infrastructure/rateLimiter';

/** A fault that the operator can mend. It is printed as one line, without a stack trace. */
export class ConfigurationError extends Error {}

export type StorageConfig =
  | { directory: string }
  | {
      bucket: string;
      region: string;
      endpoint?: string;
      credentials?: { accessKeyId: string; secretAccessKey: string };
    };

export interface ServerConfig {
  host: string;
  port: number;
  publicUrl: string;
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  secretKey: string;
  storage: StorageConfig;
  modelDirectory?: string;
  logLevel: string;
  metrics?: { host: string; port: number };
  trustedProxies: string[];
  webOrigins: string[];
  iosAppIds: string[];
  androidPackageName?: string;
  androidFingerprints: string[];
  rateLimits: RateLimits;
}

type Environment = Record<string, string | undefined>;

function createListSchema(entrySchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) =>
      list
        .split(',')
        .map((entry) => entry.trim())
        .filter(Boolean),
    )
    .pipe(z.array(entrySchema))
    .default([]);
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `a URL such as ${example}` });
}

const portSchema = z.coerce.number('a port number').int('a port number').min(0).max(65_535);

// Each error message completes the sentence "Set NAME to …".
const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/fairsies'),
  DATABASE_POOL_SIZE: z.coerce
    .number('an integer of at least 4')
    .int('an integer of at least 4')
    .min(4)
    .default(12),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string('the sender of sign-in codes, such as hello@example.com').includes('@'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://api.example.com'),
  SECRET_KEY: z.string('at least 32 random characters').min(32),
  MEDIA_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: createUrlSchema(/^https?$/, 'https://s3.example.com').optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  MODEL_DIRECTORY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: createListSchema(
    z
      .string()
      .refine(
        (entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry),
        'IP addresses or CIDR ranges',
      ),
  ),
  WEB_ORIGINS: createListSchema(createUrlSchema(/^https?$/, 'https://app.example.com')),
  IOS_APP_IDS: createListSchema(
    z.string().regex(/^\w{10}\.[\w.-]+$/, 'ids such as TEAMID1234.com.example.app'),
  ),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'SHA-256 fingerprints such as 14:6D:E9:…'),
  ),
});

function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const setVariables = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  throw new ConfigurationError(
    result.error.issues
      .map((issue) => `Set ${String(issue.path[0])} to ${issue.message}.`)
      .join(' '),
  );
}

function getStorageConfig(variables: z.infer<typeof environmentSchema>): StorageConfig {
  const {
    MEDIA_DIRECTORY: directory,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = variables;
  if (directory && !bucket) return { directory: path.resolve(directory) };
  if (directory || !bucket)
    throw new ConfigurationError('Set either MEDIA_DIRECTORY or S3_BUCKET, to store photos in.');
  if (!accessKeyId !== !secretAccessKey)
    throw new ConfigurationError('Set both S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, or neither.');
  const credentials = accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined;
  return { bucket, region: variables.S3_REGION, endpoint: variables.S3_ENDPOINT, credentials };
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    secretKey: variables.SECRET_KEY,
    storage: getStorageConfig(variables),
    modelDirectory: variables.MODEL_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
    metrics:
      variables.METRICS_PORT === undefined
        ? undefined
        : { host: variables.METRICS_HOST, port: variables.METRICS_PORT },
    trustedProxies: variables.TRUSTED_PROXIES,
    webOrigins: variables.WEB_ORIGINS.map((url) => new URL(url).origin),
    iosAppIds: variables.IOS_APP_IDS,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
