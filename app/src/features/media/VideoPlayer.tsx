import { useIsFocused } from '@react-navigation/native';
import { atom, useAtom } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Duration } from 'luxon';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { media } from '@expat/contract/media';
import { type FormVideo, isLocal, useServices } from '../../data';
import { useDevice } from '../../ports/device';
import { Icon, radius, space, Text, themedStyles, Touchable } from '../../ui';
import { getDisplayAspectRatio } from './aspect-ratio';
import { useStrings } from './strings';

/** Only one player is active at a time. */
const activePlayerIdAtom = atom<string | null>(null);

function formatDuration(seconds: number): string {
  return Duration.fromObject({ seconds: Math.max(1, Math.round(seconds)) }).toFormat('m:ss');
}

interface VideoPlayerProps {
  video: FormVideo;
  /** A moderation case that contains the video, which keeps it playable after it is hidden. */
  caseId?: string;
}

/** Shows the first frame, and plays when pressed. It pauses when its screen loses focus. */
export function VideoPlayer({ video, caseId }: VideoPlayerProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { api } = useServices();
  const { files, videoPlayback } = useDevice();
  const playerId = useId();
  const isFocused = useIsFocused();
  const [activePlayerId, setActivePlayerId] = useAtom(activePlayerIdAtom);
  const [hasFailed, setHasFailed] = useState(false);
  const isActive = activePlayerId === playerId;
  const uri = isLocal(video)
    ? files.uriOf(video.file)
    : api.urlOf(media.videoFile, { videoId: video.id, caseId });

  useEffect(() => {
    if (isActive && !isFocused) setActivePlayerId(null);
  }, [isActive, isFocused, setActivePlayerId]);

  function handlePlay(): void {
    setHasFailed(false);
    setActivePlayerId(playerId);
  }

  return (
    <View style={[styles.frame, { aspectRatio: getDisplayAspectRatio(video) }]}>
      {!hasFailed && (
        <videoPlayback.VideoView uri={uri} isActive={isActive} onError={() => setHasFailed(true)} />
      )}
      {(hasFailed || !isActive) && (
        <Touchable
          label={t(hasFailed ? 'playbackFailed' : 'playVideo')}
          onPress={handlePlay}
          style={styles.overlay}
        >
          <View style={styles.playButton}>
            <Icon shape={hasFailed ? RotateCw : Play} size={26} tone="white" isFilled={!hasFailed} />
          </View>
          {hasFailed && (
            <Text variant="detail" tone="white" isCentred>
              {t('playbackFailed')}
            </Text>
          )}
          {!isLocal(video) && (
            <View style={styles.duration}>
              <Text variant="detail" tone="white" isStrong>
                {formatDuration(video.seconds)}
              </Text>
            </View>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden', borderRadius: radius.field, backgroundColor: palette.black },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  playButton: { padding: space.lg, borderRadius: radius.round, backgroundColor: palette.scrim },
  duration: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: palette.scrim,
  },
}));
