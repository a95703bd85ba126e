import type { RegisterProblem } from '@portal/contract';
import type { CalendarDate } from '@portal/domain';
import type { Flag, Timestamp } from './columns';

export interface RegisterTables {
  registerKeys: {
    firmId: string;
    sealedKey: string;
    savedAt: Timestamp;
    problem: RegisterProblem | null;
    /** No batch of checks starts before this, in any process. */
    nextBatchAt: Timestamp;
  };
  registerChecks: {
    entityId: string;
    /** The number that was asked about. The row says nothing of any other. */
    companyNumber: string;
    triedAt: Timestamp;
    checkedOn: CalendarDate | null;
    /** Set while the register says something that staff must confirm. */
    newsId: string | null;
    /** JSON: the sentences. */
    news: string | null;
    /** JSON: what confirming would take. Null when the register has no such company. */
    reading: string | null;
    isIgnored: Flag;
  };
}
