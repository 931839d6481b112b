import type { StorySummary } from '@expat/contract/stories';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation';
import { ListRow, Picture, space } from '../../ui';

/** A published story as a row of a `RowGroup`. */
export function StoryRow({ story }: { story: StorySummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={story.cover ? undefined : BookOpen}
      leading={story.cover && <Picture photo={story.cover} size="thumb" style={styles.cover} />}
      title={story.title}
      detail={story.author.displayName}
      onPress={() => navigation.push('Story', { storyId: story.id })}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 52, height: 68, marginVertical: space.xs, borderRadius: space.sm },
});
