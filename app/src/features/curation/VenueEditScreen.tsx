import { curation, type EditableVenue, editableVenueFields } from '@expat/contract/curation';
import { type ReactNode, useEffect } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useAction, useApiQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import {
  Button,
  FormText,
  Loaded,
  Notice,
  Screen,
  Scroll,
  toast,
  useConfirmLeave,
  useSchemaForm,
} from '../../ui';
import { PartnerLinksField } from '../venues';
import { useStrings } from './strings';
import { venueReads } from './venue-reads';
import { DetailFields, PositionField } from './VenueFormFields';
import { VenueMenuButton } from './VenueMenuButton';

function VenueEditForm({ venue, status, isVerified, fields }: EditableVenue): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const form = useSchemaForm(editableVenueFields, fields);
  const { control, formState, reset } = form;
  const allowLeave = useConfirmLeave(Object.keys(formState.dirtyFields).length > 0);
  // The form may open on cached fields. Fresh ones replace those that the editor has not changed.
  useEffect(() => reset(fields, { keepDirtyValues: true }), [fields, reset]);

  function closeScreen(): void {
    allowLeave();
    navigation.goBack();
  }

  const updateVenue = useAction(curation.updateVenue, {
    refreshes: venueReads,
    onSuccess() {
      toast.success(t('saved'));
      closeScreen();
    },
  });
  const submitForm = form.handleSubmit(
    (values) => updateVenue.run({ venueId: venue.id, ...values }),
    () => toast.error(common('checkFields')),
  );

  return (
    <Screen
      title={t('editVenue')}
      actions={<VenueMenuButton venue={venue} status={status} onMerged={closeScreen} />}
      footer={
        <Button
          label={isVerified ? common('save') : t('saveAndVerify')}
          isBusy={updateVenue.isRunning}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <Scroll>
          {status !== 'visible' && (
            <Notice text={status === 'closed' ? t('closedNotice') : t('hiddenNotice')} />
          )}
          <FormText
            control={control}
            name="nameEn"
            label={t('nameEn')}
            error={formState.errors.nameEn?.type === 'too_small' ? t('oneNameNeeded') : undefined}
          />
          <FormText control={control} name="nameZh" label={t('nameZh')} />
          <FormText
            control={control}
            name="nameLocal"
            label={t('nameLocal')}
            hint={t('nameLocalHint')}
            isOptional
          />
          <PositionField defaultCenter={venue} />
          <DetailFields />
          <Controller
            control={control}
            name="partnerLinks"
            render={({ field }) => <PartnerLinksField value={field.value} onChange={field.onChange} />}
          />
        </Scroll>
      </FormProvider>
    </Screen>
  );
}

export function VenueEditScreen({ route }: ScreenProps<'VenueEdit'>): ReactNode {
  const t = useStrings();
  const query = useApiQuery(curation.getVenue, { venueId: route.params.venueId });
  if (query.data) return <VenueEditForm {...query.data} />;
  return (
    <Screen title={t('editVenue')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
