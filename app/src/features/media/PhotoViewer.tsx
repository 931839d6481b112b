import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormPhoto } from '../../data';
import { useCommonStrings } from '../../i18n';
import { IconButton, Picture, QueuedModal, radius, Row, space, Text, themedStyles } from '../../ui';
import { useStrings } from './strings';

interface PhotoViewerProps {
  photos: FormPhoto[];
  startAt: number;
  /** Set for chat photos. */
  matchId?: string;
  onClose: () => void;
}

/** A full-screen photo pager. It is open while it is mounted. */
export function PhotoViewer({ photos, startAt, matchId, onClose }: PhotoViewerProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const pager = useRef<FlatList<FormPhoto>>(null);
  const [index, setIndex] = useState(startAt);
  const showPhoto = (photoIndex: number): void => pager.current?.scrollToIndex({ index: photoIndex });

  return (
    <QueuedModal label={t('photoNumber', { number: index + 1, total: photos.length })} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.viewer}>
        <FlatList
          ref={pager}
          data={photos}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={startAt}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_photos, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: width * itemIndex,
          })}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <ScrollView maximumZoomScale={4} centerContent style={{ width }}>
              <Picture photo={item} size="full" matchId={matchId} fit="contain" style={{ width, height }} />
            </ScrollView>
          )}
        />
        <IconButton
          icon={X}
          label={common('close')}
          ground="scrim"
          onPress={onClose}
          style={[styles.close, { top: insets.top + space.sm }]}
        />
        {photos.length > 1 && (
          <Row style={[styles.pager, { bottom: insets.bottom + space.lg }]}>
            <IconButton
              icon={ChevronLeft}
              label={t('previousPhoto')}
              tone="white"
              isDisabled={index <= 0}
              onPress={() => showPhoto(index - 1)}
            />
            <Text variant="label" tone="white">
              {index + 1} / {photos.length}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t('nextPhoto')}
              tone="white"
              isDisabled={index >= photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </Row>
        )}
      </View>
    </QueuedModal>
  );
}

const useStyles = themedStyles((palette) => ({
  viewer: { flex: 1, backgroundColor: palette.black },
  close: { position: 'absolute', right: space.sm },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.scrim,
  },
}));
