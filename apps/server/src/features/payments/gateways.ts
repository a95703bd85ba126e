import type { Dependencies } from '../../core/dependencies';
import type { Database } from '../../db/schema';
import type { PaymentProvider } from '../../ports/payments';

export const LOCAL_GATEWAY_ID = 'local';

/** `portal serve` gives neither. */
export interface PaymentOptions {
  /** Marks the data as made up. It takes every payment, unless Stripe is connected with test keys. */
  local?: PaymentProvider;
  /** In place of the setting. */
  stripeUrl?: string;
}

export interface PaymentDependencies extends PaymentOptions {
  deps: Dependencies;
}

/** Where the firm's new checkouts go, if anywhere. */
export async function currentGateway(
  { local }: PaymentOptions,
  db: Database,
  firmId: string,
): Promise<{ id: string; isLive: 0 | 1 } | undefined> {
  const account = await db
    .selectFrom('stripeAccounts')
    .select(['id', 'isLive'])
    .where('firmId', '=', firmId)
    .where('isCurrent', '=', 1)
    .executeTakeFirst();
  return account ?? (local && { id: LOCAL_GATEWAY_ID, isLive: 0 });
}

/** Every gateway that can still be asked or heard from, which includes one that is being disconnected. */
export async function gatewayIds({ deps, local }: PaymentDependencies): Promise<string[]> {
  const accounts = deps.db.selectFrom('stripeAccounts').select('id').where('sealedKeys', 'is not', null);
  const ids = (await accounts.execute()).map(({ id }) => id);
  return local ? [LOCAL_GATEWAY_ID, ...ids] : ids;
}

/** Undefined once its keys have been removed, which can happen at any moment. */
export async function findProvider(
  payments: PaymentDependencies,
  gatewayId: string,
): Promise<PaymentProvider | undefined> {
  const { deps, local, stripeUrl = deps.settings.stripeUrl } = payments;
  if (local && gatewayId === LOCAL_GATEWAY_ID) return local;
  const account = await deps.db
    .selectFrom('stripeAccounts')
    .select('sealedKeys')
    .where('id', '=', gatewayId)
    .executeTakeFirst();
  if (!account?.sealedKeys) return undefined;
  const { stripeProvider } = await import('../../ports/stripe');
  return stripeProvider(JSON.parse(deps.keys.unseal(gatewayId, account.sealedKeys)), deps.clock, stripeUrl);
}

export async function providerOf(payments: PaymentDependencies, gatewayId: string): Promise<PaymentProvider> {
  const provider = await findProvider(payments, gatewayId);
  if (!provider) throw new Error('Its keys have been removed.');
  return provider;
}
