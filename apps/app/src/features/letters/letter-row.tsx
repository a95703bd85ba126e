import type { Letter } from '@portal/contract';
import type { ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LetterBadge, particularsOf, standingOf } from './standing';
import { letterPath } from './wording';

interface LetterRowProps {
  letter: Letter;
  /** For a list that covers more than one entity. */
  namesEntity?: boolean;
  onPress?(): void;
}

export function LetterRow({ letter, namesEntity, onPress }: LetterRowProps): ReactNode {
  const { role, userId } = useIdentity();
  return (
    <ListRow
      href={letterPath(role, letter)}
      onPress={onPress}
      title={letter.title}
      subtitle={namesEntity ? letter.entityName : particularsOf(letter)}
      leading={
        <IconTile
          icon={letter.kind === 'approval' ? 'report' : 'sign'}
          tone={standingOf(letter, userId).tone}
        />
      }
      trailing={<Icon name="forward" />}
    >
      <Row style={{ marginTop: 4 }}>
        <LetterBadge letter={letter} />
      </Row>
    </ListRow>
  );
}
