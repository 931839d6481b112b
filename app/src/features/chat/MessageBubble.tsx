import type { Message } from '@expat/contract/chat';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings, useFormat } from '../../i18n';
import { useNavigation } from '../../navigation';
import { useDevice } from '../../ports/device';
import { type MenuItem, Touchable, useDialogs } from '../../ui';
import { PhotoViewer } from '../media';
import { TranslateButton } from '../translation';
import { Bubble, BubbleColumn, type BubbleContent } from './Bubble';
import { formatPlainText } from './message-draft';
import { useStrings } from './strings';

interface MessageBubbleProps {
  message: Message;
  content: BubbleContent;
  isOwn: boolean;
}

/** A delivered text, phrase or photo, with its menu. */
export function MessageBubble({
  message: { id, matchId, createdAt },
  content,
  isOwn,
}: MessageBubbleProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const navigation = useNavigation();
  const { otherApps } = useDevice();
  const { showMenu } = useDialogs();
  const [isViewerOpen, setViewerOpen] = useState(false);

  function openMenu(): void {
    const contentItem: MenuItem =
      content.kind === 'image'
        ? { label: t('viewPhoto'), icon: Maximize2, onPress: () => setViewerOpen(true) }
        : {
            label: t('copyOrShare'),
            icon: Copy,
            onPress: () => void otherApps.share(formatPlainText(content)),
          };
    const reportItem: MenuItem = {
      label: t('reportMessage'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType: 'message', targetId: id }),
    };
    showMenu({ title: format.dateTime(createdAt), items: [contentItem, !isOwn && reportItem] });
  }

  return (
    <BubbleColumn isOwn={isOwn}>
      <Touchable
        label={content.kind === 'image' ? t('viewPhoto') : null}
        onPress={content.kind === 'image' ? () => setViewerOpen(true) : openMenu}
        onLongPress={openMenu}
        accessibilityActions={[{ name: 'openMenu', label: common('more') }]}
        onAccessibilityAction={openMenu}
        style={styles.bubble}
      >
        <Bubble matchId={matchId} content={content} isOwn={isOwn} caption={format.time(createdAt)} />
      </Touchable>
      {content.kind === 'text' && !isOwn && <TranslateButton kind="message" id={id} text={content.text} />}
      {content.kind === 'image' && isViewerOpen && (
        <PhotoViewer
          photos={[content.photo]}
          startAt={0}
          matchId={matchId}
          onClose={() => setViewerOpen(false)}
        />
      )}
    </BubbleColumn>
  );
}

const styles = StyleSheet.create({ bubble: { maxWidth: '100%' } });
