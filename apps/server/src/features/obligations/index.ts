export type { RegisterDueDates } from '@portal/domain';
export { addObligation, type NewObligation } from './add-obligation';
export { changeObligation } from './change-obligation';
export { deadlineFactsOf, type RegisterReading, registerReadingOf } from './deadline-facts';
export { eraseObligations, resumeObligations, stopObligations } from './ending';
export { entityIdsDueSoon, entityIdsOverdue, loadWorkloads, openObligations } from './open-obligations';
export { findRow, insertObligations, type NewObligationRow } from './rows';
export { planFor, planFrom, saveFirstDeadlines, syncSeries } from './series';
export { loadSeries, withLastFilings } from './stored-series';
