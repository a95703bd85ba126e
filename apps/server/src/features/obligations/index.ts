export { addObligation, type NewObligation } from './add-obligation';
export { eraseObligations, resumeObligations, stopObligations } from './ending';
export { entityIdsDueSoon, entityIdsOverdue, loadWorkloads, openObligations } from './open-obligations';
export {
  filingFactsOf,
  loadSeries,
  type RegisterDueDates,
  type RegisterReading,
  registerReadingOf,
  seriesRows,
  syncSeries,
  withLastFilings,
} from './series';
