import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { useFontScale, useMaxFontScale } from '../theme/font-scale';
import { themedStyles } from '../theme/styles';
import { type TextVariant, type Tone, typeScale } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isStrong?: boolean;
  isCentred?: boolean;
}

const han = /[\u3400-\u9fff]/;

function hasHan(children: ReactNode): boolean {
  return typeof children === 'string' ? han.test(children) : Array.isArray(children) && children.some(hasHan);
}

/** Chinese needs taller lines than Latin text, so the line height follows the words and not the interface. */
export function Text({
  variant = 'body',
  tone = 'ink',
  isStrong,
  isCentred,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useColors()[tone];
  const size = sizes[`${variant} ${hasHan(props.children) ? 'han' : 'latin'}`];
  const maxFontScale = useMaxFontScale();
  const fontScale = useFontScale();
  return (
    <NativeText
      // Display type may grow only half as much, or its words would not fit a line.
      maxFontSizeMultiplier={variant === 'display' ? (1 + maxFontScale) / 2 : maxFontScale}
      // Enlarged text gets more lines, so that it is truncated at about the same word.
      numberOfLines={numberOfLines && Math.round(numberOfLines * fontScale)}
      {...props}
      style={[size, color, isStrong && styles.strong, isCentred && styles.centred, style]}
    />
  );
}

const sizes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).flatMap(([variant, scale]) =>
      (['latin', 'han'] as const).map((script): [string, TextStyle] => [
        `${variant} ${script}`,
        { fontSize: scale[script][0], lineHeight: scale[script][1], fontWeight: scale.weight, flexShrink: 1 },
      ]),
    ),
  ),
);

const useColors = themedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({ strong: { fontWeight: '600' }, centred: { textAlign: 'center' } });
