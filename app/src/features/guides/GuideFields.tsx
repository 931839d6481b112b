import { locale as localeSchema } from '@expat/contract/core/fields';
import { guideLimits } from '@expat/contract/guides';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data';
import { useCommonStrings } from '../../i18n';
import { Field, FormText, Segmented } from '../../ui';
import { CityPickerField } from '../geo';
import { PhotosField } from '../media';
import { PartnerLinksField } from '../venues';
import { EntriesField } from './EntriesField';
import type { GuideForm } from './guide-form';
import { useStrings } from './strings';

export function GuideFields({ form }: { form: UseFormReturn<GuideForm, unknown, unknown> }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const isEditor = useAccount().role === 'editor';
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const kindOptions = (['list', 'guide'] as const).map((value) => ({ value, label: t(value) }));

  function handleKindChange(value: GuideForm['kind']): void {
    form.setValue('kind', value);
    form.clearErrors(['body', 'entries']);
  }

  return (
    <>
      {isEditor && (
        <Field label={t('kind')} hint={t(`${kind}Hint`)}>
          <Segmented label={t('kind')} options={kindOptions} value={kind} onChange={handleKindChange} />
        </Field>
      )}
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityPickerField
            label={common('city')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {localeSchema.options.map((language) => (
        <FormText
          key={language}
          control={control}
          name={`title.${language}`}
          label={t(`${language}Title`)}
          limit={guideLimits.maxTitleLength}
        />
      ))}
      {localeSchema.options.map((language) => (
        <FormText
          key={language}
          control={control}
          name={`body.${language}`}
          label={t(`${language}Body`)}
          hint={kind === 'guide' ? t('bodyHint') : undefined}
          limit={guideLimits.maxBodyLength}
          isOptional={kind === 'list'}
          multiline
          style={styles[kind]}
        />
      ))}
      <EntriesField form={form} />
      <Controller
        control={control}
        name="cover"
        render={({ field }) => (
          <PhotosField
            label={common('cover')}
            hint={t('coverHint')}
            isOptional
            most={1}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {isEditor && (
        <Controller
          control={control}
          name="partnerLinks"
          render={({ field }) => <PartnerLinksField value={field.value} onChange={field.onChange} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { minHeight: 80 }, guide: { minHeight: 200 } });
