import { colors, spacing } from '@jabstep/design-tokens';
import { createWebLink, type LinkTarget } from '@jabstep/shared';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../lib/services';

export function LinkQrCode({
  label,
  target,
  size = 216,
}: {
  label: string;
  target: LinkTarget;
  size?: number;
}) {
  const { settings } = useServices();
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode
        value={createWebLink(settings.linkUrl, target)}
        size={size}
        color={colors.page}
        backgroundColor={colors.ink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', padding: spacing.md, backgroundColor: colors.ink },
});
