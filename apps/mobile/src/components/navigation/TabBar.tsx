import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../lib/announcements';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

const icons: Record<string, [resting: IconName, active: IconName]> = {
  index: ['home-outline', 'home'],
  orders: ['receipt-outline', 'receipt'],
  reservations: ['calendar-outline', 'calendar'],
  more: ['grid-outline', 'grid'],
};

function ScanMark() {
  return (
    <View style={styles.scan}>
      <Icon name="scan" size={26} color="onNavy" />
    </View>
  );
}

function TabMark({ icon, isActive, badge }: { icon: IconName; isActive: boolean; badge?: string | number }) {
  return (
    <View>
      <Icon name={icon} size={23} color={isActive ? 'navy' : 'secondary'} />
      {badge ? (
        <View style={styles.badge}>
          <Text variant="tiny" color="onNavy" allowFontScaling={false} numberOfLines={1}>
            {badge}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.small) }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarBadge, tabBarAccessibilityLabel } = descriptors[route.key]?.options ?? {};
        const isActive = index === state.index;
        const icon = icons[route.name]?.[isActive ? 1 : 0];
        const open = () => {
          haptics.tick();
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={tabBarAccessibilityLabel ?? title}
            onPress={open}
            style={styles.tab}
          >
            {icon ? <TabMark icon={icon} isActive={isActive} badge={tabBarBadge} /> : <ScanMark />}
            <Text
              variant="tiny"
              color={isActive ? 'navy' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              centered
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, minHeight: sizes.control },
  // Wider than a fifth of a small phone, so that the longest label isn't cut.
  label: { minWidth: 84 },
  scan: {
    width: 56,
    height: 56,
    marginTop: -14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.gold,
    backgroundColor: colors.navy,
    boxShadow: shadows.raised,
  },
  badge: {
    position: 'absolute',
    top: -6,
    left: 14,
    width: 24,
    alignItems: 'center',
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
