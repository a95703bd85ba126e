import { z } from 'zod';
import { CommandError } from './errors';

export interface S3Settings {
  bucket: string;
  /** Null for Amazon's own. */
  endpoint: string | null;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const ENDPOINT_HINT = 'must be an address with no bucket or path, such as https://s3.example.com';

export const s3Variables = {
  PORTAL_S3_BUCKET: z
    .string()
    .regex(/^[a-z\d][a-z\d.-]{1,61}[a-z\d]$/, 'must be a bucket’s name alone, such as portal-files'),
  PORTAL_S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: ENDPOINT_HINT, abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, ENDPOINT_HINT),
  PORTAL_S3_REGION: z.string().regex(/^[a-z\d-]+$/i, 'must look like eu-west-2'),
  PORTAL_S3_ACCESS_KEY_ID: z.string(),
  PORTAL_S3_SECRET_ACCESS_KEY: z.string(),
};

type Name = keyof typeof s3Variables;

export function s3From(set: Partial<Record<Name, string>>): S3Settings | null {
  const given = (Object.keys(s3Variables) as Name[]).find((name) => set[name]);
  if (!given) return null;

  function required(name: Name, alternative = ''): string {
    const value = set[name];
    if (!value) throw new CommandError(`${given} needs ${name}${alternative}.`);
    return value;
  }

  const endpoint = set.PORTAL_S3_ENDPOINT ?? null;
  return {
    bucket: required('PORTAL_S3_BUCKET'),
    accessKeyId: required('PORTAL_S3_ACCESS_KEY_ID'),
    secretAccessKey: required('PORTAL_S3_SECRET_ACCESS_KEY'),
    endpoint,
    region: endpoint
      ? (set.PORTAL_S3_REGION ?? 'us-east-1')
      : required('PORTAL_S3_REGION', ' for Amazon S3, or PORTAL_S3_ENDPOINT for another store'),
  };
}
