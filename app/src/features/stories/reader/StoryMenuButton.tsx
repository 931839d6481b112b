import { stories, type Story } from '@expat/contract/stories';
import { useStore } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { draftsAtom, useAccount, useAction, useServices } from '../../../data';
import { useCommonStrings } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { IconButton, type MenuItem, toast, useDialogs } from '../../../ui';
import { storyDraftKind, storyQueries } from '../story-draft';
import { useStrings } from '../strings';

export function StoryMenuButton({ story }: { story: Story }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const store = useStore();
  const { outbox } = useServices();
  const { confirm, showMenu } = useDialogs();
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

  function confirmDeletion(): void {
    confirm({
      title: t('deleteStory'),
      message: t(story.state === 'draft' ? 'deleteDraftWarning' : 'deleteWarning'),
      confirmLabel: common('delete'),
      onConfirm: () => deleteStory.run({ storyId }),
    });
  }

  const authorItems: MenuItem[] = [
    { label: common('edit'), icon: Pencil, onPress: () => navigation.push('StoryEditor', { storyId }) },
    { label: common('delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  const readerItems: MenuItem[] = [
    {
      label: t('moreByAuthor'),
      icon: BookOpen,
      onPress: () => navigation.push('MemberStories', { memberId: story.author.id }),
    },
    {
      label: common('report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType: 'story', targetId: storyId }),
    },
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
