import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FormPhoto } from '../../data';
import { Picture, radius, space, Touchable } from '../../ui';
import { getDisplayAspectRatio } from './aspect-ratio';
import { PhotoViewer } from './PhotoViewer';
import { useStrings } from './strings';
import { Tiles } from './Tiles';

interface PhotoGridProps {
  photos: FormPhoto[];
  /** Forces three columns of thumbnails. */
  isCompact?: boolean;
}

/** One photo large, four as two by two, otherwise three across. A press opens the viewer. */
export function PhotoGrid({ photos, isCompact }: PhotoGridProps): ReactNode {
  const t = useStrings();
  const [viewedIndex, setViewedIndex] = useState<number>();
  if (photos.length === 0) return null;

  const isSingle = photos.length === 1 && !isCompact;
  const tiles = photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      label={t('photoNumber', { number: index + 1, total: photos.length })}
      onPress={() => setViewedIndex(index)}
      style={isSingle ? { aspectRatio: getDisplayAspectRatio(photo) } : styles.tile}
    >
      <Picture
        photo={photo}
        size={isSingle ? 'card' : 'thumb'}
        style={[styles.tile, isSingle && styles.single]}
      />
    </Touchable>
  ));

  return (
    <>
      {isSingle ? (
        tiles
      ) : (
        <Tiles columns={photos.length === 4 && !isCompact ? 2 : 3} gap={space.xs}>
          {tiles}
        </Tiles>
      )}
      {viewedIndex !== undefined && (
        <PhotoViewer photos={photos} startAt={viewedIndex} onClose={() => setViewedIndex(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: space.sm },
  single: { borderRadius: radius.field },
});
