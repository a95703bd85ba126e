import {
  MAX_LEAD_DAYS,
  MESSAGE_PROBLEMS,
  MESSAGE_STATES,
  NOTIFICATION_CHANNELS,
  NOTIFICATION_KINDS,
  REMINDER_HOURS,
} from '@portal/domain';
import { z } from 'zod';
import { id, page, pageQuery } from './fields';
import { ADMIN, EVERYONE, type Route, STAFF } from './route';

/** The Android channel that the app creates and the server names. */
export const PUSH_CHANNEL_ID = 'updates';
export const FAILED_MESSAGES_SHOWN = 100;

/** What a push carries: the path of a screen in this app. */
export const pushData = z.object({ path: z.string().regex(/^(\/[\w-]+)+$/) });

const kind = z.enum(NOTIFICATION_KINDS);
const channel = z.enum(NOTIFICATION_CHANNELS);

const notificationToggles = z.object({
  items: z.array(z.object({ kind, email: z.boolean(), push: z.boolean() })),
});

const { first, last } = REMINDER_HOURS;
const HOUR_HINT = `Choose a whole hour from ${first} to ${last}.`;
const DAYS_HINT = `Use whole numbers of days, from 0 to ${MAX_LEAD_DAYS}.`;

const reminderTiming = z.object({
  hour: z.int(HOUR_HINT).min(first, HOUR_HINT).max(last, HOUR_HINT).describe('In London'),
  leadDays: z
    .array(z.int(DAYS_HINT).min(0, DAYS_HINT).max(MAX_LEAD_DAYS, DAYS_HINT))
    .min(1, 'Keep at least one day.')
    .max(10, 'Choose 10 days or fewer.')
    .describe('Days before the due date. 0 is the day itself'),
});

const sentMessage = z.object({
  id,
  userId: id,
  userName: z.string(),
  channel,
  title: z.string(),
  state: z.enum(MESSAGE_STATES).describe('`sent` means that the mail server or the push service took it'),
  problem: z.enum(MESSAGE_PROBLEMS).nullable().describe('Why it failed, or is waiting to be tried again'),
  at: z.string().describe('When it was last tried'),
});
export type SentMessage = z.infer<typeof sentMessage>;

export const notificationRoutes = {
  getNotificationToggles: {
    method: 'GET',
    path: '/api/me/notifications',
    summary: 'What you are told of, and how',
    roles: EVERYONE,
    output: notificationToggles,
    shows: ['notifications'],
  },
  setNotificationToggle: {
    method: 'PUT',
    path: '/api/me/notifications',
    summary: 'Turn one kind on or off, on one channel',
    roles: EVERYONE,
    body: z.object({ kind, channel, isOn: z.boolean() }),
    changes: ['notifications'],
    offline: 'queued',
  },
  registerPushToken: {
    method: 'PUT',
    path: '/api/me/push-token',
    summary: 'Have this device sent push notifications until its session ends',
    roles: EVERYONE,
    body: z.object({
      token: z
        .string()
        .regex(/^Expo(nent)?PushToken\[[!-\\^-~]{1,200}\]$/, 'This is not an Expo push token.'),
    }),
    changes: [],
    offline: 'blocked',
  },
  getReminderTiming: {
    method: 'GET',
    path: '/api/firm/reminders',
    summary: 'When clients are reminded of deadlines and unpaid invoices',
    roles: STAFF,
    output: reminderTiming,
    shows: ['firm'],
  },
  saveReminderTiming: {
    method: 'PUT',
    path: '/api/firm/reminders',
    summary: 'Set when clients are reminded',
    roles: ADMIN,
    body: reminderTiming,
    changes: ['firm'],
    offline: 'queued',
  },
  listSentMessages: {
    method: 'GET',
    path: '/api/people/{userId}/messages',
    summary: 'What a person has been sent, newest first',
    roles: STAFF,
    params: z.object({ userId: id }),
    query: z.object(pageQuery),
    output: page(sentMessage),
    shows: ['notifications'],
  },
  listFailedMessages: {
    method: 'GET',
    path: '/api/failed-messages',
    summary: `The newest ${FAILED_MESSAGES_SHOWN} failed messages that nobody has dismissed`,
    roles: STAFF,
    output: z.object({ total: z.int(), items: z.array(sentMessage) }),
    shows: ['notifications'],
  },
  dismissFailedMessages: {
    method: 'POST',
    path: '/api/failed-messages/dismiss',
    summary: 'Stop flagging these failures. They stay in each person’s log',
    roles: STAFF,
    body: z.object({ ids: z.array(id).min(1).max(FAILED_MESSAGES_SHOWN) }),
    changes: ['notifications'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
