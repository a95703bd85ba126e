import { type ReactNode, useState } from 'react';
import { copyText } from '@/platform/clipboard';
import { saveFile } from '@/platform/save-file';
import { useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';
import { ProofSheet } from '../proof-sheet';

export function RecoveryCodesSheet({ codes, onClose }: { codes: string[]; onClose(): void }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  const { run } = useAction();
  const backgroundColor = useColours().mutedWash;
  const text = `${codes.join('\n')}\n`;
  const save = (): Promise<void> =>
    saveFile('Client portal recovery codes.txt', 'text/plain', new TextEncoder().encode(text));
  return (
    <Sheet
      title="Save your recovery codes"
      onClose={onClose}
      footer={<Button kind="primary" label="I have saved them" onPress={onClose} />}
    >
      <Text>If you lose your phone, each of these signs you in once. They will not be shown again.</Text>
      <Row wrap gap={8} padding={16} style={{ backgroundColor, borderRadius: RADIUS.control }}>
        {codes.map((code) => (
          <Text
            key={code}
            size="small"
            strong
            centred
            selectable
            figure
            style={{ flexBasis: '48%', minWidth: 140 }}
          >
            {code}
          </Text>
        ))}
      </Row>
      <Row wrap gap={8}>
        <Button
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? 'Copied' : 'Copy codes'}
          onPress={async () => setIsCopied(await copyText(text))}
        />
        <Button icon="download" label="Save as a file" onPress={() => run(save)} />
      </Row>
    </Sheet>
  );
}

export function RenewCodesSheet({ onClose }: { onClose(): void }): ReactNode {
  const renew = useWrite('renewRecoveryCodes');
  const [codes, setCodes] = useState<string[]>();
  if (codes) return <RecoveryCodesSheet codes={codes} onClose={onClose} />;
  return (
    <ProofSheet
      title="Get new recovery codes"
      message="The ones that you have now will stop working."
      submitLabel="Get new codes"
      onProof={async (body) => setCodes((await renew({ body })).recoveryCodes)}
      onClose={onClose}
    />
  );
}
