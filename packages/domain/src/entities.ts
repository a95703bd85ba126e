export const BUSINESS_KINDS = ['limited_company', 'llp', 'partnership', 'sole_trader', 'other'] as const;
export const ENTITY_KINDS = [...BUSINESS_KINDS, 'personal'] as const;
export type EntityKind = (typeof ENTITY_KINDS)[number];

export const ENTITY_KIND_NAMES: Record<EntityKind, string> = {
  limited_company: 'Limited company',
  llp: 'Limited liability partnership',
  partnership: 'Partnership',
  sole_trader: 'Sole trader',
  other: 'Other organisation',
  personal: 'Personal tax',
};

/** Whether Companies House's rules for accounts and confirmation statements apply. */
export function filesAtCompaniesHouse(kind: EntityKind): boolean {
  return kind === 'limited_company' || kind === 'llp';
}

/** Any status but plain "Active" needs a look, "Active - Proposal to Strike off" included. */
export function isFlaggedStatus(registerStatus: string | null): boolean {
  return registerStatus !== null && registerStatus.toLowerCase() !== 'active';
}
