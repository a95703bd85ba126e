import { DAY_MS } from '../../apps/server/src/core/clock';
import type { Engine } from '../../apps/server/src/db/schema';
import { startTestPortal, type TestPortalOptions } from '../../apps/server/src/testing';
import { type Actor, buildWorld } from '../../apps/server/src/testing/access-world';
import { databaseEnv } from '../../apps/server/src/testing/vitest';

/** A portal with the access tests' two firms in it. */
export async function openStage(engine: Engine, options: TestPortalOptions = {}) {
  const portal = await startTestPortal({ ...options, env: engine === 'postgres' ? await databaseEnv() : {} });
  const world = options.empty ? undefined : await buildWorld(portal);

  /** The errors logged since the last call, by a request or by the work that it left behind. */
  async function errors(): Promise<string[]> {
    await portal.catchUp();
    return portal.logged
      .splice(0)
      .map((line) => JSON.parse(line))
      .filter(({ level }) => level === 'error')
      .map(
        ({ message, stack }) => `${message} at ${stack?.find((line) => !/node_modules|node:/.test(line))}`,
      );
  }

  return {
    portal,
    world,
    errors,
    async headersOf(actor: Actor): Promise<Record<string, string>> {
      const email = world?.actors[actor].email;
      return email ? portal.as(email).headers() : {};
    },
    /** Runs a night's tasks and `portal verify` over whatever was stored, and resolves to their faults. */
    async close(): Promise<string[]> {
      portal.clock.advance(DAY_MS);
      const faults = await errors();
      const { exitCode, stdout, stderr } = await portal.runCli(['verify']);
      await portal.close();
      return exitCode === 0 ? faults : [...faults, `portal verify: ${stdout}${stderr}`];
    },
  };
}
