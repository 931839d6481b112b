import { type Guide, guides } from '@expat/contract/guides';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../data';
import { useFormat, useLocale } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import {
  BilingualName,
  CardSkeleton,
  Column,
  LoadedScroll,
  Notice,
  Picture,
  radius,
  Screen,
  Section,
  space,
  Text,
} from '../../ui';
import { formatCityName } from '../geo';
import { NumberedVenuesMap } from '../maps';
import { PartnerLinks } from '../partners';
import { MemberRow } from '../profiles';
import { GuideActions } from './GuideActions';
import { GuideEntries } from './GuideEntries';
import { parseGuideBody } from './parse-body';
import { useStrings } from './strings';

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactNode {
  const query = useApiQuery(guides.getGuide, { guideId: route.params.guideId }, { offline: true });
  return (
    <Screen actions={query.data && <GuideActions guide={query.data} />}>
      <LoadedScroll query={query} skeleton={<CardSkeleton aspectRatio={16 / 9} />}>
        {(guide) => <GuideArticle guide={guide} />}
      </LoadedScroll>
    </Screen>
  );
}

function GuideArticle({ guide }: { guide: Guide }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const updated = t('updated', { date: useFormat().date(guide.updatedAt) });
  const blocks = parseGuideBody(guide.body[locale]);

  return (
    <>
      {guide.status === 'hidden' && <Notice icon={EyeOff} text={t('hiddenNotice')} />}
      <Column gap="sm">
        {guide.cover && <Picture photo={guide.cover} size="card" style={styles.cover} />}
        <Text variant="label" tone="gold">
          {t(guide.kind)} · {formatCityName(guide.city, locale)}
        </Text>
        <BilingualName name={guide.title} variant="display" />
        {guide.expert ? (
          <MemberRow member={guide.expert} detail={updated} />
        ) : (
          <Text variant="detail" tone="muted">
            {t('byEditors')} · {updated}
          </Text>
        )}
      </Column>
      {blocks.length > 0 && (
        <Column gap="md">
          {blocks.map(({ isHeading, text }, index) =>
            isHeading ? (
              <Text key={index} variant="section" role="heading" style={styles.heading}>
                {text}
              </Text>
            ) : (
              <Text key={index} variant="story" selectable>
                {text}
              </Text>
            ),
          )}
        </Column>
      )}
      {guide.entries.length > 0 && (
        <Section title={t('placeCount', { count: guide.entries.length })}>
          <NumberedVenuesMap
            venues={guide.entries.map(({ venue }) => venue)}
            onPress={() => navigation.push('GuideMap', { guideId: guide.id })}
          />
          <GuideEntries entries={guide.entries} />
        </Section>
      )}
      <PartnerLinks links={guide.partnerLinks} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, marginBottom: space.sm, borderRadius: radius.card },
  heading: { marginTop: space.sm },
});
