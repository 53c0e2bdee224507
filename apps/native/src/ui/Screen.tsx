import { colors, spacing } from '@jabstep/design-tokens';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, useIsFirstInStack, type ScreenHeaderProps } from './ScreenHeader';

/** The height that the floating tab bar covers on the first screen of each tab. */
export const TabBarClearanceContext = createContext(0);

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** The main actions, pinned under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` if `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const tabBarClearance = useContext(TabBarClearanceContext);
  const bottomInset = useBottomInset() + (useIsFirstInStack() ? tabBarClearance : 0);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerView = footer ? (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl * 2}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <View style={styles.body}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
  },
});
