import Bowser from 'bowser';
import type { Exchange } from '../../http/handler';

/** What the phone app calls itself, or such as "Safari on iPhone". Null for any other program. */
export function deviceNameOf({ request, body }: Exchange & { body: { deviceName?: string } }): string | null {
  if (body.deviceName) return body.deviceName;
  const userAgent = request.headers['user-agent']?.slice(0, 300);
  if (!userAgent) return null;
  const { browser, os, platform } = Bowser.parse(userAgent);
  // Only names that Bowser knows are kept. It takes an unknown browser's from the header as it stands.
  const isKnown = Object.values(Bowser.BROWSER_MAP).some((name) => name === browser.name);
  const place = os.name === 'iOS' ? (platform.model ?? os.name) : os.name;
  return place ? `${isKnown ? browser.name : 'A browser'} on ${place}` : null;
}
