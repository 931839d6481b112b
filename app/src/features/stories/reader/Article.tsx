import { type Block, getBlockText, isMediaBlock } from '@expat/contract/story-body/blocks';
import type { VenueSummary } from '@expat/contract/venues';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { FormPhoto, FormVideo } from '../../../data';
import {
  Column,
  gutter,
  Picture,
  radius,
  Section,
  space,
  Text,
  Touchable,
  useDialogs,
  useOpenUrl,
} from '../../../ui';
import { PhotoViewer, VideoPlayer } from '../../media';
import { SaveVenueButton, VenueRow } from '../../venues';
import { useStrings } from '../strings';
import { type Script, TextBlockView } from './TextBlockView';

const minPhotoAspectRatio = 2 / 3;
const maxPhotoAspectRatio = 4;

interface ArticleProps {
  title: string;
  cover: FormPhoto | null;
  blocks: Block[];
  photos: FormPhoto[];
  videos: FormVideo[];
  venues: VenueSummary[];
  /** Shown above the cover. */
  header: ReactNode;
  byline?: ReactNode;
}

/** One script for the whole story, so that a Chinese name in an English paragraph does not change its size. */
function detectScript(blocks: Block[]): Script {
  const sample = blocks.slice(0, 10).map(getBlockText).join('');
  return (sample.match(/[\u3400-\u9fff]/g)?.length ?? 0) > sample.length / 5 ? 'han' : 'latin';
}

function computeItemNumbers(blocks: Block[]): number[] {
  let itemNumber = 0;
  return blocks.map(({ type }) => (itemNumber = type === 'numberedItem' ? itemNumber + 1 : 0));
}

/** A story drawn with native components, for the reader and the editor's preview. Blocks mount as they near the screen. */
export function Article({
  title,
  cover,
  blocks,
  photos,
  videos,
  venues,
  header,
  byline,
}: ArticleProps): ReactNode {
  const t = useStrings();
  const openUrl = useOpenUrl();
  const { confirm } = useDialogs();
  const [viewedPhoto, setViewedPhoto] = useState<FormPhoto>();
  const script = useMemo(() => detectScript(blocks), [blocks]);
  const itemNumbers = useMemo(() => computeItemNumbers(blocks), [blocks]);
  const orderedPhotos = useMemo(
    () => blocks.filter(isMediaBlock).flatMap(({ mediaId }) => photos.filter(({ id }) => id === mediaId)),
    [blocks, photos],
  );

  // A link's text can say anything, so its real address is shown first.
  function handlePressLink(url: string): void {
    confirm({
      title: t('openLink'),
      message: url,
      confirmLabel: t('openInBrowser'),
      onConfirm: () => openUrl(url),
    });
  }

  function renderBlock(block: Block, index: number): ReactNode {
    if (!isMediaBlock(block)) {
      return (
        <TextBlockView
          block={block}
          script={script}
          itemNumber={itemNumbers[index] ?? 0}
          onPressLink={handlePressLink}
        />
      );
    }
    const video = videos.find(({ id }) => id === block.mediaId);
    const photo = photos.find(({ id }) => id === block.mediaId);
    const aspectRatio =
      photo && Math.min(Math.max(photo.width / photo.height, minPhotoAspectRatio), maxPhotoAspectRatio);
    return (
      <View style={styles.media}>
        {video && <VideoPlayer video={video} />}
        {photo && (
          <Touchable label={t('openPhoto')} onPress={() => setViewedPhoto(photo)}>
            <Picture photo={photo} size="card" style={[styles.photo, { aspectRatio }]} />
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <>
      <FlatList
        data={blocks}
        renderItem={({ item, index }) => <>{renderBlock(item, index)}</>}
        windowSize={9}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            {header}
            {cover && <Picture photo={cover} size="card" style={styles.cover} />}
            <Text variant="display" role="heading" selectable>
              {title.trim() || t('untitled')}
            </Text>
            {byline}
          </Column>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {venues.length > 0 && (
              <Section title={t('taggedVenues')}>
                {venues.map((venue) => (
                  <VenueRow key={venue.id} venue={venue} trailing={<SaveVenueButton venue={venue} />} />
                ))}
              </Section>
            )}
          </View>
        }
      />
      {viewedPhoto && (
        <PhotoViewer
          photos={orderedPhotos}
          startAt={orderedPhotos.findIndex(({ id }) => id === viewedPhoto.id)}
          onClose={() => setViewedPhoto(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingHorizontal: gutter + space.xs,
    paddingBottom: space.xxl,
  },
  header: { paddingTop: space.xs, paddingBottom: space.md },
  cover: { aspectRatio: 4 / 3, borderRadius: radius.card },
  media: { paddingVertical: space.md },
  photo: { borderRadius: radius.field },
  footer: { paddingTop: space.xl },
});
