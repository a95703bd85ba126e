import type { RequestTemplate } from '@portal/contract';
import { counted, OBLIGATION_WORDING } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { ChasingWordingSection } from './chasing-wording';
import { TemplateSheet } from './template-sheet';

function particulars({ items, obligationType, isShipped, isEdited }: RequestTemplate): string {
  return [
    obligationType && OBLIGATION_WORDING[obligationType].name,
    counted(items.length, 'item'),
    isShipped && isEdited && 'Edited',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function TemplatesScreen(): ReactNode {
  const templates = useRead('listRequestTemplates', {});
  const [open, setOpen] = useState<{ template?: RequestTemplate }>();
  const latest = templates.data?.items.find(({ id }) => id === open?.template?.id);
  return (
    <Screen
      title="Checklists"
      subtitle="Send one from a deadline, or to many at once from the work list."
      actions={<Button kind="primary" icon="add" label="New template" onPress={() => setOpen({})} />}
      maxWidth={820}
    >
      <Section title="Templates">
        <Loaded from={templates}>
          {({ items }) => (
            <Divided items={items}>
              {(template) => (
                <ListRow
                  title={template.title}
                  subtitle={particulars(template)}
                  trailing={<Icon name="edit" size={16} />}
                  onPress={() => setOpen({ template })}
                />
              )}
            </Divided>
          )}
        </Loaded>
      </Section>
      <ChasingWordingSection />
      {open && <TemplateSheet template={latest ?? open.template} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
