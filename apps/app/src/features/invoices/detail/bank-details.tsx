import type { BankAccount, Invoice } from '@portal/contract';
import { formatPence, plainPounds } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { copyText } from '@/platform/clipboard';
import { useAction, useToast } from '@/state/use-action';
import { IconButton } from '@/ui/button';
import { Divided, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

/** What a bank's app asks for, in its order. Each is copied in the form that its field takes. */
export function BankDetails({ account, invoice }: { account: BankAccount; invoice: Invoice }): ReactNode {
  const toast = useToast();
  const { run } = useAction();
  const [copiedId, setCopiedId] = useState<string>();
  const rows = [
    { id: 'Account name', shown: account.accountName },
    { id: 'Sort code', shown: account.sortCode, copied: account.sortCode.replaceAll('-', '') },
    { id: 'Account number', shown: account.accountNumber },
    { id: 'Amount', shown: formatPence(invoice.balancePence), copied: plainPounds(invoice.balancePence) },
    { id: 'Reference', shown: invoice.number },
  ];

  async function copy(id: string, text: string): Promise<void> {
    if (!(await copyText(text))) throw new Error('This could not be copied. Select the text instead.');
    setCopiedId(id);
    toast(`${id} copied`);
  }

  return (
    <Section title="Pay by bank transfer">
      <Divided items={rows}>
        {({ id, shown, copied = shown }) => (
          <Row gap={4} style={{ paddingLeft: 16, paddingRight: 4 }}>
            <Row flex={1} wrap justify="space-between" style={{ paddingVertical: 8, rowGap: 0 }}>
              <Text size="small" colour="muted">
                {id}
              </Text>
              <Text size="small" strong figure selectable>
                {shown}
              </Text>
            </Row>
            <IconButton
              label={`Copy ${id.toLowerCase()}`}
              icon={id === copiedId ? 'check' : 'copy'}
              onPress={() => run(() => copy(id, copied))}
            />
          </Row>
        )}
      </Divided>
      <Text size="caption" colour="muted" style={{ padding: 16, paddingTop: 4 }}>
        Quote the reference. The invoice shows as paid once your accountant has seen the money arrive.
      </Text>
    </Section>
  );
}
