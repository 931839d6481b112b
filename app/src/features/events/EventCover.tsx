import type { EventKind, EventSummary } from '@expat/contract/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { type ImageStyle, type StyleProp, StyleSheet, View } from 'react-native';
import { type Accent, Icon, type IconShape, Picture, radius, space, tintOf, usePalette } from '../../ui';

export const kindIcons: Record<EventKind, IconShape> = { treat: Gift, connect: Users, other: CalendarDays };
const kindTones: Record<EventKind, Accent> = { treat: 'brand', connect: 'jade', other: 'gold' };

export function EventCover({
  event,
  style,
}: {
  event: EventSummary;
  style?: StyleProp<ImageStyle>;
}): ReactNode {
  const palette = usePalette();
  const tone = kindTones[event.kind];
  if (event.cover) return <Picture photo={event.cover} size="card" style={[styles.cover, style]} />;

  return (
    <View style={[styles.cover, styles.fallback, { backgroundColor: palette[tintOf(tone)] }, style]}>
      <View style={[styles.stamp, { borderColor: palette[tone] }]}>
        <Icon shape={kindIcons[event.kind]} size={40} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9 },
  fallback: { alignItems: 'center', justifyContent: 'center' },
  stamp: {
    padding: space.xl,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    transform: [{ rotate: '-8deg' }],
  },
});
