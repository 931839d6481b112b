import { stories, type Story } from '@expat/contract/stories';
import { useStore } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { draftsAtom, useAccount, useAction, useServices } from '../../../data';
import { useCommonStrings } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { IconButton, toast, useDialogs } from '../../../ui';
import { useMenuItems } from '../../content-actions';
import { storyDraftKind, storyQueries } from '../story-draft';
import { useStrings } from '../strings';

export function StoryMenuButton({ story }: { story: Story }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const store = useStore();
  const { outbox } = useServices();
  const { showMenu } = useDialogs();
  const { buildEditItem, buildDeleteItem, buildReportItem } = useMenuItems();
  const isAuthor = useAccount().id === story.author.id;
  const storyId = story.id;

  const deleteStory = useAction(stories.deleteStory, {
    refreshes: storyQueries,
    onSuccess() {
      for (const { id, kind, slot } of store.get(draftsAtom)) {
        if (kind === storyDraftKind.name && slot === storyId) void outbox.discard(id);
      }
      toast.success(t('deleted'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const authorItems = [
    buildEditItem(() => navigation.push('StoryEditor', { storyId })),
    buildDeleteItem({
      title: t('deleteStory'),
      message: t(story.state === 'draft' ? 'deleteDraftWarning' : 'deleteWarning'),
      onConfirm: () => deleteStory.run({ storyId }),
    }),
  ];
  const readerItems = [
    {
      label: t('moreByAuthor'),
      icon: BookOpen,
      onPress: () => navigation.push('MemberStories', { memberId: story.author.id }),
    },
    buildReportItem('story', storyId),
  ];

  return (
    <IconButton
      icon={Ellipsis}
      label={common('more')}
      onPress={() =>
        showMenu({ title: story.title || t('untitled'), items: isAuthor ? authorItems : readerItems })
      }
    />
  );
}
