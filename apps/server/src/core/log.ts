import type { Clock } from './clock';

export interface Output {
  write(text: string): unknown;
}

/** Never give it a request's URL, headers or body, which hold tickets and tokens. */
export interface Log {
  warn(message: string): void;
  error(doing: string, error: unknown): void;
}

export function createLog(output: Output, clock: Clock): Log {
  const write = (text: string): void => void output.write(`${clock.now().toISOString()} ${text}\n`);
  return {
    warn: write,
    error: (doing, error) => write(`${doing} failed: ${error instanceof Error ? error.stack : error}`),
  };
}
