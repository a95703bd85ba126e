import type { ObligationAction } from './obligations';

/** Where the firm's work on an open obligation stands. It has no bearing on the status. */
export const OPEN_STAGES = ['not_started', 'waiting_for_client', 'in_progress', 'awaiting_approval'] as const;
export type OpenStage = (typeof OPEN_STAGES)[number];

export const WORK_STAGES = [...OPEN_STAGES, 'filed'] as const;
export type WorkStage = (typeof WORK_STAGES)[number];

export const WORK_STAGE_NAMES: Record<WorkStage, string> = {
  not_started: 'Not started',
  waiting_for_client: 'Waiting for client',
  in_progress: 'In progress',
  awaiting_approval: 'Awaiting approval',
  filed: 'Filed',
};

/** "Filed" is never stored, so it cannot disagree with the status, and reopening finds the stage as it was. */
export function workStageOf({ stage, doneOn }: { stage: OpenStage; doneOn: string | null }): WorkStage {
  return doneOn ? 'filed' : stage;
}

export function workStageName(stage: WorkStage, action: ObligationAction): string {
  return stage === 'filed' && action === 'pay' ? 'Paid' : WORK_STAGE_NAMES[stage];
}
