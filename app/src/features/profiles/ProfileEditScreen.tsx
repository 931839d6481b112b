import type { OwnProfile } from '@expat/contract/profiles';
import { type ReactNode, useEffect, useState } from 'react';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Column, Loaded, Screen, Scroll, Section } from '../../ui';
import { formSections } from './fields/sections';
import { FormFooter } from './FormFooter';
import { convertToForm } from './profile-form';
import { useStrings } from './strings';
import { useOwnProfile } from './use-own-profile';
import { useProfileComposer } from './use-profile-composer';

function ProfileEditor({ profile }: { profile: OwnProfile }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const [initialForm] = useState(() => convertToForm(profile));
  const composer = useProfileComposer(initialForm, () => navigation.popTo('Tabs', { screen: 'Discover' }));
  const { form } = composer;

  // A draft from before the member chose Hidden must not make them visible again unnoticed.
  useEffect(() => {
    if (profile.status === 'hidden') form.setValue('status', 'hidden');
  }, [form, profile.status]);

  return (
    <Screen
      title={t('editProfile')}
      footer={<FormFooter composer={composer} label={common('save')} onPress={composer.submit} />}
    >
      <Scroll gap="xxl">
        {formSections.map(({ name, Fields }) => (
          <Section key={name} title={t(name)}>
            <Column gap="xl">
              <Fields control={composer.form.control} />
            </Column>
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}

export function ProfileEditScreen(): ReactNode {
  const t = useStrings();
  const query = useOwnProfile();
  if (query.data) return <ProfileEditor profile={query.data} />;
  return (
    <Screen title={t('editProfile')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
