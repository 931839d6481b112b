import { stories } from '@expat/contract/stories';
import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { draftsAtom, useApiQuery } from '../../../data';
import type { ScreenProps } from '../../../navigation';
import { EmptyState, Loaded, Screen, Scroll } from '../../../ui';
import { WaitingNotice } from '../../drafts';
import { buildStoryDraft, emptyStoryDraft, type StoryDraft, storyDraftKind } from '../story-draft';
import { useStrings } from '../strings';
import { StoryEditor } from './StoryEditor';

interface SavedStoryLoaderProps {
  storyId: string;
  onLoad: (content: StoryDraft) => void;
}

/** Saving replaces the whole story, so the editor must start from its latest revision, not a cached one. */
function SavedStoryLoader({ storyId, onLoad }: SavedStoryLoaderProps): ReactNode {
  const t = useStrings();
  const localDrafts = useAtomValue(draftsAtom).filter(
    ({ kind, slot }) => kind === storyDraftKind.name && slot === storyId,
  );
  const isSending = localDrafts.some(({ state }) => state === 'waiting');
  const query = useApiQuery(stories.getStory, { storyId }, { offline: true });
  const [isReloaded, setReloaded] = useState(false);
  // Offline, the cached story or the local draft is the latest revision available.
  const isReady =
    !isSending &&
    (isReloaded || query.error !== null) &&
    (query.data !== undefined || localDrafts.length > 0);

  const reloadStory = useEffectEvent(() => query.reload().then(() => setReloaded(true)));
  useEffect(() => {
    if (!isSending) void reloadStory();
  }, [isSending]);

  const openEditor = useEffectEvent(() =>
    onLoad(query.data ? buildStoryDraft(query.data) : { ...emptyStoryDraft, storyId }),
  );
  useEffect(() => {
    if (isReady) openEditor();
  }, [isReady]);

  return (
    <Screen>
      {isSending ? (
        <Scroll>
          <WaitingNotice kind={storyDraftKind.name} slot={storyId} />
          <EmptyState icon={Clock} title={t('sendingEarlierEdit')} detail={t('sendingEarlierEditDetail')} />
        </Scroll>
      ) : (
        <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

export function StoryEditorScreen({ route }: ScreenProps<'StoryEditor'>): ReactNode {
  const { storyId, draftId } = route.params ?? {};
  const [savedContent, setSavedContent] = useState<StoryDraft>();
  if (storyId && savedContent?.storyId !== storyId)
    return <SavedStoryLoader key={storyId} storyId={storyId} onLoad={setSavedContent} />;
  return <StoryEditor savedContent={savedContent ?? emptyStoryDraft} draftId={draftId} />;
}
