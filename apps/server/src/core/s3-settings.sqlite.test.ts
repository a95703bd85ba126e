import { expect, test } from 'vitest';
import { readSettings } from './settings';

const S3 = {
  PORTAL_S3_BUCKET: 'portal-files',
  PORTAL_S3_REGION: 'eu-west-2',
  PORTAL_S3_ACCESS_KEY_ID: 'made-up',
  PORTAL_S3_SECRET_ACCESS_KEY: 'also-made-up',
};

test.each([
  [{ PORTAL_S3_BUCKET: '' }, 'needs PORTAL_S3_BUCKET'],
  [{ PORTAL_S3_BUCKET: 's3://portal-files' }, 'PORTAL_S3_BUCKET must be a bucket’s name alone'],
  [{ PORTAL_S3_ACCESS_KEY_ID: '', AWS_ACCESS_KEY_ID: 'ignored' }, 'needs PORTAL_S3_ACCESS_KEY_ID'],
  [{ PORTAL_S3_SECRET_ACCESS_KEY: ' ' }, 'needs PORTAL_S3_SECRET_ACCESS_KEY'],
  [{ PORTAL_S3_REGION: '' }, 'needs PORTAL_S3_REGION for Amazon S3, or PORTAL_S3_ENDPOINT'],
  [{ PORTAL_S3_ENDPOINT: 's3.example.test' }, 'PORTAL_S3_ENDPOINT must be an address'],
  [{ PORTAL_S3_ENDPOINT: 'https://s3.example.test/portal-files' }, 'with no bucket or path'],
])('the settings %o are refused at start', (changes, message) => {
  expect(() => readSettings({ data: 'data' }, { ...S3, ...changes })).toThrow(message);
});

test('a demo never uses the practice’s bucket', () => {
  expect(readSettings({ data: 'data' }, S3).s3).toMatchObject({ bucket: 'portal-files', endpoint: null });
  expect(readSettings({ data: 'data', isDemo: true }, S3).s3).toBeNull();
});
