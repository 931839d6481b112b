import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { useFontScale, useMaxFontScale } from '../theme/font-scale';
import { themedStyles } from '../theme/styles';
import { radius, space, touchTarget } from '../theme/tokens';
import type { Option } from './Choices';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two to four views or modes. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  // An equal share of a narrow screen can be shorter than one word.
  const segmentWidth = useFontScale() > 1 || options.length > 2 ? styles.labelWidth : styles.equalWidth;
  const maxFontScale = useMaxFontScale('pinned');
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          label={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, segmentWidth, option.value === value && styles.selected]}
        >
          <Text
            variant="label"
            tone={option.value === value ? 'ink' : 'muted'}
            isCentred
            maxFontSizeMultiplier={maxFontScale}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: palette.inset,
  },
  segment: {
    justifyContent: 'center',
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    borderWidth: 3,
    borderColor: palette.inset,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, maxWidth: '100%' },
  selected: { backgroundColor: palette.raised },
}));
