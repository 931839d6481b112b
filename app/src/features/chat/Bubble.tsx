import { type PhraseId, phraseLabels } from '@expat/contract/labels/phrases';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FormPhoto } from '../../data';
import { useLocale } from '../../i18n';
import { Column, Picture, radius, Row, space, Text, themedStyles, touchTarget } from '../../ui';

export type BubbleContent =
  | { kind: 'text'; text: string }
  | { kind: 'phrase'; phraseId: PhraseId }
  | { kind: 'image'; photo: FormPhoto };

const aspectRatioRange = { min: 0.7, max: 1.8 };

/** Aligns a bubble, and what goes under it, to the sender's side. */
export function BubbleColumn({ isOwn, children }: { isOwn: boolean; children: ReactNode }): ReactNode {
  const side = isOwn ? 'flex-end' : 'flex-start';
  return (
    <Column align={side} style={[useStyles().column, { alignSelf: side }]}>
      {children}
    </Column>
  );
}

/** A stock phrase in the reader's language, with the other language beneath. */
export function PhraseText({ phraseId }: { phraseId: PhraseId }): ReactNode {
  const locale = useLocale();
  const phrase = phraseLabels[phraseId];
  return (
    <Column style={useStyles().phrase}>
      <Text>{phrase[locale]}</Text>
      <Text variant="detail" tone="muted">
        {phrase[locale === 'en' ? 'zh' : 'en']}
      </Text>
    </Column>
  );
}

interface BubbleProps {
  matchId: string;
  content: BubbleContent;
  isOwn: boolean;
  /** The time, or the delivery status. */
  caption: string;
}

export function Bubble({ matchId, content, isOwn, caption }: BubbleProps): ReactNode {
  const styles = useStyles();

  if (content.kind === 'image') {
    const { photo } = content;
    const aspectRatio = Math.min(
      aspectRatioRange.max,
      Math.max(aspectRatioRange.min, photo.width / photo.height),
    );
    return (
      <View>
        <Picture photo={photo} size="card" matchId={matchId} style={[styles.photo, { aspectRatio }]} />
        <View style={styles.photoCaption}>
          <Text tone="white" style={styles.caption}>
            {caption}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <Row wraps gap="none" align="flex-end" style={[styles.bubble, isOwn ? styles.sent : styles.received]}>
      {content.kind === 'text' ? <Text>{content.text}</Text> : <PhraseText phraseId={content.phraseId} />}
      <Text tone="muted" style={[styles.caption, styles.textCaption]}>
        {caption}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  column: { width: '78%', paddingVertical: 3 },
  phrase: { flexShrink: 1 },
  bubble: {
    maxWidth: '100%',
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  sent: {
    borderBottomRightRadius: space.xs,
    borderColor: palette.brandTint,
    backgroundColor: palette.brandTint,
  },
  received: {
    borderBottomLeftRadius: space.xs,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  caption: { fontSize: 11, lineHeight: 18 },
  textCaption: { marginLeft: 'auto', paddingLeft: space.sm },
  photo: { width: 220, borderRadius: radius.card },
  photoCaption: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.scrim,
  },
}));
