import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useWrite } from '@/state/requests';
import { useAction, useToast } from '@/state/use-action';
import { IconButton } from '@/ui/button';
import { Confirm } from '@/ui/sheet';

export interface Named {
  id: string;
  name: string;
}

export function useLink(): (client: Named, entity: Named) => void {
  const link = useChange('linkClient');
  const { run } = useAction();
  return (client, entity) =>
    run(async () => {
      await link(
        { params: { entityId: entity.id, userId: client.id } },
        {
          entityId: entity.id,
          label: `Link ${client.name} to ${entity.name}`,
          done: `${client.name} can now see ${entity.name}`,
        },
      );
    });
}

export function UnlinkButton({
  client,
  entity,
}: {
  client: Named & { isDeleted?: boolean };
  entity: Named;
}): ReactNode {
  const unlink = useWrite('unlinkClient');
  const toast = useToast();
  const { run } = useAction();
  const [isAsking, setIsAsking] = useState(false);

  async function unlinkNow(): Promise<void> {
    await unlink({ params: { entityId: entity.id, userId: client.id } });
    toast(`${client.name} ${client.isDeleted ? 'is unlinked from' : 'can no longer see'} ${entity.name}`);
  }

  return (
    <>
      <IconButton
        label={`Unlink ${client.name} from ${entity.name}`}
        icon="close"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={`Unlink ${client.name}?`}
          message={
            client.isDeleted
              ? `Do this once they have left ${entity.name}. It starts the five years for which their ID must be kept, and cannot be undone.`
              : `They will lose access to ${entity.name} at once. Nothing is deleted, and you can link them again.`
          }
          confirmLabel="Unlink"
          onConfirm={() => run(unlinkNow)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
