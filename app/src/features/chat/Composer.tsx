import { maxMessageLength, messageText } from '@expat/contract/chat';
import { countCharacters } from '@expat/contract/core/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { useIsOnline } from '../../data';
import {
  Column,
  ErrorLine,
  FontScaleLimit,
  IconButton,
  maxFontScales,
  Notice,
  Row,
  space,
  themedStyles,
  touchTarget,
  usePalette,
} from '../../ui';
import { usePickMedia } from '../media';
import { ComposerShortcuts } from './ComposerShortcuts';
import { useStrings } from './strings';
import { useMessageComposer } from './use-message-composer';

const maxPhotosPerPick = 9;
const maxInputHeight = 132;

export function Composer({ matchId }: { matchId: string }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { muted } = usePalette();
  const isOnline = useIsOnline();
  const pickMedia = usePickMedia();
  const { text, setText, submitText, submitContent } = useMessageComposer(matchId);
  const [contentHeight, setContentHeight] = useState(0);
  const minHeight = text ? Math.min(Math.max(contentHeight, touchTarget), maxInputHeight) : touchTarget;
  const length = countCharacters(text.trim());

  function pickPhotos(): void {
    pickMedia({ kind: 'photo', limit: maxPhotosPerPick }, (photos) => {
      for (const photo of photos) submitContent({ kind: 'image', photo: { ...photo, matchId } });
    });
  }

  return (
    <FontScaleLimit limit="pinned">
      <Column hasGutters gap="xs" style={styles.composer}>
        {isOnline ? (
          <ComposerShortcuts
            matchId={matchId}
            onSelectPhrase={(phraseId) => submitContent({ kind: 'phrase', phraseId })}
          />
        ) : (
          <Notice icon={WifiOff} text={t('chatOffline')} />
        )}
        {length > maxMessageLength && <ErrorLine text={t('tooLong', { length, limit: maxMessageLength })} />}
        <Row gap="xs" align="flex-end" style={styles.inputRow}>
          <IconButton
            icon={ImageIcon}
            label={t('sendPhoto')}
            tone="muted"
            isDisabled={!isOnline}
            onPress={pickPhotos}
          />
          <TextInput
            aria-label={t('messageField')}
            placeholder={t('messageField')}
            placeholderTextColor={muted}
            value={text}
            onChangeText={setText}
            readOnly={!isOnline}
            multiline
            maxFontSizeMultiplier={maxFontScales.content}
            onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
            style={[styles.input, { minHeight }]}
          />
          <IconButton
            icon={ArrowUp}
            label={t('send')}
            ground="brand"
            isDisabled={!isOnline || !messageText.safeParse(text).success}
            onPress={submitText}
          />
        </Row>
      </Column>
    </FontScaleLimit>
  );
}

const useStyles = themedStyles((palette) => ({
  composer: {
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  inputRow: { marginHorizontal: -space.sm },
  input: {
    flex: 1,
    maxHeight: maxInputHeight,
    paddingHorizontal: space.lg,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: touchTarget / 2,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    color: palette.ink,
    fontSize: 16,
  },
}));
