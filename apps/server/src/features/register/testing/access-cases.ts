import type { registerRoutes } from '@portal/contract';
import { transact } from '../../../core/transaction';
import { companiesHouse } from '../../../ports/companies-house';
import { companyProfile, REGISTER_KEY } from '../../../ports/testing/companies-house-stand-in';
import { ANY_STAFF, type CasesFor, nothing, OWN_STAFF, type World } from '../../../testing/access-world';
import { recordAnswer, saveRegisterKey } from '..';

const ADMINS = ['admin', 'otherAdmin'] as const;
let lastNumber = 90_000_000;

function newCompany({ portal }: World): string {
  const companyNumber = String(++lastNumber);
  portal.register.companies.set(companyNumber, companyProfile(companyNumber));
  return companyNumber;
}

async function newNews(world: World, firmId = world.entity.firmId) {
  const { portal } = world;
  const companyNumber = newCompany(world);
  const { id: entityId } = await portal.addEntity({ companyNumber, firmId });
  const answer = await companiesHouse(portal.register.url)(REGISTER_KEY, companyNumber);
  await transact(portal.deps, null, (tx) => recordAnswer(tx, { entityId, companyNumber }, answer));
  const checks = portal.deps.db
    .selectFrom('registerChecks')
    .select('newsId')
    .where('entityId', '=', entityId);
  return { params: { newsId: String((await checks.executeTakeFirstOrThrow()).newsId) } };
}

export const registerCases: CasesFor<typeof registerRoutes> = {
  getRegisterLink: { rightful: ANY_STAFF, input: nothing },
  saveRegisterKey: { rightful: ADMINS, input: () => ({ body: { apiKey: REGISTER_KEY } }) },
  removeRegisterKey: { rightful: ADMINS, input: nothing },
  lookUpCompany: {
    rightful: ANY_STAFF,
    async input(world) {
      await transact(world.portal.deps, null, async (tx) => {
        const firms = await tx.db.selectFrom('firms').select('id').execute();
        for (const { id } of firms) await saveRegisterKey(tx, id, REGISTER_KEY);
      });
      return { body: { companyNumber: newCompany(world) } };
    },
  },
  listRegisterNews: {
    rightful: ANY_STAFF,
    async input(world) {
      const firms = await world.portal.deps.db.selectFrom('firms').select('id').execute();
      for (const { id } of firms) await newNews(world, id);
      return { query: {} };
    },
  },
  confirmRegisterNews: { rightful: OWN_STAFF, input: (world) => newNews(world) },
  ignoreRegisterNews: { rightful: OWN_STAFF, input: (world) => newNews(world) },
};
