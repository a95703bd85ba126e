import type { Thread, ThreadMember } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { SectionNote } from '@/ui/section';
import { Confirm, Sheet } from '@/ui/sheet';
import { PersonPicker } from '../../people/pickers';

function MemberRow({
  member,
  subtitle,
  action,
}: {
  member: Omit<ThreadMember, 'isStaff'>;
  subtitle?: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <ListRow
      title={member.name}
      subtitle={subtitle}
      leading={<Avatar name={member.name} isPerson />}
      action={action}
    />
  );
}

function StaffMembers({ thread }: { thread: Thread }): ReactNode {
  const { id: threadId, entityId, members, isInternal, isClosed } = thread;
  const add = useWrite('addThreadMember');
  const remove = useWrite('removeThreadMember');
  const { run } = useAction();
  const [isPicking, setIsPicking] = useState(false);
  const [joining, setJoining] = useState<{ id: string; name: string }>();
  const clients =
    useRead('getEntity', isInternal || isClosed ? null : { params: { entityId } }).data?.clients ?? [];
  const memberIds = members.map(({ id }) => id);
  const of = ({ id }: { id: string }) => ({ params: { threadId, userId: id } });
  return (
    <>
      {members.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          subtitle={member.isStaff ? 'Staff' : 'Client'}
          action={
            <Button
              kind="plain"
              label="Take out"
              fullLabel={`Take out ${member.name}`}
              onPress={() => run(() => remove(of(member)))}
            />
          }
        />
      ))}
      {clients
        .filter(({ id }) => !memberIds.includes(id))
        .map((client) => (
          <MemberRow
            key={client.id}
            member={client}
            subtitle="Cannot see this thread"
            action={
              <Button
                kind="plain"
                label="Add"
                fullLabel={`Add ${client.name}`}
                onPress={() => setJoining(client)}
              />
            }
          />
        ))}
      {!isClosed && (
        <ListRow
          title="Add a colleague"
          leading={<Icon name="add" colour="accent" />}
          onPress={() => setIsPicking(true)}
        />
      )}
      <SectionNote>All staff can read every thread. Those listed here are told of new messages.</SectionNote>
      {isPicking && (
        <PersonPicker
          title="Add a colleague"
          group="staff"
          exceptIds={memberIds}
          onPick={(person) => run(() => add(of(person)))}
          onClose={() => setIsPicking(false)}
        />
      )}
      {joining && (
        <Confirm
          title={`Add ${joining.name}?`}
          message="They will be able to read every earlier message and file in this thread, but no internal note."
          confirmLabel="Add"
          onConfirm={() => run(() => add(of(joining)))}
          onClose={() => setJoining(undefined)}
        />
      )}
    </>
  );
}

/** Who is in a thread, and what it is about. */
export function AboutThread({ thread, onClose }: { thread: Thread; onClose(): void }): ReactNode {
  const isForStaff = isStaff(useIdentity().role);
  const { entityId, entityName, obligationId, members } = thread;
  const link = (title: string, href: string): ReactNode => (
    <>
      <Divider />
      <ListRow title={title} href={href} onPress={onClose} trailing={<Icon name="forward" />} />
    </>
  );
  return (
    <Sheet title="In this thread" onClose={onClose} isFlush>
      {isForStaff ? (
        <StaffMembers thread={thread} />
      ) : (
        <>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
          <SectionNote>
            The staff of your accountant’s firm can read it too, and nobody else. Ask them to add someone.
          </SectionNote>
        </>
      )}
      {obligationId && link('Open its deadline', `${isForStaff ? '/staff' : ''}/obligations/${obligationId}`)}
      {isForStaff && link(`Open ${entityName}`, `/staff/entities/${entityId}`)}
    </Sheet>
  );
}
