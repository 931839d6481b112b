import type { PhotoSize } from '@expat/contract/media';
import type { VenueSummary } from '@expat/contract/venues';
import type { ReactNode } from 'react';
import { type ImageStyle, type StyleProp, StyleSheet, View } from 'react-native';
import { FontScaleLimit, Icon, Picture, radius, Text, tintOf, usePalette } from '../../ui';
import { categoryIcons, categoryTones } from './category-styles';
import { getVenueName, type NamedVenue } from './venue-names';

interface VenuePictureProps {
  venue: NamedVenue & Pick<VenueSummary, 'category' | 'cover'>;
  size: PhotoSize;
  /** False for a picture so small that the category icon would overlap the initial. */
  hasIcon?: boolean;
  /** Sets the dimensions. */
  style?: StyleProp<ImageStyle>;
}

function getInitial(venue: NamedVenue): string {
  return /[\p{L}\p{N}]/u.exec(getVenueName(venue, 'zh'))?.[0].toUpperCase() ?? '';
}

/** The cover photo or, without one, the first character of the name as a stamp on the category's tint. */
export function VenuePicture({ venue, size, hasIcon = true, style }: VenuePictureProps): ReactNode {
  const palette = usePalette();
  if (venue.cover) return <Picture photo={venue.cover} size={size} style={style} />;

  const tone = categoryTones[venue.category];
  const isThumb = size === 'thumb';
  const border = { borderColor: palette[tone] };
  const initial = (
    <Text tone={tone} isStrong style={isThumb ? styles.smallInitial : styles.initial}>
      {getInitial(venue)}
    </Text>
  );

  return (
    <FontScaleLimit limit="fixed">
      <View aria-hidden style={[styles.frame, { backgroundColor: palette[tintOf(tone)] }, style]}>
        {hasIcon && (
          <View style={isThumb ? styles.badge : styles.watermark}>
            <Icon shape={categoryIcons[venue.category]} size={isThumb ? 16 : 116} tone={tone} />
          </View>
        )}
        {isThumb ? (
          initial
        ) : (
          <View style={[styles.outerRing, border]}>
            <View style={[styles.innerRing, border]}>{initial}</View>
          </View>
        )}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  watermark: {
    position: 'absolute',
    right: -22,
    bottom: -22,
    opacity: 0.14,
    transform: [{ rotate: '-12deg' }],
  },
  badge: { position: 'absolute', right: 6, bottom: 6, opacity: 0.75 },
  outerRing: { padding: 3, borderWidth: 2, borderRadius: radius.round, transform: [{ rotate: '-8deg' }] },
  innerRing: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.round,
  },
  initial: { fontSize: 38, lineHeight: 50 },
  smallInitial: { fontSize: 26, lineHeight: 34 },
});
