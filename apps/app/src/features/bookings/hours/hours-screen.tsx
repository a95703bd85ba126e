import type { SavedAvailability } from '@portal/contract';
import { type Availability, counted, WEEKDAY_NAMES, type WeeklyHours } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useList, useRead, useWrite } from '@/state/requests';
import { useAppSelector, useIdentity, useIsAdmin } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Icon } from '@/ui/icon';
import { Column, Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { TwoColumns } from '@/ui/two-columns';
import { DaySheet } from './day-sheet';
import { TimeOffSection } from './time-off';

const DAYS = WEEKDAY_NAMES.map((id, index) => ({ id, weekday: index + 1 }));
const NOTICE_HOURS = [0, 1, 2, 4, 12, 24, 48, 72, 168];

function noticeWords(hours: number): string {
  if (hours === 0) return 'None';
  return hours % 24 === 0 ? counted(hours / 24, 'day') : counted(hours, 'hour');
}

function dayWords(stretches: readonly WeeklyHours[]): string {
  const lines = stretches.map(
    ({ from, until, durationMin }) => `${from} to ${until}, ${durationMin}-minute slots`,
  );
  return lines.join('\n') || 'Not available';
}

function Editor({ userId, availability }: { userId: string; availability: SavedAvailability }): ReactNode {
  const { hours, noticeHours, version } = availability;
  const update = useWrite('updateAvailability');
  const toast = useToast();
  const { run } = useAction();
  const isOffline = !useAppSelector((state) => state.session.isReachable);
  const [openDay, setOpenDay] = useState<number>();

  async function save(changes: Partial<Availability>): Promise<void> {
    const { coveredBookings } = await update({ params: { userId }, body: { ...changes, version } });
    const isCovering = coveredBookings.length > availability.coveredBookings.length;
    toast(isCovering ? 'Saved. Someone is still booked in that time.' : 'Saved');
  }

  const week = (
    <Section title="Weekly hours">
      <Divided items={DAYS}>
        {({ id, weekday }) => (
          <ListRow
            title={id}
            subtitle={dayWords(hours.filter((stretch) => stretch.weekday === weekday))}
            trailing={!isOffline && <Icon name="edit" size={16} />}
            onPress={isOffline ? undefined : () => setOpenDay(weekday)}
          />
        )}
      </Divided>
    </Section>
  );
  const noticeOptions = [...new Set([...NOTICE_HOURS, noticeHours])].map((count) => ({
    value: String(count),
    label: noticeWords(count),
  }));
  const limits = (
    <>
      <TimeOffSection
        availability={availability}
        isDisabled={isOffline}
        onSave={(timeOff) => save({ timeOff })}
      />
      <Section title="Minimum notice">
        <Column padding={16} gap={8}>
          {isOffline ? (
            <Text strong>{noticeWords(noticeHours)}</Text>
          ) : (
            <Select
              label="Minimum notice"
              options={noticeOptions}
              value={String(noticeHours)}
              onChange={(count) => run(() => save({ noticeHours: Number(count) }))}
            />
          )}
          <Text size="small" colour="muted">
            Clients cannot book a slot that starts sooner than this.
          </Text>
        </Column>
      </Section>
    </>
  );

  return (
    <>
      {isOffline && (
        <Notice tone="warning" icon="offline">
          You can change these once you are back online.
        </Notice>
      )}
      {hours.length === 0 && (
        <Notice tone="accent">Nobody can book until there are weekly hours. Choose a day to add some.</Notice>
      )}
      <TwoColumns main={week} aside={limits} />
      {openDay && (
        <DaySheet
          weekday={openDay}
          week={hours}
          onSave={(edited) => save({ hours: edited })}
          onClose={() => setOpenDay(undefined)}
        />
      )}
    </>
  );
}

function WhoseHours({ userId, onChange }: { userId: string; onChange(userId: string): void }): ReactNode {
  const staff = useList('listPeople', { query: { group: 'staff', limit: 500 } }).data;
  const options = staff?.map(({ id, name }) => ({ value: id, label: name }));
  return options && <Select label="Whose hours" options={options} value={userId} onChange={onChange} />;
}

export function HoursScreen(): ReactNode {
  const [userId, setUserId] = useState(useIdentity().userId);
  const read = useRead('getAvailability', { params: { userId } });
  return (
    <Screen
      title="Availability"
      subtitle="When clients can book, in UK time. Changing it never drops a booking."
      back={{ label: 'Consultations', href: '/staff/consultations' }}
      actions={useIsAdmin() && <WhoseHours userId={userId} onChange={setUserId} />}
      maxWidth={1000}
    >
      <Loaded from={read}>
        {(availability) => <Editor key={userId} userId={userId} availability={availability} />}
      </Loaded>
    </Screen>
  );
}
