import { colors } from '@jabstep/design-tokens';
import { StyleSheet, View } from 'react-native';
import { useServices, type MapProps } from '../../lib/services';

export function MapFrame(props: MapProps) {
  const { MapView } = useServices().device;
  return (
    <View style={styles.frame}>
      <MapView {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 240,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
});
