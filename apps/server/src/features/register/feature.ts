import type { registerRoutes } from '@portal/contract';
import { tidyCompanyNumber } from '@portal/domain';
import { SECOND_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { companiesHouse } from '../../ports/companies-house';
import type { CompanyRegister } from '../../ports/company-register';
import { DailyCheck } from './daily-check';
import { describeLink, findKey, registerUnavailable, removeKey, saveKey } from './key';
import { confirmNews, ignoreNews, listNews } from './news';

/** Any number will do, since the key is checked before the company is looked for. */
const TRIAL_NUMBER = '00000006';

export function registerFeature(
  deps: Dependencies,
  register: CompanyRegister = companiesHouse(deps.settings.companiesHouseUrl),
): Feature<typeof registerRoutes> {
  const check = new DailyCheck(deps, register);
  return {
    sweeps: [
      {
        name: 'Checking Companies House',
        everyMs: 20 * SECOND_MS,
        run: () => check.run(),
        stop: () => check.stop(),
      },
    ],
    handlers: {
      getRegisterLink: ({ caller }) => describeLink(deps, caller.firmId),

      async saveRegisterKey({ caller, body: { apiKey } }) {
        const { problem } = await register(apiKey, TRIAL_NUMBER);
        if (problem === 'key_refused') {
          throw fieldError(
            'apiKey',
            'Companies House refused this key. It must be a REST key of a live application.',
          );
        }
        if (problem) throw registerUnavailable(problem);
        await transact(deps, caller.userId, (tx) => saveKey(tx, caller.firmId, apiKey));
      },

      removeRegisterKey: ({ caller }) => transact(deps, caller.userId, (tx) => removeKey(tx, caller.firmId)),

      async lookUpCompany({ caller: { firmId }, body }) {
        const number = tidyCompanyNumber(body.companyNumber);
        if (number.value === undefined) throw fieldError('companyNumber', number.problem);
        const key = await findKey(deps, firmId);
        if (!key)
          throw new ApiError('conflict', 'An admin must first add a Companies House API key, under Firm.');
        const { entry, problem } = await register(deps.keys.unseal(firmId, key.sealedKey), number.value);
        if (problem) throw registerUnavailable(problem);
        if (!entry) throw fieldError('companyNumber', 'Companies House has no company with this number.');
        const { dueDates: _, ...company } = entry;
        return company;
      },

      listRegisterNews: ({ caller, query }) => listNews(deps.db, caller.firmId, query),

      confirmRegisterNews: ({ tx, caller, params }) => confirmNews(tx, caller, params.newsId),

      ignoreRegisterNews: ({ tx, caller, params }) => ignoreNews(tx, caller, params.newsId),
    },
  };
}
