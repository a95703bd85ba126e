import { router, useFocusEffect } from 'expo-router';
import { createContext, type ReactNode, useCallback, useContext, useRef } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { setPageTitle } from '@/platform/page-title';
import { Button } from './button';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { useWidth } from './theme';

export function usePageTitle(title: string): void {
  useFocusEffect(useCallback(() => setPageTitle(`${title} – Client Portal`), [title]));
}

const ScrollContext = createContext<(y: number) => void>(() => {});

/** Scrolls the screen to a height, as `onLayout` gives it for one of the screen's own children. */
export function useScrollScreen(): (y: number) => void {
  return useContext(ScrollContext);
}

const SLIM: ViewStyle = { padding: 4, paddingTop: 0, paddingBottom: 0, gap: 0, minHeight: 360 };

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The screen above this one, whether or not the person came through it. */
  back?: { label: string; href: string };
  actions?: ReactNode;
  /** Replaces the usual header and margins, where a document needs all the room. */
  slimHeader?: ReactNode;
  maxWidth?: number;
  /** For a screen whose child is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  slimHeader,
  maxWidth = 1200,
  hasOwnScroll,
  children,
}: ScreenProps): ReactNode {
  const { isWide } = useWidth();
  usePageTitle(title);
  const scroller = useRef<ScrollView>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({ y, animated: false }), []);
  const frame: ViewStyle = { width: '100%', maxWidth, padding: isWide ? 32 : 16, gap: isWide ? 24 : 16 };

  const header = (
    <Column>
      {back && (
        <Row style={{ marginLeft: -12, marginTop: -12 }}>
          <Button kind="plain" icon="back" label={back.label} onPress={() => router.dismissTo(back.href)} />
        </Row>
      )}
      <Row wrap justify="space-between">
        <Column style={{ flexShrink: 1 }}>
          <Heading level={1}>{title}</Heading>
          {Boolean(subtitle) && <Text colour="muted">{subtitle}</Text>}
        </Column>
        {actions && (
          <Row wrap gap={8} style={{ flexShrink: 1 }}>
            {actions}
          </Row>
        )}
      </Row>
    </Column>
  );

  // On a short screen the page scrolls too, or the header would leave no room for the list.
  const filling: ViewStyle = { flex: 1, minHeight: 560, paddingBottom: isWide ? 32 : 0 };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[frame, hasOwnScroll && filling, Boolean(slimHeader) && SLIM]}
      bounces={!hasOwnScroll}
      tabIndex={0}
      style={{ outlineOffset: -2 }}
    >
      {slimHeader || header}
      <ScrollContext value={scrollTo}>{children}</ScrollContext>
    </ScrollView>
  );
}
