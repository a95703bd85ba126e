import { createContext, type ReactNode, use, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, type Tone, useWidth } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface PromptProps extends Pick<TouchableProps, 'href' | 'onPress'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

/** Narrow enough that the next prompt shows at the edge of a small phone. */
const SLIDING_LABEL_WIDTH = 180;
const MostWidth = createContext<number | undefined>(undefined);

/** One line that says something is waiting, and opens it. */
export function Prompt({ icon, label, tone = 'warning', ...press }: PromptProps): ReactNode {
  return (
    <Touchable {...press} ground={`${tone}Wash`} hoverGround={`${tone}Wash`} box={styles.prompt}>
      <Icon name={icon} colour={tone} />
      <Text size="small" strong style={{ maxWidth: use(MostWidth), marginRight: 'auto' }}>
        {label}
      </Text>
      <Icon name="forward" size={16} />
    </Touchable>
  );
}

/**
 * Side by side, and on a phone in one row that slides. With none to show it is lifted out of the flow, so that it
 * adds no gap.
 */
export function Prompts({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useWidth();
  const [isEmpty, setIsEmpty] = useState(true);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_, height) => setIsEmpty(height === 0)}
      style={[!isWide && styles.toEdges, isEmpty && { position: 'absolute' }]}
      contentContainerStyle={isWide ? styles.wrapping : styles.sliding}
    >
      <MostWidth value={isWide ? undefined : SLIDING_LABEL_WIDTH}>{children}</MostWidth>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -16 },
  sliding: { flexGrow: 1, gap: 8, paddingHorizontal: 16 },
  wrapping: { width: '100%', flexWrap: 'wrap', gap: 8 },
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
