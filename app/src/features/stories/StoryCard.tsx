import type { StorySummary } from '@expat/contract/stories';
import Play from 'lucide-react-native/icons/play';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import {
  Avatar,
  FontScaleLimit,
  Icon,
  Picture,
  Pill,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  Touchable,
} from '../../ui';
import { useStrings } from './strings';

/** A 3:4 cover over the title and author. A story without photos shows its opening words instead. */
export function StoryCard({ story, width }: { story: StorySummary; width?: number }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const title = story.title || t('untitled');

  return (
    <Touchable
      label={null}
      onPress={() => navigation.push('Story', { storyId: story.id })}
      style={[styles.card, { width }]}
    >
      <FontScaleLimit limit="chrome">
        <View style={styles.cover}>
          {story.cover ? (
            <Picture photo={story.cover} size="card" style={StyleSheet.absoluteFill} />
          ) : (
            <FontScaleLimit limit="fixed">
              <View style={styles.excerpt}>
                <Icon shape={Quote} tone="gold" isFilled />
                <Text numberOfLines={5}>{story.excerpt}</Text>
              </View>
            </FontScaleLimit>
          )}
          <Row justify="flex-end" style={styles.badges}>
            {story.state === 'draft' && <Pill label={t('draft')} />}
            {story.state === 'hidden' && <Pill label={common('hidden')} tone="brand" />}
            {story.hasVideo && (
              <View style={styles.videoBadge}>
                <Icon shape={Play} size={12} tone="white" isFilled />
              </View>
            )}
          </Row>
        </View>
      </FontScaleLimit>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      <Row>
        <Avatar member={story.author} size={20} />
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {story.author.displayName}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 6 },
  cover: {
    aspectRatio: 3 / 4,
    marginBottom: 2,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.goldTint,
  },
  excerpt: { flex: 1, justifyContent: 'center', gap: space.sm, padding: space.lg },
  badges: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
  videoBadge: { padding: 6, borderRadius: radius.round, backgroundColor: palette.scrim },
}));
