import { logoSvg } from '@jabstep/design-tokens';
import { SvgXml } from 'react-native-svg';

export function Logo({ size }: { size: number }) {
  return <SvgXml xml={logoSvg} width={size} height={size} aria-hidden />;
}
