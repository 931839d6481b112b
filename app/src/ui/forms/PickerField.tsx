import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { themedStyles } from '../theme/styles';
import { radius, space } from '../theme/tokens';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | null | undefined;
  placeholder: string;
  icon?: IconShape;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet: a city, a venue, a person. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${valueText || placeholder}`}
        onPress={() => onPress()}
        style={styles.box}
      >
        {icon && <Icon shape={icon} size={19} tone="muted" />}
        <Text tone={valueText ? 'ink' : 'muted'} numberOfLines={2} style={styles.value}>
          {valueText || placeholder}
        </Text>
        <Icon shape={ChevronDown} size={18} tone="muted" />
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  value: { flex: 1 },
}));
