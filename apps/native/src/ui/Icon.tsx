import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, type ColorName } from '@jabstep/design-tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function Icon({
  name,
  color = 'dim',
  size = 22,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}) {
  return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
