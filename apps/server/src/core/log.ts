import { type Clock, MINUTE_MS } from './clock';
import { isDiskFull } from './disk-full';

export interface Output {
  write(text: string): unknown;
}

interface Refusal {
  code: string;
  userId?: string;
  network: string;
  /** How many of its kind went unlogged since the last line. */
  leftOutCount?: number;
}

/** Name records by id. Never give it a request's URL, headers or body, which hold tickets and tokens. */
export interface Log {
  warn(message: string): void;
  error(doing: string, error: unknown): void;
  refusal(message: string, details: Refusal): void;
}

/** What other programs repeat back in their errors: a password in an address, a mail's recipient, a key. */
const PRIVATE: readonly [RegExp, string][] = [
  [/\/\/[^\s/@]{1,300}@/g, '//[credentials] '],
  [/[^\s<>"/@]{1,64}@[\p{L}\d.-]{1,253}/gu, '[address]'],
  [/\b(?:[sr]k_(?:live|test)|whsec)_\S+/g, '[key]'],
  [/Expo(?:nent)?PushToken\[[^\]]*\]/g, '[push token]'],
  // A spam filter names the link that it objects to.
  [/(https?:\/\/[^\s?#]{1,300})[?#]\S+/g, '$1'],
  // The JSON parser quotes what it could not read, and a warning has only the error's text.
  [/Unexpected token .{0,200} is not valid JSON/gs, 'text that is not valid JSON'],
];

function withoutPrivate(text: string): string {
  return PRIVATE.reduce((rest, [pattern, standIn]) => rest.replace(pattern, standIn), text);
}

function describe(error: unknown): { problem: string; stack?: string[] } {
  if (!(error instanceof Error)) return { problem: String(error) };
  // A parser quotes the text that it could not read.
  const problem = error instanceof SyntaxError ? error.name : `${error.name}: ${error.message}`;
  // The stack begins with the message, whose own lines may look like frames.
  const frames = error.stack?.replace(error.message, '');
  return { problem, stack: frames?.match(/(?<=^ {4}at ).*/gm) ?? undefined };
}

/** Writes one line of JSON for each event. */
export function createLog(output: Output, clock: Clock): Log {
  let diskFullSaidAtMs = Number.NEGATIVE_INFINITY;
  function write(level: keyof Log, message: string, details?: object): void {
    output.write(
      `${JSON.stringify({ time: clock.now(), level, message: withoutPrivate(message), ...details })}\n`,
    );
  }
  return {
    warn: (message) => write('warn', message),
    error(doing, error) {
      const { problem, stack } = describe(error);
      if (!isDiskFull(error)) return write('error', `${doing} failed: ${problem}`, { stack });
      // Every task and write would say so, each second, perhaps onto that very disk.
      if (clock.now().getTime() - diskFullSaidAtMs < MINUTE_MS) return;
      diskFullSaidAtMs = clock.now().getTime();
      write('error', `The disk is full. ${doing} failed: ${problem}`);
    },
    refusal: (message, details) => write('refusal', message, details),
  };
}
