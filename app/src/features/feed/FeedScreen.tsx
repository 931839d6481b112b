import { useAtom } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { preferenceAtom } from '../../data';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Column, IconButton, Screen, Segmented, space, useDialogs } from '../../ui';
import { WaitingNotice } from '../drafts';
import { LatestStories, storyDraftKind } from '../stories';
import { FollowingFeed } from './FollowingFeed';
import { postDraftKind } from './post-draft';
import { useStrings } from './strings';
import { TrendingFeed } from './TrendingFeed';

const feedView = z.enum(['following', 'trending', 'stories']);
const feedViewAtom = preferenceAtom('feedView', feedView, 'following');

export function FeedScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const [view, setView] = useAtom(feedViewAtom);
  const viewLabels = { following: common('following'), trending: t('trending'), stories: common('stories') };

  function showComposeMenu(): void {
    showMenu({
      title: t('compose'),
      items: [
        { label: common('writePost'), icon: SquarePen, onPress: () => navigation.navigate('PostComposer') },
        { label: common('writeStory'), icon: BookOpen, onPress: () => navigation.navigate('StoryEditor') },
      ],
    });
  }

  const actions = (
    <>
      <IconButton
        icon={Trophy}
        label={common('leaderboard')}
        onPress={() => navigation.navigate('Leaderboard')}
      />
      <IconButton icon={Plus} label={t('compose')} ground="brand" onPress={showComposeMenu} />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <Column hasGutters gap="sm" style={styles.controls}>
        <Segmented
          label={t('title')}
          options={feedView.options.map((value) => ({ value, label: viewLabels[value] }))}
          value={view}
          onChange={setView}
        />
        {view !== 'stories' && <WaitingNotice kind={[postDraftKind.name, storyDraftKind.name]} />}
      </Column>
      {view === 'following' && <FollowingFeed onShowTrending={() => setView('trending')} />}
      {view === 'trending' && <TrendingFeed />}
      {view === 'stories' && <LatestStories />}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingVertical: space.xs } });
