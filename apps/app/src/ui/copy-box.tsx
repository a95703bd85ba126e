import { type ReactNode, useState } from 'react';
import { copyText } from '@/platform/clipboard';
import { Button } from './button';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, useColours } from './theme';

/** Text that a person must take away, such as a link or a key. `name` says what it is. */
export function CopyBox({ name, text }: { name: string; text: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  const backgroundColor = useColours().mutedWash;
  return (
    <Column gap={8}>
      <Column padding={12} style={{ backgroundColor, borderRadius: RADIUS.control }}>
        <Text size="small" selectable figure testID="copy-text">
          {text}
        </Text>
      </Column>
      <Button
        label={isCopied ? 'Copied' : `Copy ${name}`}
        icon={isCopied ? 'check' : 'copy'}
        onPress={async () => setIsCopied(await copyText(text))}
      />
    </Column>
  );
}
