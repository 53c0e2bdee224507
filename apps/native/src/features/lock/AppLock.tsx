import { colors } from '@jabstep/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IsAppCoveredContext } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Logo } from '../../ui/Logo';
import { Text } from '../../ui/Text';
import { useAppLock } from './useAppLock';

/** `isEnabled` is `undefined` until the player's setting is known. */
export function AppLock({
  isEnabled,
  children,
}: {
  isEnabled: boolean | undefined;
  children: ReactNode;
}) {
  const { isLocked, isCovered, requestUnlock } = useAppLock(isEnabled);
  return (
    <IsAppCoveredContext value={isCovered}>
      {/* A flattened view would reparent the native navigator each time `aria-hidden` changes. */}
      <Column isFlexible collapsable={false} aria-hidden={isCovered}>
        {children}
      </Column>
      {isCovered && (
        <Column align="center" justify="center" gap="xl" style={styles.cover}>
          <Logo size={128} />
          {isLocked && (
            <Text variant="heading" role="heading">
              Jabstep is locked
            </Text>
          )}
          {isLocked && (
            <Button label="Unlock" icon="face-recognition" onPress={() => void requestUnlock()} />
          )}
        </Column>
      )}
    </IsAppCoveredContext>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});
