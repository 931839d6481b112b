import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/styles';
import { radius, touchTarget } from '../theme/tokens';

type Range = [lower: number, upper: number];

interface ThumbProps {
  label: string;
  value: number;
  bounds: Range;
  offset: number;
  stepWidth: number;
  onChange: (value: number) => void;
}

function Thumb({ label, value, bounds: [min, max], offset, stepWidth, onChange }: ThumbProps): ReactNode {
  const styles = useStyles();
  const dragStart = useRef({ pageX: 0, value });
  const setValue = (next: number): void => onChange(Math.min(max, Math.max(min, Math.round(next))));

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={String(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        setValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        dragStart.current = { pageX: nativeEvent.pageX, value };
        // On Android, true keeps a surrounding ScrollView from taking over the gesture.
        return true;
      }}
      onResponderMove={({ nativeEvent }) =>
        setValue(dragStart.current.value + (nativeEvent.pageX - dragStart.current.pageX) / stepWidth)
      }
      style={[styles.thumbTarget, { left: offset }]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

interface RangeSliderProps {
  labels: [lower: string, upper: string];
  bounds: Range;
  value: Range;
  onChange: (value: Range) => void;
}

/** Selects a range of integers. With equal values the thumbs are side by side, so both stay reachable. */
export function RangeSlider({
  labels,
  bounds: [min, max],
  value: [lower, upper],
  onChange,
}: RangeSliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const stepWidth = Math.max(1, width - 2 * touchTarget) / (max - min);
  const lowerOffset = (lower - min) * stepWidth;
  const upperOffset = (upper - min) * stepWidth + touchTarget;

  return (
    <View style={styles.slider} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.track}>
        <View style={[styles.selection, { marginLeft: lowerOffset, width: upperOffset - lowerOffset }]} />
      </View>
      <Thumb
        label={labels[0]}
        value={lower}
        bounds={[min, upper]}
        offset={lowerOffset}
        stepWidth={stepWidth}
        onChange={(next) => onChange([next, upper])}
      />
      <Thumb
        label={labels[1]}
        value={upper}
        bounds={[lower, max]}
        offset={upperOffset}
        stepWidth={stepWidth}
        onChange={(next) => onChange([lower, next])}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slider: { height: touchTarget, justifyContent: 'center', userSelect: 'none' },
  track: { marginHorizontal: touchTarget / 2, borderRadius: radius.round, backgroundColor: palette.hairline },
  selection: { height: 4, backgroundColor: palette.ink },
  thumbTarget: {
    position: 'absolute',
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.ink,
    backgroundColor: palette.surface,
  },
}));
