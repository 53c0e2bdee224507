import { applyOpacity, colors, spacing } from '@jabstep/design-tokens';
import { createContext, useContext, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton } from './Button';
import { Row } from './Layout';
import { useBottomInset } from './Screen';
import { Text } from './Text';

/** A modal draws above every view, so sheets hide themselves while the lock screen is up. */
export const IsAppCoveredContext = createContext(false);

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the height constant while the content changes, as during a search. */
  isTall?: boolean;
  children: ReactNode;
}

/** Open while it is mounted. iOS shows one modal at a time, so do not open a menu over a sheet. */
export function BottomSheet({ title, onClose, isTall, children }: BottomSheetProps) {
  const bottomInset = useBottomInset();
  return (
    <Modal
      visible={!useContext(IsAppCoveredContext)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, isTall && styles.tall, { paddingBottom: bottomInset }]}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: applyOpacity('page', 0.8) },
  sheet: {
    maxHeight: '85%',
    borderTopWidth: 2,
    borderTopColor: colors.action,
    backgroundColor: colors.panel,
  },
  tall: { height: '85%' },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
