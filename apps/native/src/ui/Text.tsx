import { colors, typography, type ColorName, type TypographyName } from '@jabstep/design-tokens';
import { Text as BaseText, StyleSheet, type TextProps as BaseTextProps } from 'react-native';

const LARGE_FONT_SIZE = 18;

interface TextProps extends BaseTextProps {
  variant?: TypographyName;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', isCentered, style, ...props }: TextProps) {
  const variantStyle = typography[variant];
  return (
    <BaseText
      // Display type is already large, so it scales less than body text.
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.25 : 2}
      style={[
        styles.text,
        variantStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: 'center' } });
