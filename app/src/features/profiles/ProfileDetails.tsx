import type { Bilingual } from '@expat/contract/core/fields';
import { cuisineLabels } from '@expat/contract/labels/cuisines';
import { interestLabels } from '@expat/contract/labels/interests';
import type { PublicProfile } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { Column, radius, Row, space, Text, themedStyles } from '../../ui';
import { TranslateButton } from '../translation';
import { PassportStamps } from './PassportStamps';
import { useStrings } from './strings';

function DetailGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="md">
      <Text variant="title" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

function TagGroup({ title, labels }: { title: string; labels: Bilingual[] }): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  if (labels.length === 0) return null;
  return (
    <DetailGroup title={title}>
      <Row wraps>
        {labels.map((label) => (
          <View key={label.en} style={styles.tag}>
            <Text variant="detail">{label[locale]}</Text>
          </View>
        ))}
      </Row>
    </DetailGroup>
  );
}

/** Bio, interests, tastes and passport stamps. Empty parts are left out. */
export function ProfileDetails({ profile }: { profile: PublicProfile }): ReactNode {
  const t = useStrings();
  return (
    <Column gap="xl">
      {profile.bio ? (
        <Column>
          <Text>{profile.bio}</Text>
          <TranslateButton kind="bio" id={profile.id} text={profile.bio} />
        </Column>
      ) : null}
      <TagGroup title={t('interests')} labels={profile.interests.map((id) => interestLabels[id])} />
      <TagGroup title={t('tastes')} labels={profile.tastes.map((id) => cuisineLabels[id])} />
      {profile.countriesVisited.length > 0 && (
        <DetailGroup title={t('countriesVisited')}>
          <PassportStamps codes={profile.countriesVisited} />
        </DetailGroup>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: palette.inset,
  },
}));
