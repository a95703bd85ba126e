import type { CalendarDate } from '../dates';
import { DEADLINE_RULES, type DeadlineRule, SERVICE_RULES } from '../obligations';
import { accountsEnds, displacedEnd, type FormerAccounts } from './accounts-ends';
import { earlierOf } from './periods';
import { hasCeased, RULES, registerDeadline } from './rules';
import { planSeries } from './series';
import { SERVICE_SERIES } from './service-rules';
import { planServiceSeries } from './service-series';
import type { DeadlineFacts } from './services';
import { type DeadlineStep, type RuledDeadline, rowsOfRule, type StoredDeadline } from './stored';
import type { BankHolidays } from './working-days';

export type { FormerAccounts } from './accounts-ends';
export {
  DEADLINE_CHANGES,
  type DeadlineStep,
  type RuledDeadline,
  rowsOfRule,
  type StoredDeadline,
} from './stored';

/** The due dates that Companies House gives, which win over the rules' own. */
export type RegisterDueDates = Partial<Record<DeadlineRule, CalendarDate | null>>;

export interface Planning {
  facts: DeadlineFacts;
  rows: readonly StoredDeadline[];
  today: CalendarDate;
  /** True when the facts were just edited or imported; false when time passed or a row was done, reopened or deleted. */
  haveFactsChanged: boolean;
  /** From the last plan. Whatever has fallen due since then is caught up. */
  rollsOn?: CalendarDate | null;
  registerDueDates?: RegisterDueDates;
  formerAccounts?: FormerAccounts;
  /** Without them, only a weekend brings a VAT instalment forward. */
  holidays?: BankHolidays;
  /** Which of the Companies House series to look at. */
  filingRules?: readonly DeadlineRule[];
}

export interface DeadlinePlan {
  steps: DeadlineStep[];
  /** The next day on which time alone changes anything. */
  rollsOn: CalendarDate | null;
  /** The end of filed accounts that the facts no longer give, which later plans will need. */
  displacedEnd?: CalendarDate;
}

function filingSteps(planning: Planning, rule: DeadlineRule): DeadlineStep[] {
  const { facts, today, haveFactsChanged } = planning;
  const dueDate = planning.registerDueDates?.[rule];
  const register = dueDate && registerDeadline(rule, facts, dueDate, today);
  const rows = rowsOfRule(planning.rows, rule);

  return planSeries({ rule, facts, rows, today, haveFactsChanged, register }).map((step): DeadlineStep => {
    const ruled = (
      periodEnd: CalendarDate,
    ): Pick<RuledDeadline, 'rule' | 'type' | 'action' | 'periodLabel'> => ({
      rule,
      type: rule,
      action: 'file',
      periodLabel: RULES[rule].label(periodEnd),
    });
    if (step.change === 'add')
      return { ...step, deadline: { ...ruled(step.deadline.periodEnd), ...step.deadline } };
    const row = rows.find(({ id }) => id === step.id);
    if (!row) throw new Error(`The series has no obligation ${step.id}.`);
    if (step.change !== 'move') return { ...step, row };
    const label = row.hasOwnLabel && { periodLabel: row.periodLabel };
    return {
      change: 'move',
      row,
      deadline: { ...ruled(step.deadline.periodEnd), ...step.deadline, ...label },
    };
  });
}

/** Those that a hand-added deadline must name get first pick of them. */
const PLANNING_ORDER = [
  ...SERVICE_RULES.filter((rule) => SERVICE_SERIES[rule].knownBy),
  ...SERVICE_RULES.filter((rule) => !SERVICE_SERIES[rule].knownBy),
];

/** All the changes that bring an entity's deadlines into line with its facts, its services and the date. */
export function planDeadlines(planning: Planning): DeadlinePlan {
  const { today, haveFactsChanged, filingRules = DEADLINE_RULES } = planning;
  const steps = filingRules.flatMap((rule) => filingSteps(planning, rule));
  const facts = {
    ...planning.facts,
    services: hasCeased(planning.facts) ? [] : planning.facts.services,
    accountsEnds: accountsEnds(planning, steps),
    holidays: planning.holidays ?? new Set<CalendarDate>(),
  };
  const since = haveFactsChanged ? today : earlierOf(planning.rollsOn ?? today, today);

  let { rows } = planning;
  let rollsOn: CalendarDate | null = null;
  for (const rule of PLANNING_ORDER) {
    const plan = planServiceSeries({ rule, facts, rows, today, since });
    steps.push(...plan.steps);
    for (const step of plan.steps) if (step.change === 'adopt') rows = rows.filter((row) => row !== step.row);
    if (plan.rollsOn) rollsOn = earlierOf(rollsOn ?? plan.rollsOn, plan.rollsOn);
  }
  return { steps, rollsOn, displacedEnd: displacedEnd(planning) };
}

/** The deadlines that a new entity with these facts would get. */
export function firstDeadlines(
  facts: DeadlineFacts,
  today: CalendarDate,
  known?: Pick<Planning, 'registerDueDates' | 'holidays'>,
): RuledDeadline[] {
  const { steps } = planDeadlines({ facts, rows: [], today, haveFactsChanged: true, ...known });
  return steps.flatMap((step) => (step.change === 'add' ? step.deadline : []));
}
