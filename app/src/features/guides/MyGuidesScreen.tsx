import { guides } from '@expat/contract/guides';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Button, EmptyState, PagedList, Screen } from '../../ui';
import { WaitingNotice } from '../drafts';
import { formatCityName } from '../geo';
import { guideDraftKind } from './guide-draft';
import { GuideCard } from './GuideCard';
import { useStrings } from './strings';

export function MyGuidesScreen({ navigation }: ScreenProps<'MyGuides'>): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { role, isExpert } = useAccount();
  const query = usePagedQuery(guides.listManaged, {});
  const isEditor = role === 'editor';
  const canPublish = isEditor || isExpert;

  const newButton = (
    <Button
      label={isEditor ? t('newListOrGuide') : t('newList')}
      icon={Plus}
      onPress={() => navigation.navigate('GuideEditor')}
    />
  );
  return (
    <Screen title={isEditor ? t('listsAndGuides') : t('myLists')} footer={canPublish && newButton}>
      <PagedList
        query={query}
        header={<WaitingNotice kind={guideDraftKind.name} />}
        keyOf={({ id }) => id}
        renderItem={(guide) => (
          <GuideCard
            guide={guide}
            layout="compact"
            detail={`${t(guide.kind)} · ${formatCityName(guide.city, locale)}`}
          />
        )}
        estimatedHeight={126}
        empty={
          <EmptyState
            icon={ListOrdered}
            title={t('nonePublished')}
            detail={canPublish ? t('nonePublishedDetail') : t('publishersOnly')}
          />
        }
      />
    </Screen>
  );
}
