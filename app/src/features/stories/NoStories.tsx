import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { EmptyState } from '../../ui';
import { useStrings } from './strings';

export function NoStories({
  message = 'noStories',
  canWrite = true,
}: {
  message?: 'noStories' | 'noDrafts';
  canWrite?: boolean;
}): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  if (!canWrite) return <EmptyState icon={BookOpen} title={t(message)} />;
  return (
    <EmptyState
      icon={BookOpen}
      title={t(message)}
      detail={t(`${message}Detail`)}
      action={{ label: common('writeStory'), onPress: () => navigation.navigate('StoryEditor') }}
    />
  );
}
