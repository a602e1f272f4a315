import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarButton } from '@/components/common/BarButton';
import { colorTokens, radiusTokens, shadowTokens, spaceTokens } from '@/design/tokens';
import { useReminderCountQuery } from '@/hooks/reminders';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'agenda', icon: 'calendar' },
  { name: 'pets', icon: 'paw' },
  { name: 'reminders', icon: 'notifications' },
  { name: 'more', icon: 'grid' },
] as const;

const FLOATING_MIN_WIDTH = 400;
const PRELOADED_TABS = ['agenda', 'pets'];
const PRELOAD_DELAY_MS = 800;

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isFloating = useWindowDimensions().width >= FLOATING_MIN_WIDTH;
  const { data: overdueCount = 0 } = useReminderCountQuery('overdue');
  const selectedName = state.routes[state.index]?.name;
  const placement = isFloating
    ? [styles.floating, { marginBottom: Math.max(insets.bottom, spaceTokens.md) }]
    : [styles.docked, { paddingBottom: insets.bottom }];

  // Mounts the two busiest tabs shortly after launch, so that their first tap is fast.
  const preloadTabs = useEffectEvent(() =>
    PRELOADED_TABS.filter((name) => name !== selectedName).forEach((name) =>
      navigation.preload(name),
    ),
  );
  useEffect(() => {
    const timer = setTimeout(preloadTabs, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="tablist" style={[styles.bar, placement]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const title = t(`common.tabs.${name}`);
        const badgeCount = name === 'reminders' ? overdueCount : 0;
        const label =
          badgeCount > 0
            ? `${title}, ${t('reminders.overdueCount', { count: badgeCount })}`
            : title;
        return (
          <BarButton
            key={name}
            title={title}
            label={label}
            icon={isSelected ? icon : `${icon}-outline`}
            isSelected={isSelected}
            badgeCount={badgeCount}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colorTokens.surface,
    boxShadow: shadowTokens.raised,
  },
  docked: {
    paddingHorizontal: spaceTokens.xs,
    borderTopLeftRadius: radiusTokens.card,
    borderTopRightRadius: radiusTokens.card,
  },
  floating: {
    marginHorizontal: spaceTokens.md,
    paddingHorizontal: spaceTokens.md,
    borderRadius: radiusTokens.pill,
  },
});
