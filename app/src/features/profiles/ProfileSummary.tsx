import type { PublicProfile } from '@expat/contract/profiles';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import { Column, ExpertMark, Pill, Row, Text } from '../../ui';
import { formatCityName } from '../geo';
import { useStrings } from './strings';
import { useProfileLabels } from './use-profile-labels';

export const statusAppearance = {
  friends: { icon: Hand, tone: 'jade' },
  dating: { icon: Heart, tone: 'plum' },
} as const;

const maxLargeNameLength = 12;

const joinFacts = (facts: (string | false | null)[]): string => facts.filter(Boolean).join(' · ');

/** Name, age, status, background and languages. */
export function ProfileSummary({ profile }: { profile: PublicProfile }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { formatLanguages, formatRegions } = useProfileLabels();
  const { languagesSpoken, languagesLearning, residency, gender, status } = profile;
  const background = joinFacts([
    formatCityName(profile.homeCity, locale),
    residency && t(residency),
    t('from', { name: formatRegions([profile.nationality]) }),
    gender && t(gender),
  ]);
  const languages = joinFacts([
    languagesSpoken.length > 0 && t('speaks', { languages: formatLanguages(languagesSpoken) }),
    languagesLearning.length > 0 && t('learning', { languages: formatLanguages(languagesLearning) }),
  ]);

  return (
    <Column gap="xs">
      <Row wraps>
        <Text
          variant={profile.displayName.length > maxLargeNameLength ? 'section' : 'display'}
          role="heading"
        >
          {t('nameAndAge', { name: profile.displayName, age: profile.age })}
        </Text>
        <Row wraps gap="xs">
          {status !== 'hidden' && <Pill label={t(status)} {...statusAppearance[status]} />}
          {profile.isExpert && <ExpertMark />}
        </Row>
      </Row>
      <Text variant="detail" tone="muted">
        {languages ? `${background}\n${languages}` : background}
      </Text>
    </Column>
  );
}
