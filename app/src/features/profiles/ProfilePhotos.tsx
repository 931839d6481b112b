import type { PublicProfile } from '@expat/contract/profiles';
import Expand from 'lucide-react-native/icons/expand';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { IconButton, Picture, radius, Row, space, themedStyles, Touchable } from '../../ui';
import { PhotoViewer } from '../media';
import { useStrings } from './strings';

interface ProfilePhotosProps {
  photos: PublicProfile['photos'];
  isExpandable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A 4:5 photo. Pressing either half changes the photo, which leaves horizontal swipes to the People stack. */
export function ProfilePhotos({ photos, isExpandable, style }: ProfilePhotosProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setViewerOpen] = useState(false);
  const photo = photos[index] ?? photos[0];
  const movePhoto = (offset: number): void => setIndex((index + offset + photos.length) % photos.length);
  if (!photo) return null;

  return (
    <View style={[styles.frame, style]}>
      <Picture photo={photo} size="card" style={styles.photo} />
      {photos.length > 1 && (
        <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
          <Touchable label={t('previousPhoto')} onPress={() => movePhoto(-1)} style={styles.half} />
          <Touchable label={t('nextPhoto')} onPress={() => movePhoto(1)} style={styles.half} />
          <Row gap="xs" style={styles.indicator}>
            {photos.map(({ id }) => (
              <View key={id} style={[styles.dot, id === photo.id && styles.activeDot]} />
            ))}
          </Row>
        </Row>
      )}
      {isExpandable && (
        <IconButton
          icon={Expand}
          label={t('expandPhoto')}
          ground="scrim"
          onPress={() => setViewerOpen(true)}
          style={styles.expand}
        />
      )}
      {isViewerOpen && (
        <PhotoViewer photos={photos} startAt={photos.indexOf(photo)} onClose={() => setViewerOpen(false)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 4 / 5 },
  expand: { position: 'absolute', right: space.sm, bottom: space.sm },
  half: { flex: 1 },
  indicator: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, opacity: 0.55, backgroundColor: palette.white },
  activeDot: { width: 16, opacity: 1 },
}));
