import type { Engine } from '../schema';

export function companyRegister(_engine: Engine): string[] {
  return [];
}
