import { reviewTagLabels } from '@expat/contract/labels/review-tags';
import { reviewLimits } from '@expat/contract/reviews';
import { type ReactNode, useState } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { optionsOf, useCommonStrings, useFormat, useLocale } from '../../i18n';
import { ChooseMany, Field, FormText, Segmented } from '../../ui';
import { PhotosField } from '../media';
import { detectLanguage, languageOptions } from './languages';
import { RatingField } from './RatingField';
import type { ReviewForm } from './review-form';
import { useStrings } from './strings';

export function ReviewFields({ form }: { form: UseFormReturn<ReviewForm, unknown, unknown> }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const locale = useLocale();
  const { control, formState } = form;
  const [shouldDetectLanguage, setDetectLanguage] = useState(() => form.getValues('body') === '');
  const spendRange = {
    min: format.money(reviewLimits.minSpendFen),
    max: format.money(reviewLimits.maxSpendFen),
  };

  function handleBodyChange(body: string): void {
    if (shouldDetectLanguage) form.setValue('lang', detectLanguage(body, locale));
    form.setValue('body', body, { shouldValidate: formState.isSubmitted });
  }

  return (
    <>
      <Controller
        control={control}
        name="rating"
        render={({ field }) => <RatingField value={field.value} onChange={field.onChange} />}
      />
      <FormText
        control={control}
        name="body"
        label={t('body')}
        placeholder={t('bodyPlaceholder')}
        hint={t('bodyHint', { min: reviewLimits.minBodyLength })}
        limit={reviewLimits.maxBodyLength}
        multiline
        onChangeText={handleBodyChange}
      />
      <Controller
        control={control}
        name="lang"
        render={({ field }) => (
          <Field label={t('language')}>
            <Segmented
              label={t('language')}
              options={languageOptions}
              value={field.value}
              onChange={(lang) => {
                setDetectLanguage(false);
                field.onChange(lang);
              }}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotosField
            label={common('photos')}
            isOptional
            most={reviewLimits.maxPhotos}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field }) => (
          <Field label={t('tags')} hint={t('tagsHint')} isOptional>
            <ChooseMany
              label={t('tags')}
              options={optionsOf(reviewTagLabels, locale)}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormText
        control={control}
        name="spend"
        label={t('spend')}
        hint={t('spendHint')}
        error={formState.errors.spend && t('spendInvalid', spendRange)}
        inputMode="decimal"
        isOptional
      />
    </>
  );
}
