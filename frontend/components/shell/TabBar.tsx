import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HouseIcon, SearchIcon, UserIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

export const TABS = [
  { name: '(feed)', title: 'Feed', icon: HouseIcon },
  { name: '(search)', title: 'Search', icon: SearchIcon },
  { name: '(profile)', title: 'Profile', icon: UserIcon },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(themedStyles);
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // On the selected tab, this event pops the stack or scrolls its list to the top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName) navigation.navigate(name);
  }

  return (
    <Row
      role="tablist"
      gap="sm"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ name, title, icon }) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon icon={icon} color={isSelected ? 'accentText' : 'textTertiary'} />
            <Text variant="captionStrong" color={isSelected ? 'text' : 'textTertiary'} compact>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.raised },
}));
