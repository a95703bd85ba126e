import type { News } from '../../../core/notify';
import { wordBooking } from './bookings';
import { wordReports, wordUploads } from './documents';
import { wordIdDecided, wordIdSubmitted } from './id-checks';
import { wordAnswer, wordLetter } from './letters';
import { wordInvoice, wordPayment } from './money';
import { wordReminder } from './reminder';
import { wordRequests, wordReturns } from './requests';
import { wordTaxAmounts } from './tax-amounts';
import { wordThreads } from './threads';
import type { Reading, Worded } from './wording';

export type { Wording } from './wording';

export function putIntoWords(reading: Reading, news: News): Worded {
  switch (news.type) {
    case 'reminder':
      return wordReminder(reading, news.ids);
    case 'requests':
      return wordRequests(reading, news.ids);
    case 'returns':
      return wordReturns(reading, news.ids);
    case 'taxAmounts':
      return wordTaxAmounts(reading, news);
    case 'reports':
      return wordReports(reading, news);
    case 'uploads':
      return wordUploads(reading, news);
    case 'threads':
      return wordThreads(reading, news);
    case 'booking':
      return wordBooking(reading, news);
    case 'invoice':
      return wordInvoice(reading, news.invoiceId);
    case 'payment':
      return wordPayment(reading, news.paymentId);
    case 'letter':
      return wordLetter(reading, news.letterId);
    case 'signed':
    case 'declined':
      return wordAnswer(reading, news);
    case 'idSubmitted':
      return wordIdSubmitted(reading, news.roundId);
    case 'idDecided':
      return wordIdDecided(reading, news.roundId);
  }
}
