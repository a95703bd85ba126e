import { createHash } from 'node:crypto';

/**
 * What one address gave: the ids in its reply, or the hash of its stored file.
 * @typedef {{ path: string, ids?: string[], sha256?: string }} Reading
 */

const KEPT_A_ROUTE = 3;
const ID = /"(?:id|\w+Id)":"([\da-f-]{36})"/g;
const STORED_FILE = /\/(content|thumbnail|signed-copy|file|logo)$/;
/** What these list is changed by the survey itself. */
const CHANGING = /^\/api\/(sessions|audit-log|inbox|openapi|status)/;

/**
 * Reads every GET route of a running portal, with every id that any reply gives, and keeps the fullest
 * few replies of each. It goes by the portal's own OpenAPI document, so it covers any release.
 * @param {string} url
 * @param {string} accessToken
 * @returns {Promise<Reading[]>}
 */
export async function surveyApi(url, accessToken) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const api = /** @type {{ paths: Record<string, { get?: object }> }} */ (
    await (await fetch(`${url}/api/openapi.json`)).json()
  );
  const routes = Object.keys(api.paths).filter((route) => api.paths[route]?.get);
  /** @type {Map<string, Reading[]>} */
  const readings = new Map(routes.map((route) => [route, []]));
  /** Each id, with the ids in the replies whose address has it. */
  const ids = /** @type {Map<string, Set<string>>} */ (new Map());
  const tried = new Set();

  /**
   * @param {string} route
   * @param {string[]} values
   */
  async function read(route, ...values) {
    const kept = readings.get(route) ?? [];
    const path = values.reduce((rest, value) => rest.replace(/\{\w+\}/, value), route);
    if (tried.has(path) || (kept.length >= KEPT_A_ROUTE && !kept[0]?.ids)) return;
    tried.add(path);
    const reply = await fetch(url + path, { headers });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.status >= 500) throw new Error(`${path} gave ${reply.status}.`);
    if (!reply.ok) return;
    if (STORED_FILE.test(route))
      kept.push({ path, sha256: createHash('sha256').update(bytes).digest('hex') });
    else if (CHANGING.test(route) || !reply.headers.get('content-type')?.includes('json'))
      kept.push({ path });
    else {
      const found = [...new Set([...bytes.toString().matchAll(ID)].map(([, id = '']) => id))];
      kept.push({ path, ids: found });
      for (const id of found) {
        if (!ids.has(id)) ids.set(id, new Set());
        ids.get(values[0] ?? '')?.add(id);
      }
    }
  }

  for (let before = -1; before < tried.size; ) {
    before = tried.size;
    for (const route of routes) {
      const blanks = route.split('{').length - 1;
      if (blanks === 0) await read(route);
      for (const [id, inner] of ids) {
        if (blanks === 1) await read(route, id);
        if (blanks === 2) for (const innerId of inner) await read(route, id, innerId);
      }
    }
  }
  return [...readings.values()].flatMap((all) =>
    all.sort((one, other) => (other.ids?.length ?? 0) - (one.ids?.length ?? 0)).slice(0, KEPT_A_ROUTE),
  );
}
