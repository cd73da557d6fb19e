import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Box, Icon, type IconName, Text, Touchable } from '../components/ui';
import { useAppTheme } from '../theme/theme';

const TAB_ICONS: Record<string, IconName> = {
  Today: 'home',
  Orders: 'assignment',
  Calendar: 'calendar-month',
  Menu: 'grid-view',
};
const CENTER_BUTTON_SIZE = 56;
const TABS_BEFORE_CENTER = 2;

/** Four tabs around a raised New Order button. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name, undefined, { merge: true })}
        flex={1}
        minHeight={60}
        alignItems="center"
        justifyContent="center"
        gap="xxs"
      >
        <Icon name={TAB_ICONS[route.name] ?? 'circle'} size={26} color={color} />
        <Text variant="micro" color={color} maxFontSizeMultiplier={1.2}>
          {route.name}
        </Text>
      </Touchable>
    );
  });
  const centerStyle = { marginLeft: -CENTER_BUTTON_SIZE / 2, boxShadow: `0 4px 12px ${colors.shadow}` };
  return (
    <Box bg="surface" borderTopWidth={1} borderColor="border" style={{ paddingBottom: insets.bottom }}>
      <Box role="tablist" flexDirection="row">
        {tabs.slice(0, TABS_BEFORE_CENTER)}
        <Box flex={1} />
        {tabs.slice(TABS_BEFORE_CENTER)}
      </Box>
      <Box position="absolute" top={-18} left="50%" borderRadius="round" style={centerStyle}>
        <Touchable
          aria-label="Add an order"
          onPress={() => navigation.navigate('NewOrder')}
          width={CENTER_BUTTON_SIZE}
          height={CENTER_BUTTON_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="round"
          bg="feature"
        >
          <Icon name="add" size={30} color="featureAccent" />
        </Touchable>
      </Box>
    </Box>
  );
}
