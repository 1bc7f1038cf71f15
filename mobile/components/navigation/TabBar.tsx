import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, radius, scale, shadows, space } from '@/constants/theme';

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: IconName;
  count?: number;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const open = (name: string): void => {
    if (Platform.OS !== 'web') void selectionAsync();
    const route = state.routes.find((candidate) => candidate.name === name);
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon, count }) => {
          const isActive = state.routes[state.index]?.name === name;
          const ink = isActive ? 'white' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={count ? `${label}, ${count}` : label}
              onPress={() => open(name)}
              style={[styles.tab, isActive && styles.active]}
            >
              <Text variant="tag" color={ink} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
              <View>
                <Icon name={icon} size={24} color={ink} />
                <Badge count={count} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    boxShadow: shadows.bar,
  },
  tabs: {
    width: '100%',
    maxWidth: layout.column,
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: space.sm,
  },
  tab: {
    // The label comes first, so that it is read before the count.
    flexDirection: 'column-reverse',
    flex: 1,
    maxWidth: scale(80),
    minHeight: scale(60),
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
    borderRadius: radius.sheet,
  },
  active: { backgroundColor: colors.green },
});
