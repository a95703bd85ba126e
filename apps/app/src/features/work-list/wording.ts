import { OPEN_STAGES, WORK_STAGE_NAMES, type WorkStage } from '@portal/domain';
import type { IconName } from '@/ui/icon';
import type { Colours, Tone } from '@/ui/theme';

/** `fill` is the stage's colour in the chart. */
export const STAGE_LOOKS: Record<WorkStage, { tone: Tone; icon: IconName; fill: keyof Colours }> = {
  not_started: { tone: 'muted', icon: 'toDo', fill: 'border' },
  waiting_for_client: { tone: 'warning', icon: 'clock', fill: 'warning' },
  in_progress: { tone: 'accent', icon: 'edit', fill: 'accent' },
  awaiting_approval: { tone: 'accent', icon: 'sign', fill: 'brandMark' },
  filed: { tone: 'good', icon: 'done', fill: 'good' },
};

export const STAGE_OPTIONS = OPEN_STAGES.map((value) => ({ value, label: WORK_STAGE_NAMES[value] }));
