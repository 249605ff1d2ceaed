import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAlarmCounts } from '../../app';
import { AppText, CountBadge, Touchable } from '../components';
import { OfflineBanner } from '../connection/OfflineBanner';
import { colors, metrics, spacing } from '../theme';
import { SiteHeader } from './SiteHeader';

/** The mean width that a tab needs at the regular text size. */
const MIN_REGULAR_TAB_WIDTH = 77;

function AlarmCountBadge(): ReactElement | null {
  const { critical, warning, info, unacknowledged } = useAlarmCounts();
  const activeCount = critical + warning + info;
  // Alarms that cleared unseen still need attention, although none is active.
  if (activeCount === 0)
    return unacknowledged > 0 ? <CountBadge count={unacknowledged} severity="info" /> : null;
  if (critical > 0) return <CountBadge count={activeCount} severity="critical" />;
  return <CountBadge count={activeCount} severity={warning > 0 ? 'warning' : 'info'} />;
}

/** Everything above a tab's content: the site header, the tabs and the offline banner. */
export function SiteTabBar({ state, navigation }: MaterialTopTabBarProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isInSecondHalf = state.index > state.routes.length / 2;
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < state.routes.length * MIN_REGULAR_TAB_WIDTH * fontScale;
  // Enlarged tabs scroll anyway, so they keep their spacing.
  const isDense = isCompact && fontScale <= 1;

  // The tabs overflow with large text.
  const revealSelectedTab = useCallback(() => {
    if (isInSecondHalf) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);
  useEffect(revealSelectedTab, [revealSelectedTab]);

  return (
    <View>
      <View style={styles.header}>
        <SiteHeader isDashboardSelected={state.routes[state.index]?.name === 'Dashboard'} />
        <ScrollView
          ref={scrollRef}
          horizontal
          onLayout={revealSelectedTab}
          onContentSizeChange={revealSelectedTab}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.scrollContent}
        >
          <View role="tablist" style={styles.tabs}>
            {state.routes.map((route, index) => {
              const isSelected = index === state.index;
              const regularVariant = isSelected ? 'bodyStrong' : 'bodyMedium';
              return (
                <Touchable
                  key={route.key}
                  role="tab"
                  aria-selected={isSelected}
                  onPress={() => navigation.navigate(route.name)}
                  style={[styles.tab, isDense && styles.denseTab, isSelected && styles.selectedTab]}
                >
                  <AppText
                    variant={isCompact ? 'label' : regularVariant}
                    color={isSelected ? 'text' : 'secondary'}
                  >
                    {route.name}
                  </AppText>
                  {route.name === 'Alarms' && <AlarmCountBadge />}
                </Touchable>
              );
            })}
          </View>
        </ScrollView>
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 6 },
  tab: {
    flexGrow: 1,
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  denseTab: { minWidth: metrics.touchTarget, paddingHorizontal: 2 },
  selectedTab: { borderBottomColor: colors.brand },
});
