import type { InputOf, RouteName, SignedIn } from '@portal/contract';
import { routeFacts } from '@portal/contract';
import { deviceName } from '@/platform/device-name';
import { deviceStorage } from '@/platform/device-storage';
import { otherTabs } from '@/platform/other-tabs';
import { randomSecret } from '@/platform/random';
import { refreshToken } from '@/platform/refresh-token';
import type { Identity } from './session-slice';
import { type ApiError, type Reply, type Result, type SendOptions, send } from './transport';
import { oneAtATime } from './turns';

export interface Session {
  /** A request as the signed-in person, refreshing their access token when it has run out. */
  call<Name extends RouteName>(
    name: Name,
    input: InputOf<Name>,
    options?: SendOptions,
  ): Promise<Result<Reply<Name>>>;
  /** Picks up what an earlier run left: a session that only the cookie knows of, or an unsent sign-out. */
  resume(): Promise<void>;
  begin(signedIn: SignedIn): Promise<void>;
  end(): Promise<void>;
  /** Drops whatever token is left on the device, without telling any server. */
  forget(): Promise<void>;
}

interface Owner {
  current(): Identity | null;
  change(identity: Identity | null): void;
}

const SIGNED_OUT: ApiError = { code: 'not_signed_in', message: 'Please sign in again.' };
const KEYCHAIN_LOCKED: ApiError = { code: 'unreachable', message: 'Unlock your phone and try again.' };

/** Trades the stored refresh token for the next. Null means that the server knows no such session. */
async function rotate(): Promise<Result<SignedIn | null>> {
  // Saved first and kept until the new token is safe, so a lost reply can be asked for again days later.
  const requestId = deviceStorage.get('refresh-request') ?? randomSecret();
  deviceStorage.set('refresh-request', requestId);
  try {
    const body = { refreshToken: await refreshToken.read(), requestId, deviceName };
    const { data = null, error } = await send('refreshSession', { body });
    if (error && error.code !== 'not_signed_in') return { error };
    await refreshToken.save(data?.refreshToken);
    deviceStorage.set('refresh-request', null);
    return { data };
  } catch {
    return { error: KEYCHAIN_LOCKED };
  }
}

export function createSession(owner: Owner): Session {
  let accessToken: string | undefined;
  let refreshing: Promise<Result<string>> | undefined;

  // Signing in, refreshing and signing out all replace the token, which a browser's tabs share.
  const inTurn = oneAtATime('session');

  function adopt(signedIn: SignedIn | null): void {
    accessToken = signedIn?.accessToken;
    owner.change(signedIn && { userId: signedIn.user.id, role: signedIn.user.role });
  }

  async function startAfresh(signedIn: SignedIn | null): Promise<void> {
    await refreshToken.save(signedIn?.refreshToken);
    deviceStorage.set('sign-out-owed', null);
    deviceStorage.set('refresh-request', null);
    adopt(signedIn);
  }

  function isSignOutOwed(): boolean {
    return deviceStorage.get('sign-out-owed') !== null;
  }

  /** The device forgets at once. The server is told now, or when it can next be reached. */
  async function sendSignOut(): Promise<void> {
    if (!isSignOutOwed()) return;
    const { data, error } = await rotate();
    if (error) return;
    if (data && (await send('signOut', {}, { accessToken: data.accessToken })).error) return;
    await startAfresh(null);
  }

  function refresh(): Promise<Result<string>> {
    refreshing ??= inTurn(async (): Promise<Result<string>> => {
      const { data, error } = isSignOutOwed() ? { data: null, error: undefined } : await rotate();
      if (error) return { error };
      adopt(isSignOutOwed() ? null : data);
      return accessToken ? { data: accessToken } : { error: SIGNED_OUT };
    }).finally(() => {
      refreshing = undefined;
    });
    return refreshing;
  }

  otherTabs.listen(() => isSignOutOwed() && adopt(null));

  return {
    async call(name, input, options) {
      if (routeFacts[name].isPublic) return send(name, input);
      const caller = owner.current();
      if (!caller) return { error: SIGNED_OUT };

      const tried = accessToken;
      if (tried) {
        const result = await send(name, input, { ...options, accessToken: tried });
        if (result.error?.code !== 'not_signed_in') return result;
      }
      const renewed = accessToken && accessToken !== tried ? { data: accessToken } : await refresh();
      if (renewed.error) return renewed;
      // Another tab may have signed someone else in. One person's request is never sent as another.
      if (owner.current()?.userId !== caller.userId) return { error: SIGNED_OUT };
      return send(name, input, { ...options, accessToken: renewed.data });
    },

    async resume() {
      if (isSignOutOwed()) await inTurn(sendSignOut);
      else if (!accessToken && (owner.current() || refreshToken.provesSessionAlone)) await refresh();
    },

    begin: (signedIn) => inTurn(() => startAfresh(signedIn)),

    forget: () => inTurn(() => startAfresh(null)),

    async end() {
      deviceStorage.set('sign-out-owed', 'yes');
      adopt(null);
      otherTabs.tell();
      await inTurn(sendSignOut);
    },
  };
}
