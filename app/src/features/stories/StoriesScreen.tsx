import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { IconButton, Screen } from '../../ui';
import { LatestStories } from './LatestStories';

export function StoriesScreen({ navigation }: ScreenProps<'Stories'>): ReactNode {
  const common = useCommonStrings();
  return (
    <Screen
      title={common('stories')}
      actions={
        <IconButton
          icon={Plus}
          label={common('writeStory')}
          onPress={() => navigation.navigate('StoryEditor')}
        />
      }
    >
      <LatestStories />
    </Screen>
  );
}
