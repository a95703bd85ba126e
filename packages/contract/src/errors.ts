import { z } from 'zod';

/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_input: 400,
  link_expired: 400,
  wrong_code: 400,
  code_needed: 400,
  wrong_proof: 400,
  second_factor_needed: 400,
  not_signed_in: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_invited: 403,
  two_factor_required: 403,
  not_found: 404,
  conflict: 409,
  stale: 409,
  file_changed: 409,
  slot_taken: 409,
  too_large: 413,
  unsupported_file: 415,
  update_required: 426,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  gateway_unavailable: 503,
  mail_unavailable: 503,
  register_unavailable: 503,
  disk_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each field at fault'),
});
export type ErrorReply = z.infer<typeof errorReply>;
