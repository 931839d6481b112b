import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsLargeText } from '../theme/font-scale';
import { usePalette } from '../theme/styles';
import { type Accent, type Palette, radius, space, type Tone, touchTarget } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary`. */
  variant?: 'primary' | 'secondary' | 'plain';
  tone?: Accent;
  /** Omitted with large text, which needs its width. */
  icon?: IconShape;
  isCompact?: boolean;
  isBusy?: boolean;
  /** Say why, in the label or beside it. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function coloursOf({ variant = 'primary', tone, isDisabled }: ButtonProps): {
  ground?: keyof Palette;
  text: Tone;
} {
  if (variant === 'plain') return { text: isDisabled ? 'muted' : (tone ?? 'brand') };
  if (isDisabled) return { ground: 'inset', text: 'muted' };
  return variant === 'primary'
    ? { ground: tone ?? 'brand', text: 'onAccent' }
    : { ground: 'inset', text: tone ?? 'ink' };
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, icon, isCompact, isBusy, isDisabled, style } = props;
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { ground, text } = coloursOf(props);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        ground ? { backgroundColor: palette[ground] } : styles.plain,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[text]} />
      ) : (
        icon && !isLargeText && <Icon shape={icon} size={18} tone={text} />
      )}
      <Text variant={isCompact || !ground ? 'label' : 'title'} tone={text} isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    minWidth: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  compact: { minHeight: touchTarget },
  plain: { minHeight: touchTarget, paddingHorizontal: space.sm },
});
