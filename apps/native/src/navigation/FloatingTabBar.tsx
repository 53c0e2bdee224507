import { spacing } from '@jabstep/design-tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { useBottomInset } from '../ui/Screen';
import { ShapeBackground } from '../ui/ShapeBackground';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TAB_DEFINITIONS, type TabName } from './tabDefinitions';

export const TAB_BAR_HEIGHT = 62;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const bottom = useBottomInset();
  const stackDepth = state.routes[state.index]?.state?.index ?? 0;
  if (stackDepth > 0) return null;

  return (
    <Row role="tablist" align="stretch" style={[styles.bar, { bottom }]}>
      <ShapeBackground outline="octagon" fill="panel" stroke="line" />
      {state.routes.map((route, index) => {
        const { rootName, icon } = TAB_DEFINITIONS[route.name as TabName];
        const isSelected = index === state.index;
        const color = isSelected ? 'action' : 'dim';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={rootName}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} size={24} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
              {rootName}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.md, right: spacing.md, height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center' },
});
