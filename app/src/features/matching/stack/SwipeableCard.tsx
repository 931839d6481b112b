import type { Decision } from '@expat/contract/matching';
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { type Accent, radius, space, Text, themedStyles, useMotionMs, usePalette } from '../../../ui';
import { useStrings } from '../strings';
import { classifySwipe, isHorizontalDrag, swipeDistance } from './swipe-gesture';

export interface SwipeHandle {
  swipeCard: (decision: Decision) => void;
}

interface SwipeableCardProps {
  ref?: Ref<SwipeHandle>;
  isTop: boolean;
  canLike: boolean;
  likeTone: Accent;
  /** Called once the card has left the screen. */
  onSwiped: (decision: Decision) => void;
  children: ReactNode;
}

const exitDistance = 560;
const directions = { like: 1, pass: -1 };

export function SwipeableCard({
  ref,
  isTop,
  canLike,
  likeTone,
  onSwiped,
  children,
}: SwipeableCardProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const palette = usePalette();
  const duration = useMotionMs();
  const [translateX] = useState(() => new Animated.Value(0));
  const [decision, setDecision] = useState<Decision>();
  const handleSwiped = useEffectEvent(onSwiped);

  useImperativeHandle(ref, () => ({ swipeCard: (next) => setDecision((current) => current ?? next) }), []);

  useEffect(() => {
    if (!decision) return;
    const toValue = directions[decision] * exitDistance;
    Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start(() =>
      handleSwiped(decision),
    );
  }, [decision, duration, translateX]);

  const { panHandlers } = useMemo(() => {
    const resetPosition = (): void =>
      Animated.timing(translateX, { toValue: 0, duration, useNativeDriver: true }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, gesture) => isHorizontalDrag(gesture),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
      onPanResponderTerminate: resetPosition,
      onPanResponderRelease(_event, gesture) {
        const swiped = classifySwipe(gesture);
        if (swiped === 'pass' || (swiped === 'like' && canLike)) setDecision(swiped);
        else resetPosition();
      },
    });
  }, [canLike, duration, translateX]);

  function renderStamp(value: Decision, tone: Accent | 'muted'): ReactNode {
    const opacity = translateX.interpolate({
      inputRange: [-swipeDistance, 0, swipeDistance],
      outputRange: value === 'like' ? [0, 0, 1] : [1, 0, 0],
      extrapolate: 'clamp',
    });
    return (
      <Animated.View
        aria-hidden
        style={[styles.stamp, styles[value], { opacity, borderColor: palette[tone] }]}
      >
        <Text variant="display" tone={tone}>
          {t(value)}
        </Text>
      </Animated.View>
    );
  }

  const rotate = translateX.interpolate({ inputRange: [0, exitDistance], outputRange: ['0deg', '16deg'] });
  return (
    <Animated.View
      {...panHandlers}
      aria-hidden={!isTop}
      style={[
        StyleSheet.absoluteFill,
        (!isTop || decision) && styles.inactive,
        { transform: [{ translateX }, { rotate }] },
      ]}
    >
      <View style={styles.content}>{children}</View>
      {renderStamp('like', likeTone)}
      {renderStamp('pass', 'muted')}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { flex: 1, userSelect: 'none' },
  inactive: { pointerEvents: 'none' },
  stamp: {
    position: 'absolute',
    top: space.xxl + space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 3,
    borderRadius: radius.field,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
  like: { left: space.xl, transform: [{ rotate: '-12deg' }] },
  pass: { right: space.xl, transform: [{ rotate: '12deg' }] },
}));
