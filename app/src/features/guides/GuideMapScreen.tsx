import { type Guide, guides } from '@expat/contract/guides';
import { type ReactNode, useMemo } from 'react';
import { useApiQuery } from '../../data';
import { useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Loaded, Screen, Scroll } from '../../ui';
import { VenueResultsMap } from '../maps';
import { GuideEntries } from './GuideEntries';

export function GuideMapScreen({ route }: ScreenProps<'GuideMap'>): ReactNode {
  const locale = useLocale();
  const query = useApiQuery(guides.getGuide, { guideId: route.params.guideId }, { offline: true });
  return (
    <Screen title={query.data?.title[locale]}>
      <Loaded query={query}>{(guide) => <GuideMap guide={guide} />}</Loaded>
    </Screen>
  );
}

function GuideMap({ guide: { entries, city } }: { guide: Guide }): ReactNode {
  const venues = useMemo(() => entries.map(({ venue }) => venue), [entries]);
  const fallback = (
    <Scroll>
      <GuideEntries entries={entries} />
    </Scroll>
  );
  return <VenueResultsMap venues={venues} center={city} isNumbered fallback={fallback} />;
}
