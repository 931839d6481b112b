import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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

export function Icon({ shape: Shape, size = 20, tone = 'ink', isFilled }: IconProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <View aria-hidden>
      <Shape size={size} color={color} fill={isFilled ? color : 'none'} strokeWidth={size > 28 ? 1.5 : 1.9} />
    </View>
  );
}
