import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import Expand from 'lucide-react-native/icons/expand';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode, useState } from 'react';
import type { FormPhoto } from '../../data';
import {
  Field,
  type FieldProps,
  Icon,
  IconButton,
  maxFontScales,
  Picture,
  radius,
  space,
  Text,
  themedStyles,
  Touchable,
  useDialogs,
} from '../../ui';
import { PhotoViewer } from './PhotoViewer';
import { useStrings } from './strings';
import { Tiles } from './Tiles';
import { usePickMedia } from './use-pick-media';

interface PhotosFieldProps extends FieldProps {
  value: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
  most: number;
}

export function PhotosField({ value: photos, onChange, most, ...field }: PhotosFieldProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const pickMedia = usePickMedia();
  const { showMenu } = useDialogs();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const getPhotoLabel = (index: number): string =>
    t('photoNumber', { number: index + 1, total: photos.length });
  const omitPhoto = (photo: FormPhoto): FormPhoto[] => photos.filter(({ id }) => id !== photo.id);

  function handlePhotoPress(photo: FormPhoto, index: number): void {
    if (index === 0) return setViewedIndex(index);
    showMenu({
      title: getPhotoLabel(index),
      items: [
        { label: t('view'), icon: Expand, onPress: () => setViewedIndex(index) },
        { label: t('moveToFront'), icon: ArrowUpLeft, onPress: () => onChange([photo, ...omitPhoto(photo)]) },
      ],
    });
  }

  const counter = most > 1 && (
    <Text variant="detail" tone="muted">
      {photos.length}/{most}
    </Text>
  );
  return (
    <Field {...field} note={counter}>
      <Tiles columns={3} gap={space.sm}>
        {photos.map((photo, index) => (
          <Fragment key={photo.id}>
            <Touchable
              label={getPhotoLabel(index)}
              onPress={() => handlePhotoPress(photo, index)}
              style={styles.tile}
            >
              <Picture photo={photo} size="thumb" style={styles.tile} />
            </Touchable>
            <IconButton
              icon={X}
              label={t('removePhoto', { number: index + 1 })}
              ground="scrim"
              onPress={() => onChange(omitPhoto(photo))}
              style={styles.remove}
            />
          </Fragment>
        ))}
        {photos.length < most && (
          <Touchable
            label={t('addPhoto')}
            onPress={() =>
              pickMedia({ kind: 'photo', limit: most - photos.length }, (picked) =>
                onChange([...photos, ...picked]),
              )
            }
            style={[styles.tile, styles.add]}
          >
            <Icon shape={ImagePlus} size={26} tone="muted" />
            <Text variant="detail" tone="muted" isCentred maxFontSizeMultiplier={maxFontScales.chrome}>
              {t('addPhoto')}
            </Text>
          </Touchable>
        )}
      </Tiles>
      {viewedIndex !== undefined && (
        <PhotoViewer photos={photos} startAt={viewedIndex} onClose={() => setViewedIndex(undefined)} />
      )}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { flex: 1, borderRadius: radius.field },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
}));
