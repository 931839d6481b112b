import { feedLimits } from '@expat/contract/feed';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { Button, Column, IconButton, Row, space, Text } from '../../ui';
import { PhotosField, usePickMedia, VideoPlayer } from '../media';
import type { PostDraft } from './post-draft';
import { useStrings } from './strings';

/** Offers photos or a video until one is chosen, since a post cannot have both. */
export function PostMediaField({ form }: { form: UseFormReturn<PostDraft, unknown, unknown> }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const pickMedia = usePickMedia();
  const [photos, video] = useWatch({ control: form.control, name: ['photos', 'video'] });

  function setMedia(media: Partial<Pick<PostDraft, 'photos' | 'video'>>): void {
    form.setValue('photos', media.photos ?? []);
    form.setValue('video', media.video ?? null);
    // Media makes the text optional.
    if (form.getFieldState('text').invalid) void form.trigger('text');
  }

  if (video) {
    return (
      <View>
        <VideoPlayer video={video} />
        <IconButton
          icon={X}
          label={t('removeVideo')}
          ground="scrim"
          onPress={() => setMedia({})}
          style={styles.remove}
        />
      </View>
    );
  }
  if (photos.length > 0) {
    return (
      <PhotosField
        label={common('photos')}
        value={photos}
        most={feedLimits.postPhotos}
        onChange={(value) => setMedia({ photos: value })}
      />
    );
  }
  return (
    <Column gap="sm">
      <Row>
        <Button
          label={t('addPhotos')}
          icon={ImagePlus}
          variant="secondary"
          isCompact
          onPress={() =>
            pickMedia({ kind: 'photo', limit: feedLimits.postPhotos }, (picked) =>
              setMedia({ photos: picked }),
            )
          }
          style={styles.choice}
        />
        <Button
          label={t('addVideo')}
          icon={Video}
          variant="secondary"
          isCompact
          onPress={() => pickMedia({ kind: 'video', limit: 1 }, ([picked]) => setMedia({ video: picked }))}
          style={styles.choice}
        />
      </Row>
      <Text variant="detail" tone="muted">
        {t('mediaHint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, paddingHorizontal: space.sm },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
});
