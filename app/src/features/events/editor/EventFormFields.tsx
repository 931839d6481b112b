import { eventKindLabels, eventLimits } from '@expat/contract/events';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useServiceConfig } from '../../../data';
import { optionsOf, useCommonStrings, useFormat, useLocale } from '../../../i18n';
import { ChooseOne, Column, DateTimeField, Field, FormText, Notice, Row } from '../../../ui';
import { PhotosField } from '../../media';
import { VenuePickerField } from '../../venues';
import { useStrings } from '../strings';
import type { EventForm } from './use-event-form';

interface FieldsProps {
  form: EventForm;
}

function VenueAndTimeFields({ form, hasGuests }: FieldsProps & { hasGuests: boolean }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { control } = form;
  const timeZone = useWatch({ control, name: 'timeZone' });

  /** Keeps the entered wall-clock time when the venue's zone changes. */
  function changeTimeZone(newTimeZone: string): void {
    const start = DateTime.fromISO(form.getValues('startsAt'), { zone: timeZone });
    form.setValue('startsAt', start.setZone(newTimeZone, { keepLocalTime: true }).toJSDate().toISOString());
    form.setValue('timeZone', newTimeZone);
  }

  return (
    <>
      <Controller
        control={control}
        name="venue"
        render={({ field, fieldState }) => (
          <VenuePickerField
            label={common('place')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={(venue) => {
              field.onChange(venue);
              changeTimeZone(venue.city.timeZone);
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('startsAt')}
            hint={t(hasGuests ? 'moveHint' : 'startsAtHint')}
            value={field.value}
            error={fieldState.error?.message}
            timeZone={timeZone}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

function PriceAndCapacityFields({ form: { control } }: FieldsProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { errors } = useFormState({ control, name: 'priceFen' });
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormText
            control={control}
            name="priceFen"
            label={t('price')}
            hint={t('priceHint')}
            error={errors.priceFen && t('priceRange', { max: format.money(eventLimits.maxPriceFen) })}
            inputMode="decimal"
          />
        </Column>
        <Column isFlexible>
          <FormText control={control} name="capacity" label={t('capacity')} inputMode="numeric" />
        </Column>
      </Row>
      {useServiceConfig()?.payments === false && <Notice text={t('noPaymentProvider')} />}
    </>
  );
}

export function EventFormFields({ form, hasGuests }: FieldsProps & { hasGuests: boolean }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const { control } = form;
  const { titleLength, descriptionLength } = eventLimits;
  return (
    <>
      <FormText control={control} name="title.en" label={t('titleEn')} limit={titleLength} />
      <FormText control={control} name="title.zh" label={t('titleZh')} limit={titleLength} />
      <Controller
        control={control}
        name="kind"
        render={({ field: { value, onChange } }) => (
          <Field label={t('kind')}>
            <ChooseOne
              label={t('kind')}
              options={optionsOf(eventKindLabels, locale)}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <VenueAndTimeFields form={form} hasGuests={hasGuests} />
      <PriceAndCapacityFields form={form} />
      <FormText
        control={control}
        name="description.en"
        label={t('descriptionEn')}
        limit={descriptionLength}
        multiline
      />
      <FormText
        control={control}
        name="description.zh"
        label={t('descriptionZh')}
        limit={descriptionLength}
        multiline
      />
      <Controller
        control={control}
        name="covers"
        render={({ field: { value, onChange } }) => (
          <PhotosField label={common('cover')} isOptional most={1} value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
