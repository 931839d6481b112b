import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../theme/font-scale';
import { usePalette } from '../theme/styles';
import type { Tone } from '../theme/tokens';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle every icon. */
export type IconShape = LucideIcon;

interface IconProps {
  shape: IconShape;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
}

/** Icons up to this size stand inside a line of text, and grow at half of its rate. */
const maxInlineSize = 18;

/** Memoised, because Lucide rebuilds the SVG's elements on every render. */
export const Icon = memo(function Icon({
  shape: Shape,
  size = 20,
  tone = 'ink',
  isFilled,
}: IconProps): ReactNode {
  const color = usePalette()[tone];
  const fontScale = useFontScale();
  const scaledSize = size <= maxInlineSize ? (size * (1 + fontScale)) / 2 : size;
  return (
    <Shape
      aria-hidden
      size={scaledSize}
      color={color}
      fill={isFilled ? color : 'none'}
      strokeWidth={size > 28 ? 1.5 : 1.9}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
