import { colors } from '@jabstep/design-tokens';
import { parseLink, type LinkTarget } from '@jabstep/shared';
import { focusManager } from '@tanstack/react-query';
import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSuccessHaptic } from '../../lib/haptics';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ShapeBackground } from '../../ui/ShapeBackground';

export function Scanner({ onScan }: { onScan: (target: LinkTarget) => void }) {
  const { device, settings } = useServices();
  const { uid } = useSession();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [problem, setProblem] = useState<string>();
  // The camera reports a code on every frame until this screen closes.
  const hasScanned = useRef(false);

  // The user may come back from the system settings with the permission granted.
  useEffect(() => focusManager.subscribe(() => void refreshPermission()), [refreshPermission]);

  function handleCode({ data }: { data: string }) {
    if (hasScanned.current) return;
    const target = parseLink(settings.linkUrl, data);
    if (!target) {
      setProblem('That is not a Jabstep code.');
    } else if (target.id === uid) {
      setProblem('That is your own code. Scan your opponent’s.');
    } else {
      hasScanned.current = true;
      playSuccessHaptic();
      onScan(target);
    }
  }

  if (permission?.status === PermissionStatus.DENIED) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Camera is off"
        message="Allow the camera in your phone's settings to scan codes. You can still search by name."
        action={{ label: 'Open settings', onPress: device.openSettings }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {permission?.granted && (
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={handleCode}
            onMountError={() => setProblem('The camera could not start. Search by name instead.')}
          />
        )}
        <View style={styles.target}>
          <ShapeBackground outline="octagon" stroke="action" />
        </View>
      </View>
      <Notice
        color={problem ? 'down' : 'action'}
        icon="qrcode-scan"
        message={problem ?? 'Point the camera at a Jabstep code.'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.panel },
  target: { position: 'absolute', inset: '14%' },
});
