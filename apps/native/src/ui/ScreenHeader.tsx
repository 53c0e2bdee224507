import { applyOpacity, colors, shape, spacing } from '@jabstep/design-tokens';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsReconnecting } from '../lib/data/connection';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 14;

export interface ScreenHeaderProps {
  title: string;
  /** Defaults to a back button unless the screen is first in its stack. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function useIsFirstInStack(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[0]?.key === key);
}

export function ScreenHeader({ title, headerLeft, headerRight }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const isFirstInStack = useIsFirstInStack();
  const isReconnecting = useIsReconnecting();
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top + spacing.sm }}>
      <LinearGradient
        colors={[applyOpacity('action', 0.09), applyOpacity('action', 0.01)]}
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.bar}>
        <View style={styles.side}>
          {headerLeft ??
            (!isFirstInStack && (
              <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
            ))}
        </View>
        <Column isFlexible>
          <Text
            variant="title"
            role="heading"
            isCentered
            numberOfLines={1}
            style={title.length > LONG_TITLE_LENGTH && styles.longTitle}
          >
            {title}
          </Text>
        </Column>
        <View style={styles.side}>{headerRight}</View>
      </Row>
      <LinearGradient
        colors={[applyOpacity('action', 0), applyOpacity('action', 0.7), applyOpacity('action', 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.rule}
      />
      {isReconnecting && (
        <Row justify="center" gap="sm" role="status" style={styles.banner}>
          <Icon name="wifi-off" color="ball" size={14} />
          <Text variant="label" color="ball">
            Reconnecting
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, minHeight: 48 },
  side: { minWidth: shape.minTouchTarget },
  longTitle: { letterSpacing: 2 },
  rule: { height: 1.5, marginHorizontal: spacing.lg },
  banner: { padding: spacing.xs, backgroundColor: colors.panel },
});
