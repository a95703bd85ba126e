import type { EntityKind } from '@portal/domain';
import { kindOf } from '../company';

export interface Kind {
  kind: EntityKind;
  isPublic: boolean;
}

const WRITTEN: [RegExp, EntityKind][] = [
  [
    /^(uk )?(limited|ltd|limited company|ltd company|ltd co|limited co|company|private company|corporation|(company )?limited by guarantee)$/,
    'limited_company',
  ],
  [/^(general |ordinary |business )?partnership$/, 'partnership'],
  [/^(sole ?trade|sole proprietor|self employed)/, 'sole_trader'],
  [/^(self assessment|individual|person|personal|personal tax|sa|director|landlord)$/, 'personal'],
  [/^(other|trust|charity|estate|club|society|association|not for profit|non ?profit)/, 'other'],
];

/** Null for a word that is not known. */
export function readKind(text: string): Kind | null {
  const words = text.toLowerCase().replaceAll('.', '').replace(/[-_]/g, ' ');
  const kind = WRITTEN.find(([pattern]) => pattern.test(words))?.[1];
  if (kind) return { kind, isPublic: false };
  const registered = kindOf(words);
  return registered.kind === 'other' ? null : registered;
}

/** The law fixes how a registered name ends, and the register how each kind's number begins. */
export function kindShownBy(name: string, companyNumber: string | null): Kind | null {
  const number = companyNumber ?? '';
  if (/\bllp\.?$/i.test(name) || /^(OC|SO|NC)/.test(number)) return { kind: 'llp', isPublic: false };
  if (/^(LP|SL|NL)/.test(number)) return { kind: 'partnership', isPublic: false };
  const isPublic = /\b(p\.?l\.?c|public limited company)\.?$/i.test(name);
  const isCompany = isPublic || /\b(ltd|limited|cyf|c\.?i\.?c)\.?$/i.test(name) || /^(\d|SC|NI)/.test(number);
  return isCompany ? { kind: 'limited_company', isPublic } : null;
}
