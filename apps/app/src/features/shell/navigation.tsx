import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRead } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { Count } from '@/ui/count';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Mark } from '@/ui/mark';
import { Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { type Destination, type Destinations, openTo } from './destinations';
import { useWaiting } from './use-waiting';

interface NavigationProps {
  destinations: Destinations;
  currentRoute: string | undefined;
  /** One screen of the current destination covers another, which its link then goes back to. */
  isStacked: boolean;
}

interface SidebarLinkProps {
  destination: Destination;
  isCurrent: boolean;
  goesBack: boolean;
  waitingAt: ReturnType<typeof useWaiting>;
}

const SidebarLink = memo(function SidebarLink({
  destination,
  isCurrent,
  goesBack,
  waitingAt,
}: SidebarLinkProps): ReactNode {
  const { href, label, icon } = destination;
  const { link, count } = waitingAt(destination);
  const colour = isCurrent ? 'onBrand' : 'onBrandMuted';
  return (
    <Touchable
      {...link}
      href={href}
      dismissTo={goesBack}
      aria-current={isCurrent ? 'page' : undefined}
      ground={isCurrent ? 'brandRaised' : undefined}
      hoverGround="brandRaised"
      box={styles.sidebarLink}
    >
      <Icon name={icon} colour={colour} />
      <Text size="small" strong colour={colour}>
        {label}
      </Text>
      <Count {...count} isOnBrand style={styles.sidebarCount} />
    </Touchable>
  );
});

export function Sidebar({ destinations, currentRoute, isStacked }: NavigationProps): ReactNode {
  const firmName = useRead('getPortal', {}).data?.firmName;
  const me = useRead('getMe', {}).data;
  const backgroundColor = useColours().brand;
  const waitingAt = useWaiting();
  const links = openTo([...destinations.tabs, ...destinations.others], useIsAdmin());
  return (
    <Column role="navigation" aria-label="Main" gap={4} style={[styles.sidebar, { backgroundColor }]}>
      <Row style={styles.firm}>
        <Mark size={28} />
        <Text size="small" strong colour="onBrand">
          {firmName}
        </Text>
      </Row>
      <ScrollView>
        {links.map((destination) => (
          <SidebarLink
            key={destination.route}
            destination={destination}
            isCurrent={destination.route === currentRoute}
            goesBack={isStacked && destination.route === currentRoute}
            waitingAt={waitingAt}
          />
        ))}
      </ScrollView>
      <Column padding={12} style={{ flexShrink: 0 }}>
        <Text size="small" strong colour="onBrand" numberOfLines={1}>
          {me?.name}
        </Text>
        <Text size="caption" colour="onBrandMuted" numberOfLines={1}>
          {me?.email}
        </Text>
      </Column>
    </Column>
  );
}

export function BottomTabs({ destinations, currentRoute, isStacked }: NavigationProps): ReactNode {
  const colours = useColours();
  const waitingAt = useWaiting();
  const counts = destinations.others.find((other) => other.counts)?.counts;
  const more: Destination = {
    route: 'more',
    href: destinations.moreHref,
    label: 'More',
    icon: 'more',
    counts,
  };
  const currentTab = destinations.others.some(({ route }) => route === currentRoute)
    ? more.route
    : currentRoute;
  const bar = {
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    paddingBottom: useSafeAreaInsets().bottom,
  };
  return (
    <Row role="navigation" aria-label="Main" gap={0} style={[styles.tabs, bar]}>
      {[...destinations.tabs, more].map((destination) => {
        const { route, href, label, icon } = destination;
        const { link, count } = waitingAt(destination);
        const isCurrent = route === currentTab;
        const colour = isCurrent ? 'accent' : 'muted';
        return (
          <Touchable
            key={route}
            {...link}
            href={href}
            dismissTo={isStacked && route === currentRoute}
            aria-current={isCurrent ? 'page' : undefined}
            hoverGround="surface"
            box={styles.tab}
          >
            <Column style={[styles.pill, isCurrent && { backgroundColor: colours.accentWash }]}>
              <Icon name={icon} colour={colour} />
              <Count {...count} style={styles.tabCount} />
            </Column>
            <Text size="caption" strong={isCurrent} colour={colour} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 232, padding: 12 },
  firm: { minHeight: 44, paddingHorizontal: 8, marginBottom: 8, flexShrink: 0 },
  sidebarLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  sidebarCount: { marginLeft: 'auto' },
  tabCount: { position: 'absolute', top: -6, left: 32 },
  tabs: { borderTopWidth: 1 },
  // Sized by its label, so that five fit across a 320 px screen.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingTop: 8, paddingBottom: 4, gap: 2 },
  pill: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 16 },
});
