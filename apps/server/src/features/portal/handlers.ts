import type { Portal, portalRoutes } from '@portal/contract';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { findFirm } from '../../core/firm';
import type { LiveHub } from '../../core/live';
import { type Handlers, Serialised } from '../../http/handler';
import { openApiDocument } from '../../http/openapi';
import { type Proofs, requireLink, type SessionReplies } from '../sign-in';
import { finishSetUp } from './set-up';

export function portalHandlers(
  deps: Dependencies,
  {
    replies,
    proofs,
    live,
    demo,
  }: { replies: SessionReplies; proofs: Proofs; live: LiveHub; demo: Portal['demo'] },
): Handlers<typeof portalRoutes> {
  let openApi: Serialised<Record<string, unknown>> | undefined;

  return {
    async getHealth() {
      await deps.db.selectFrom('installation').select('id').execute();
      return { status: 'ok' };
    },

    async getOpenApi() {
      openApi ??= new Serialised(openApiDocument(deps.url));
      return openApi;
    },

    async getPortal() {
      const firm = await findFirm(deps.db);
      return {
        firmName: firm?.name || null,
        accent: firm?.accent ?? null,
        canSendMail: deps.mailer !== null,
        demo,
      };
    },

    async setAccent({ caller: { firmId }, body: { accent }, tx }) {
      await tx.db.updateTable('firms').set({ accent }).where('id', '=', firmId).execute();
      await audit(tx, { action: 'firm.colour_changed', firmId, subjectId: firmId });
      tx.notices.push({ event: { topic: 'portal' }, everyoneOf: firmId });
    },

    async startSetUp({ body }) {
      await requireLink(deps, 'setUp', body.token);
      return { masterKey: deps.keys.masterKeyText };
    },

    async finishSetUp(exchange) {
      return replies.signedIn(exchange, await finishSetUp(deps, exchange.body, proofs.arrival(exchange)));
    },

    async createLiveTicket({ caller }) {
      return { ticket: await live.issueTicket(caller) };
    },
  };
}
