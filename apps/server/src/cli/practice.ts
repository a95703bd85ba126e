import { Command } from 'commander';
import type { Dependencies } from '../core/dependencies';
import { asCommandError } from '../core/errors';
import { readSettings } from '../core/settings';
import type { CliContext } from './context';

export interface DataOptions {
  data: string;
}

/** A command that works on a portal's data. */
export function dataCommand(name: string, description: string): Command {
  return new Command(name).description(description).option('--data <dir>', 'the data folder', './data');
}

/** Opens the data for as long as `work` takes. A fault of the system is reported after `failure`. */
export async function withPractice<Result>(
  options: DataOptions,
  { clock, env, stderr }: CliContext,
  failure: string,
  work: (deps: Dependencies) => Promise<Result>,
): Promise<Result> {
  const { openDependencies } = await import('../core/dependencies');
  const deps = await openDependencies(readSettings(options, env), { kind: 'existing', clock, stderr });
  try {
    return await work(deps);
  } catch (error) {
    throw asCommandError(error, failure);
  } finally {
    await deps.db.destroy();
  }
}
