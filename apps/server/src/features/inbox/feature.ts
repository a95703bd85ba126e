import type { inboxRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';
import { dismissItems } from './dismiss';
import { countInbox, listInbox } from './list-inbox';

export function inboxFeature(deps: Dependencies): Feature<typeof inboxRoutes> {
  return {
    handlers: {
      listInbox: ({ caller, query }) => listInbox(deps, caller, query),
      countInbox: ({ caller }) => countInbox(deps.db, caller),
      dismissInboxItems: ({ tx, caller, body }) => dismissItems(tx, caller.firmId, body.ids),
    },
  };
}
