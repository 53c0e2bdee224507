import { colors, durationsMs, spacing } from '@jabstep/design-tokens';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../lib/toast';
import { IsAppCoveredContext } from './BottomSheet';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 5000;
const HEADER_CLEARANCE = 64;

export function ToastHost() {
  const isAppCovered = useContext(IsAppCoveredContext);
  const toast = useToast((current) => (isAppCovered ? null : current));
  const { top } = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.row)}
      style={[styles.toast, { top: top + HEADER_CLEARANCE }]}
    >
      <Notice
        message={message}
        icon={isError ? 'alert-circle-outline' : 'bell-outline'}
        color={isError ? 'down' : 'action'}
        action={
          <Row>
            {action && (
              <Button
                label={action.label}
                size="small"
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              />
            )}
            <IconButton icon="close" label="Hide message" onPress={hideToast} />
          </Row>
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    boxShadow: `0 6px 24px ${colors.page}`,
  },
});
