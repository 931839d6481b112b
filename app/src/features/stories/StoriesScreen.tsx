import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation';
import { IconButton, Screen } from '../../ui';
import { LatestStories } from './LatestStories';
import { useStrings } from './strings';

export function StoriesScreen({ navigation }: ScreenProps<'Stories'>): ReactNode {
  const t = useStrings();
  return (
    <Screen
      title={t('stories')}
      actions={
        <IconButton icon={Plus} label={t('writeStory')} onPress={() => navigation.navigate('StoryEditor')} />
      }
    >
      <LatestStories />
    </Screen>
  );
}
