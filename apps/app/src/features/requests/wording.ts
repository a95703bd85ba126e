import type { RequestAnswer } from '@portal/contract';
import { isStaff, REQUEST_ANSWER_NAMES, type Role } from '@portal/domain';

export function answerInWords({ type, text }: RequestAnswer): string {
  if (type === 'text') return text;
  return text ? `${REQUEST_ANSWER_NAMES[type]}. ${text}` : REQUEST_ANSWER_NAMES[type];
}

export function requestHref(role: Role, requestId: string): string {
  return `${isStaff(role) ? '/staff' : ''}/requests/${requestId}`;
}

export const WHY_UNREACHABLE =
  'The clients need an invitation from People or have turned these messages off, or the portal has no mail server.';
