import { stories, type Story } from '@expat/contract/stories';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../data';
import { useCommonStrings, useFormat } from '../../../i18n';
import { type ScreenProps, useNavigation } from '../../../navigation';
import {
  Button,
  CardSkeleton,
  Loaded,
  Notice,
  Row,
  Screen,
  StaleNotice,
  Text,
  useFontScale,
} from '../../../ui';
import { ShareButton } from '../../content-actions';
import { WaitingNotice } from '../../drafts';
import { FollowButton } from '../../follows';
import { MemberRow } from '../../profiles';
import { TipButton, useCanTip } from '../../wallet';
import { storyDraftKind } from '../story-draft';
import { useStrings } from '../strings';
import { Article } from './Article';
import { StoryMenuButton } from './StoryMenuButton';

const minAuthorWidth = 180;

function Byline({ story }: { story: Story }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { author, publishedAt } = story;
  const fontScale = useFontScale();
  const facts = [
    publishedAt && format.ago(publishedAt),
    t('readingTime', { minutes: story.readingMinutes }),
    publishedAt && story.editedAt && common('edited'),
  ];
  return (
    <Row wraps>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minAuthorWidth * fontScale }}>
        <MemberRow member={author} detail={facts.filter(Boolean).join(' · ')} />
      </View>
      <FollowButton memberId={author.id} isFollowing={story.isFollowingAuthor} />
    </Row>
  );
}

/** Renders nothing for other readers: the server gives them no tip total and no unpublished story. */
function AuthorNotices({ story }: { story: Story }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <>
      <WaitingNotice kind={storyDraftKind.name} slot={story.id} />
      {story.state !== 'published' && <Notice icon={EyeOff} text={t(`notice_${story.state}`)} />}
      {story.tipTotalFen ? (
        <Notice
          tone="jade"
          icon={HandCoins}
          text={t('tipTotal', { count: story.tipCount, amount: format.money(story.tipTotalFen) })}
          action={{ label: common('wallet'), onPress: () => navigation.navigate('Wallet') }}
        />
      ) : null}
    </>
  );
}

function StoryActions({ story }: { story: Story }): ReactNode {
  return (
    <>
      {story.state === 'published' && <ShareButton lines={[story.title]} path={`stories/${story.id}`} />}
      <StoryMenuButton story={story} />
    </>
  );
}

export function StoryScreen({ route, navigation }: ScreenProps<'Story'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { storyId } = route.params;
  const query = useApiQuery(stories.getStory, { storyId }, { offline: true });
  const canTip = useCanTip(query.data);

  function renderFooter(story: Story): ReactNode {
    if (story.state === 'draft') {
      return (
        <Button
          label={common('edit')}
          icon={Pencil}
          onPress={() => navigation.push('StoryEditor', { storyId })}
        />
      );
    }
    return (
      canTip && (
        <Row justify="space-between" gap="md">
          <Text variant="detail" tone="muted">
            {story.tipCount > 0 ? t('tipCount', { count: story.tipCount }) : t('tipPrompt')}
          </Text>
          <TipButton story={story} />
        </Row>
      )
    );
  }

  return (
    <Screen
      actions={query.data && <StoryActions story={query.data} />}
      footer={query.data && renderFooter(query.data)}
    >
      <Loaded query={query} skeleton={<CardSkeleton aspectRatio={4 / 3} />}>
        {(story) => (
          <Article
            {...story}
            cover={story.hasChosenCover ? story.cover : null}
            byline={<Byline story={story} />}
            header={
              <>
                <StaleNotice query={query} />
                <AuthorNotices story={story} />
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

// On a narrow phone, Follow moves to its own line instead of truncating the name.
