import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconShape } from '../content/Icon';
import { space } from '../theme/tokens';
import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconShape;
}

interface ChoicesProps<Value, Chosen> {
  label: string;
  options: Option<Value>[];
  value: Chosen | null | undefined;
  onChange: (value: Chosen) => void;
}

export function ChooseOne<Value>({ label, options, value, onChange }: ChoicesProps<Value, Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function ChooseMany<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value, Value[]>): ReactNode {
  const chosen = value ?? [];
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={chosen.includes(option.value)}
          onPress={() => onChange(toggled(chosen, option.value))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
