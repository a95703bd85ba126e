import type { ReactNode } from 'react';
import { Prompts } from '@/ui/prompt';
import { IdQueueNotice } from '../id-checks/id-queue-notice';
import { LeaversToReview } from '../leavers/leavers-to-review';
import { LettersToReview } from '../letters/waiting-letters';
import { FailedMessages } from '../notifications/failed-messages';
import { PushOffer } from '../notifications/push-offer';
import { MoneyToReview } from '../payments/money-to-review';
import { MailNotice } from '../people/mail-notice';
import { RegisterNewsToConfirm } from '../register/register-news';
import { SystemTrouble } from '../system/system-screen';

/** Whatever waits for a member of staff. Each shows only while it has something to say. */
export function StaffPrompts(): ReactNode {
  return (
    <>
      <MailNotice />
      <Prompts>
        <SystemTrouble />
        <MoneyToReview />
        <IdQueueNotice />
        <RegisterNewsToConfirm />
        <FailedMessages />
        <PushOffer label="Get updates on this phone" />
        <LettersToReview />
        <LeaversToReview />
      </Prompts>
    </>
  );
}
