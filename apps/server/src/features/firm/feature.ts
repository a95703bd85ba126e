import type { firmRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { rawBody } from '../../http/raw-body';
import { changeFirmRow, readFirmDetails, saveFirmDetails } from './details';
import { prepareLogo, readLogo, saveLogo } from './logo';

export function firmFeature(deps: Dependencies): Feature<typeof firmRoutes> {
  return {
    handlers: {
      getFirmDetails: ({ caller }) => readFirmDetails(deps, caller.firmId),

      saveFirmDetails: ({ caller, body }) =>
        transact(deps, caller.userId, (tx) => saveFirmDetails(tx, caller.firmId, body)),

      async getFirmLogo({ caller }) {
        const { logoId } = await readFirmDetails(deps, caller.firmId);
        if (!logoId) throw notFound();
        return { mime: 'image/png', fileName: 'logo.png', bytes: await readLogo(deps, logoId) };
      },

      async uploadFirmLogo({ caller, request }) {
        const png = await prepareLogo(rawBody(request));
        return transact(deps, caller.userId, (tx) => saveLogo(tx, caller.firmId, png));
      },

      async removeFirmLogo({ caller }) {
        await transact(deps, caller.userId, (tx) =>
          changeFirmRow(tx, caller.firmId, 'firm.logo_removed', { logoId: null }),
        );
      },
    },
  };
}
