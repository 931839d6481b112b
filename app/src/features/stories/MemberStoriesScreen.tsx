import { stories } from '@expat/contract/stories';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { IconButton, Screen, Segmented } from '../../ui';
import { WaitingNotice } from '../drafts';
import { NoStories } from './NoStories';
import { storyDraftKind } from './story-draft';
import { PagedStoryGrid } from './StoryGrid';
import { useStrings } from './strings';

const views = ['published', 'drafts'] as const;

export function MemberStoriesScreen({ route, navigation }: ScreenProps<'MemberStories'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { memberId } = route.params;
  const isOwn = useAccount().id === memberId;
  const [view, setView] = useState<(typeof views)[number]>('published');
  const published = usePagedQuery(stories.listByMember, { memberId }, { offline: isOwn });
  const drafts = usePagedQuery(stories.listDrafts, view === 'drafts' ? {} : null, { offline: true });

  if (!isOwn) {
    return (
      <Screen title={common('stories')}>
        <PagedStoryGrid query={published} empty={<NoStories canWrite={false} />} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('myStories')}
      actions={
        <IconButton
          icon={SquarePen}
          label={common('writeStory')}
          onPress={() => navigation.navigate('StoryEditor')}
        />
      }
    >
      <PagedStoryGrid
        query={view === 'drafts' ? drafts : published}
        header={
          <>
            <Segmented
              label={t('myStories')}
              options={views.map((value) => ({ value, label: t(`${value}View`) }))}
              value={view}
              onChange={setView}
            />
            <WaitingNotice kind={storyDraftKind.name} />
          </>
        }
        empty={<NoStories message={view === 'drafts' ? 'noDrafts' : 'noStories'} />}
      />
    </Screen>
  );
}
