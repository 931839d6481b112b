import type { Position } from '@expat/contract/geo';
import { categoryLabels } from '@expat/contract/labels/categories';
import { cuisineLabels } from '@expat/contract/labels/cuisines';
import { type venueFields, venueLimits } from '@expat/contract/venues';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { optionsOf, useCommonStrings, useFormat, useLocale } from '../../i18n';
import { Button, ChooseMany, ChooseOne, Field, FormText, PickerField, Sheet } from '../../ui';
import { PositionPicker } from '../maps';
import { categoryIcons, formatPriceLevel } from '../venues';
import { useStrings } from './strings';

/** The components of this file need a `FormProvider` whose form includes these values. */
type SharedValues = z.input<typeof venueFields>;

export function PositionField({ defaultCenter }: { defaultCenter: Position }): ReactNode {
  const t = useStrings();
  const { field, fieldState } = useController<SharedValues, 'position'>({ name: 'position' });
  const { clearErrors } = useFormContext<SharedValues>();

  function handleChange(position: Position): void {
    field.onChange(position);
    clearErrors('position');
  }

  return (
    <PositionPicker
      label={t('position')}
      error={fieldState.error?.message}
      value={field.value ?? null}
      defaultCenter={defaultCenter}
      onChange={handleChange}
    />
  );
}

function CuisinesField(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const locale = useLocale();
  const { field, fieldState } = useController<SharedValues, 'cuisines'>({ name: 'cuisines' });
  const [isOpen, setOpen] = useState(false);
  const prompt = t('chooseCuisines', { max: venueLimits.cuisineCount });
  const closeSheet = (): void => setOpen(false);
  return (
    <>
      <PickerField
        label={t('cuisines')}
        isOptional
        error={fieldState.error?.message}
        valueText={format.list(field.value?.map((id) => cuisineLabels[id][locale]) ?? [])}
        placeholder={prompt}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={prompt}
          onClose={closeSheet}
          footer={<Button label={common('done')} onPress={closeSheet} />}
        >
          <ChooseMany
            label={t('cuisines')}
            options={optionsOf(cuisineLabels, locale)}
            value={field.value}
            onChange={field.onChange}
          />
        </Sheet>
      )}
    </>
  );
}

export function DetailFields(): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { control } = useFormContext<SharedValues>();
  const category = useController({ control, name: 'category' });
  const priceLevel = useController({ control, name: 'priceLevel' });
  return (
    <>
      <Field label={t('category')} error={category.fieldState.error?.message}>
        <ChooseOne
          label={t('category')}
          options={optionsOf(categoryLabels, locale).map((option) => ({
            ...option,
            icon: categoryIcons[option.value],
          }))}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
      <Field label={t('priceLevel')}>
        <ChooseOne
          label={t('priceLevel')}
          options={[null, 1, 2, 3, 4].map((value) => ({
            value,
            label: value ? formatPriceLevel(value) : t('priceUnknown'),
          }))}
          value={priceLevel.field.value}
          onChange={priceLevel.field.onChange}
        />
      </Field>
      <CuisinesField />
      <FormText
        control={control}
        name="addressLocal"
        label={t('addressLocal')}
        hint={t('addressLocalHint')}
        isOptional
      />
      <FormText control={control} name="addressEn" label={t('addressEn')} isOptional />
      <FormText control={control} name="phone" label={t('phone')} inputMode="tel" isOptional />
      <FormText control={control} name="hours" label={t('hours')} placeholder="10:00–22:00" isOptional />
    </>
  );
}
