import type { EntitySummary } from '@portal/contract';
import { ENTITY_KIND_NAMES } from '@portal/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RADIUS, useColours, useWidth } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { ownName, useChooseEntity, useCurrentEntity } from './current-entity';

function EntityRow({
  entity,
  isCurrent,
  onPress,
}: {
  entity: EntitySummary;
  isCurrent: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <ListRow
      title={ownName(entity)}
      subtitle={entity.kind === 'personal' ? 'Your own tax' : ENTITY_KIND_NAMES[entity.kind]}
      leading={<Avatar name={entity.name} isPerson={entity.kind === 'personal'} />}
      isCurrent={isCurrent}
      onPress={onPress}
      trailing={
        <>
          {entity.overdueCount > 0 && (
            <Badge tone="bad" icon="alert" label={`${entity.overdueCount} overdue`} />
          )}
          {isCurrent && <Icon name="check" colour="accent" />}
        </>
      }
    />
  );
}

/** The header of a client's screens: a chip that names the current entity and opens the others. */
export function Switcher(): ReactNode {
  const { data: current, entities } = useCurrentEntity();
  const choose = useChooseEntity();
  const colours = useColours();
  const { isWide } = useWidth();
  const [isOpen, setIsOpen] = useState(false);
  const overdueElsewhere = entities.reduce(
    (sum, entity) => (entity === current ? sum : sum + entity.overdueCount),
    0,
  );

  function switchTo(entity: EntitySummary): void {
    setIsOpen(false);
    choose(entity.id);
  }

  function seeEverything(): void {
    setIsOpen(false);
    router.navigate('/everything-due');
  }

  const elsewhere = overdueElsewhere > 0 && `${overdueElsewhere} overdue elsewhere`;
  return (
    <Row style={[styles.bar, { borderColor: colours.hairline, paddingHorizontal: isWide ? 32 : 16 }]}>
      {current && (
        <Touchable
          aria-label={`${ownName(current)}${elsewhere ? `, ${elsewhere}` : ''}. Switch company`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(true)}
          ground="surface"
          box={[styles.chip, { borderColor: colours.hairline }]}
        >
          <Avatar name={current.name} isPerson={current.kind === 'personal'} size={28} />
          <Column style={{ flexShrink: 1 }}>
            <Text size="small" strong numberOfLines={1}>
              {ownName(current)}
            </Text>
            {elsewhere && !isWide && (
              <Text size="caption" colour="bad" numberOfLines={1}>
                {elsewhere}
              </Text>
            )}
          </Column>
          {elsewhere && isWide && <Badge tone="bad" icon="alert" label={elsewhere} />}
          <Icon name="down" />
        </Touchable>
      )}
      {isOpen && (
        <Sheet title="Switch company" onClose={() => setIsOpen(false)} isFlush>
          {entities.map((entity) => (
            <EntityRow
              key={entity.id}
              entity={entity}
              isCurrent={entity === current}
              onPress={() => switchTo(entity)}
            />
          ))}
          <Divider />
          <ListRow
            title="Everything due"
            subtitle="What to do and pay, for all of these together"
            onPress={seeEverything}
            trailing={<Icon name="forward" />}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, borderBottomWidth: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
