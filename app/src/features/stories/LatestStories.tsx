import { stories } from '@expat/contract/stories';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data';
import { WaitingNotice } from '../drafts';
import { NoStories } from './NoStories';
import { storyDraftKind } from './story-draft';
import { PagedStoryGrid } from './StoryGrid';

export function LatestStories(): ReactNode {
  const query = usePagedQuery(stories.listLatest, {}, { offline: true });
  return (
    <PagedStoryGrid
      query={query}
      header={<WaitingNotice kind={storyDraftKind.name} />}
      empty={<NoStories />}
    />
  );
}
