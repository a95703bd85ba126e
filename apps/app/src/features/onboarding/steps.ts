import type { Onboarding } from '@portal/contract';
import type { IdSlot } from '@portal/domain';
import type { IconName } from '@/ui/icon';

export interface Step {
  id: string;
  title: string;
  icon: IconName;
  /** `waiting` is for someone else to move. */
  state: 'to_do' | 'waiting' | 'done';
  note: string;
  href: string;
  /** How the banner asks for it. */
  prompt: string;
}

const LETTER_NOTES = {
  waiting: 'Waiting for your firm',
  with_others: 'Waiting for someone else to sign',
  to_sign: 'Read the terms, then sign on screen',
  done: 'Signed',
};

const LETTER_STATES = { waiting: 'waiting', with_others: 'waiting', to_sign: 'to_do', done: 'done' } as const;

const UPLOADS = {
  id: { title: 'Upload photo ID', icon: 'idCard', note: 'A passport or driving licence' },
  address: { title: 'Upload proof of address', icon: 'home', note: 'A recent bank statement or bill' },
} as const;

function letterStep({ state, letterId }: Onboarding['letter']): Step {
  return {
    id: 'letter',
    title: 'Sign engagement letter',
    icon: 'sign',
    state: LETTER_STATES[state],
    note: LETTER_NOTES[state],
    href: letterId ? `/letters/${letterId}` : '/letters',
    prompt: 'Sign your engagement letter',
  };
}

function uploadStep(onboarding: Onboarding, slot: IdSlot): Step {
  const { idStatus } = onboarding;
  const step = {
    ...UPLOADS[slot],
    id: slot,
    href: '/id-check',
    prompt: UPLOADS[slot].title,
    state: 'to_do',
  } as const;
  if (onboarding[slot] === 'done') {
    return {
      ...step,
      state: 'done',
      note: idStatus === 'approved' ? 'Approved' : 'Your firm is checking it',
    };
  }
  if (onboarding[slot] === 'added') {
    return { ...step, note: 'Added, but not submitted yet', prompt: 'Finish your ID check' };
  }
  return idStatus === 'rejected'
    ? { ...step, note: 'Not accepted. See why', prompt: 'Your ID was not accepted' }
    : step;
}

export function stepsOf(onboarding: Onboarding): Step[] {
  return [letterStep(onboarding.letter), uploadStep(onboarding, 'id'), uploadStep(onboarding, 'address')];
}

export function nextStepOf(steps: readonly Step[]): Step | undefined {
  return steps.find(({ state }) => state === 'to_do');
}

export function progressOf(steps: readonly Step[]): string {
  return `${steps.filter(({ state }) => state === 'done').length} of ${steps.length} steps done`;
}
