import type { Photo } from '@expat/contract/media';
import type { VenueSummary } from '@expat/contract/venues';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, gutter, Picture, radius, Rail, space, Touchable } from '../../../ui';
import { PhotoViewer } from '../../media';
import { VenuePicture } from '../../venues';
import { useStrings } from '../strings';

const height = 212;
const thumbSize = (height - space.xs) / 2;

/** The first photo large, the rest as columns of two thumbnails. Without photos, the category artwork. */
export function Gallery({ venue, photos }: { venue: VenueSummary; photos: Photo[] }): ReactNode {
  const t = useStrings();
  const contentWidth = useWindowDimensions().width - 2 * gutter;
  const [viewedIndex, setViewedIndex] = useState<number>();
  // The columns beyond the screen's edge stay out of the first render.
  const maxColumnCount = useDeferredValue(Infinity, 2);
  const [first, ...others] = photos;
  // The cover may come from a review that this viewer cannot see.
  if (!first) return <VenuePicture venue={{ ...venue, cover: null }} size="card" style={styles.artwork} />;

  const renderTile = (photo: Photo): ReactNode => (
    <Touchable
      key={photo.id}
      label={t('photo', { number: photos.indexOf(photo) + 1, total: photos.length })}
      onPress={() => setViewedIndex(photos.indexOf(photo))}
      style={styles.tile}
    >
      <Picture photo={photo} size={photo === first ? 'card' : 'thumb'} style={styles.tile} />
    </Touchable>
  );
  const columns = Array.from({ length: Math.ceil(others.length / 2) }, (_, index) =>
    others.slice(2 * index, 2 * index + 2),
  );
  // With a second column, part of it stays visible to show that the gallery scrolls.
  const visibleColumnCount = Math.min(columns.length, 1.15);

  return (
    <>
      <Rail gap="xs">
        <Column style={{ height, width: contentWidth - visibleColumnCount * (thumbSize + space.xs) }}>
          {renderTile(first)}
        </Column>
        {columns.slice(0, maxColumnCount).map((column, index) => (
          <Column key={index} gap="xs" style={styles.column}>
            {column.map(renderTile)}
          </Column>
        ))}
      </Rail>
      {viewedIndex !== undefined && (
        <PhotoViewer photos={photos} startAt={viewedIndex} onClose={() => setViewedIndex(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 160, borderRadius: radius.card },
  column: { width: thumbSize, height },
  tile: { flex: 1, borderRadius: radius.field },
});
