import { type CalendarDate, isCalendarDate, type Tidied } from '@portal/domain';
import { z } from 'zod';

export const PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Choose one from the list.');

export const entityParams = z.object({ entityId: id });

export const timestamp = z.string().meta({ format: 'date-time' });

/** The version of the record that the editor saw. An edit of an older one is refused as `stale`. */
export const version = z
  .number('Send the version of the record that you are changing.')
  .int()
  .min(0)
  .max(2e9);

export const secret = z.string('This link is incomplete.').min(1, 'This link is incomplete.').max(200);

/** A date in a reply. */
export const storedDate = z.string().meta({ format: 'date' }) as unknown as z.ZodType<CalendarDate, string>;

/** A date that a person gave. The range catches a slip in the year. */
export const calendarDate = z
  .string('Choose a date.')
  .refine(isCalendarDate, { error: 'Choose a real date.', abort: true })
  .refine((date) => date >= '1800' && date < '2100', 'Check the year of this date.')
  .meta({ format: 'date' }) as unknown as z.ZodType<CalendarDate, string>;

/** Text that may run over several lines. */
export function paragraph(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => `Use ${maxLength.toLocaleString('en-GB')} characters or fewer.` })
    .refine((text) => !/[^\P{Cc}\t\r\n]/u.test(text), 'Remove the hidden control characters.');
}

/** One required line of text. `missing` says what to enter. */
export function line(missing: string, maxLength = 160): z.ZodString {
  return z
    .string(missing)
    .trim()
    .min(1, missing)
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .refine((text) => !/\p{Cc}/u.test(text), 'Use one line of plain text.');
}

const EMAIL_HINT = 'Enter an e-mail address, such as name@example.com.';

export const email = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .regex(z.regexes.html5Email, { error: EMAIL_HINT, abort: true })
  .regex(/@.+\.[a-z]{2,}$/, EMAIL_HINT);

export const MIN_PASSWORD_LENGTH = 10;

export const newPassword = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(200, 'Use 200 characters or fewer.');

/** An optional reference, put into its stored form. Blank means none. */
export function reference(tidy: (text: string) => Tidied): z.ZodType<string | null, string | null> {
  return z
    .string()
    .max(40, 'This is too long to be right.')
    .nullable()
    .transform((text, context) => {
      if (!text?.trim()) return null;
      const { value, problem } = tidy(text);
      if (value !== undefined) return value;
      context.addIssue({ code: 'custom', message: problem });
      return z.NEVER;
    });
}

export const searchText = paragraph(160).optional();

export const pageQuery = {
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
