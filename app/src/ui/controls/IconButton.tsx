import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { themedStyles } from '../theme/styles';
import { radius, type Tone, touchTarget } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconShape;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** A disc behind the icon. Over a photo, use `surface` or `scrim`. */
  ground?: 'surface' | 'inset' | 'brand' | 'scrim';
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const toneOn = { surface: 'ink', inset: 'ink', brand: 'onAccent', scrim: 'white' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  ground,
  isFilled,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const iconElement = (
    <Icon
      shape={icon}
      size={ground ? 19 : 23}
      tone={tone ?? toneOn[ground ?? 'surface']}
      isFilled={isFilled}
    />
  );
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      {ground ? <View style={[styles.disc, styles[ground]]}>{iconElement}</View> : iconElement}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  surface: { backgroundColor: palette.surface },
  inset: { backgroundColor: palette.inset },
  brand: { backgroundColor: palette.brand },
  scrim: { backgroundColor: palette.scrim },
}));
