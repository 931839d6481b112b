import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { themedStyles } from '../theme/styles';
import { radius, space, touchTarget } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconShape;
  /** Makes it a checkbox, unless `role` says otherwise. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'ink';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon shape={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.sheet,
    backgroundColor: palette.inset,
  },
  selected: { backgroundColor: palette.ink },
  label: { flexShrink: 1, fontWeight: '500' },
}));
