import type { OutputOf } from '@portal/contract';
import { AML_RETENTION_YEARS, formatDate } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Prompt } from '@/ui/prompt';
import { SectionNote } from '@/ui/section';
import { Confirm, Sheet } from '@/ui/sheet';

type Reviews = OutputOf<'getLeaverReviews'>;
type Due = Reviews['dueForDeletion'][number];

function labelFor({ dueForDeletion: { length: dueCount }, deletedAccounts }: Reviews): string {
  if (dueCount === 1) return '1 former client’s records are due for deletion';
  if (dueCount > 1) return `${dueCount} former clients’ records are due for deletion`;
  return deletedAccounts.length === 1
    ? '1 account was deleted'
    : `${deletedAccounts.length} accounts were deleted`;
}

/** On Staff Home, for admins. */
export function LeaversToReview(): ReactNode {
  const reviews = useRead('getLeaverReviews', useIsAdmin() ? {} : null).data;
  const erase = useWrite('eraseRecords');
  const toast = useToast();
  const { run } = useAction();
  const [isOpen, setIsOpen] = useState(false);
  const [chosen, setChosen] = useState<Due>();
  if (!reviews) return null;
  const { dueForDeletion, deletedAccounts } = reviews;
  const count = dueForDeletion.length + deletedAccounts.length;
  if (count === 0) return null;
  const close = (): void => setIsOpen(false);

  async function eraseNow({ id, name }: Due): Promise<void> {
    if (count === 1) close();
    await erase({ params: { entityId: id } });
    toast(`The records of ${name} are deleted`);
  }

  return (
    <>
      <Prompt icon="remove" label={labelFor(reviews)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="People who have left" onClose={close} isFlush>
          {dueForDeletion.length > 0 && (
            <SectionNote>
              {`These engagements ended at least ${AML_RETENTION_YEARS} years ago. The anti-money-laundering rules say to delete their records now, unless another law or legal proceedings need them.`}
            </SectionNote>
          )}
          <Divided items={dueForDeletion}>
            {(due) => (
              <ListRow
                href={`/staff/entities/${due.id}`}
                onPress={close}
                title={due.name}
                subtitle={`Ended on ${formatDate(due.endedOn)}`}
                action={
                  <Button
                    label="Delete"
                    fullLabel={`Delete the records of ${due.name}`}
                    onPress={() => setChosen(due)}
                  />
                }
              />
            )}
          </Divided>
          <Divided items={deletedAccounts}>
            {({ id, name }) => (
              <ListRow
                href={`/staff/people/${id}`}
                onPress={close}
                title={name}
                subtitle="Deleted their account"
              />
            )}
          </Divided>
          {chosen && (
            <Confirm
              title={`Delete the records of ${chosen.name}?`}
              message="Their documents, letters, deadlines and consultations are deleted for good. This cannot be undone. Invoices keep their details for six years. A person’s ID and account go with the last of their engagements."
              confirmLabel="Delete for good"
              onConfirm={() => run(() => eraseNow(chosen))}
              onClose={() => setChosen(undefined)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
