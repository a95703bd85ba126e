import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface PromptProps extends Pick<TouchableProps, 'href' | 'onPress'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

/** One line that says something is waiting, and opens it. */
export function Prompt({ icon, label, tone = 'warning', ...press }: PromptProps): ReactNode {
  return (
    <Touchable {...press} ground={`${tone}Wash`} hoverGround={`${tone}Wash`} box={styles.prompt}>
      <Icon name={icon} colour={tone} />
      <Text size="small" strong style={{ flexGrow: 1 }}>
        {label}
      </Text>
      <Icon name="forward" size={16} />
    </Touchable>
  );
}

/** Side by side where they fit. With none to show it is lifted out of the flow, so that it adds no gap. */
export function Prompts({ children }: { children: ReactNode }): ReactNode {
  const [isEmpty, setIsEmpty] = useState(true);
  return (
    <Row
      wrap
      gap={8}
      align="stretch"
      onLayout={({ nativeEvent }) => setIsEmpty(nativeEvent.layout.height === 0)}
      style={isEmpty && { position: 'absolute' }}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
});
