import { cuisineLabels } from '@expat/contract/labels/cuisines';
import { interestLabels } from '@expat/contract/labels/interests';
import { profileLimits } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { optionsOf, useLocale } from '../../../i18n';
import { ChooseMany, ErrorLine, Field, Text } from '../../../ui';
import type { ProfileFieldsProps } from '../profile-form';
import { useStrings } from '../strings';

const { minInterests: min, maxInterests: max } = profileLimits;

export function FavouritesFields({ control }: ProfileFieldsProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { field: interests, fieldState } = useController({ control, name: 'interests' });
  const { field: tastes } = useController({ control, name: 'tastes' });
  const count = interests.value.length;
  const counter = (
    <Text variant="detail" tone={count > max ? 'brand' : 'muted'}>
      {count < min ? t('interestsRange', { min, max }) : `${count}/${max}`}
    </Text>
  );

  return (
    <>
      <Field label={t('interests')} note={counter}>
        {/* Above the options, which are taller than a small screen. */}
        {fieldState.error?.message ? <ErrorLine text={fieldState.error.message} /> : null}
        <ChooseMany
          label={t('interests')}
          options={optionsOf(interestLabels, locale)}
          value={interests.value}
          onChange={interests.onChange}
        />
      </Field>
      <Field label={t('tastes')} isOptional>
        <ChooseMany
          label={t('tastes')}
          options={optionsOf(cuisineLabels, locale)}
          value={tastes.value}
          onChange={tastes.onChange}
        />
      </Field>
    </>
  );
}
