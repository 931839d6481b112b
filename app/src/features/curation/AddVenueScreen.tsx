import type { City } from '@expat/contract/geo';
import { search } from '@expat/contract/search';
import { venues, type VenueWithCity } from '@expat/contract/venues';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { newId, useAccount, useAction, useIsOnline } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import {
  Button,
  FormText,
  Notice,
  Screen,
  Scroll,
  Section,
  Text,
  toast,
  useConfirmLeave,
  useSchemaForm,
} from '../../ui';
import { CityPickerField, useCity } from '../geo';
import { VenueRow } from '../venues';
import { useStrings } from './strings';
import { venueReads } from './venue-reads';
import { DetailFields, PositionField } from './VenueFormFields';

type Step = 'location' | 'duplicates' | 'details';

export function AddVenueScreen({ navigation, route: { params } }: ScreenProps<'AddVenue'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const isOnline = useIsOnline();
  const isEditor = useAccount().role === 'editor';
  const { city: currentCity } = useCity();
  const [selectedCity, setSelectedCity] = useState<City>();
  const [id] = useState(newId);
  const [step, setStep] = useState<Step>('location');
  const [duplicates, setDuplicates] = useState<VenueWithCity[]>([]);
  const form = useSchemaForm(venues.createVenue.input, {
    id,
    name: params?.name ?? '',
    otherName: '',
    priceLevel: null,
  });
  const allowLeave = useConfirmLeave(Object.keys(form.formState.dirtyFields).length > 0);
  const city = selectedCity ?? currentCity;

  function openVenue(venueId: string): void {
    allowLeave();
    navigation.replace('Venue', { venueId });
    if (params?.thenReview) navigation.navigate('ReviewEditor', { venueId });
  }

  const findDuplicates = useAction(search.findDuplicates, {
    onSuccess(candidates) {
      setDuplicates(candidates);
      setStep(candidates.length > 0 ? 'duplicates' : 'details');
    },
  });
  const createVenue = useAction(venues.createVenue, {
    refreshes: venueReads,
    onSuccess(venue) {
      toast.success(t('venueAdded'));
      openVenue(venue.id);
    },
  });

  async function submitLocation(): Promise<void> {
    if (!(await form.trigger(['name', 'otherName', 'position'], { shouldFocus: true }))) return;
    const { name, otherName, position } = form.getValues();
    findDuplicates.run({ name: `${name} ${otherName}`, ...position });
  }

  function selectCity(selected: City): void {
    setSelectedCity(selected);
    form.resetField('position');
  }

  const buttons = {
    location: {
      label: common('next'),
      isBusy: findDuplicates.isRunning,
      onPress: () => void submitLocation(),
    },
    duplicates: { label: t('notDuplicate'), onPress: () => setStep('details') },
    details: {
      label: params?.thenReview ? t('submitAndReview') : t('submitVenue'),
      isBusy: createVenue.isRunning,
      onPress: () =>
        void form.handleSubmit(
          (input) => createVenue.run(input),
          () => toast.error(common('checkFields')),
        )(),
    },
  };

  return (
    <Screen
      title={t('addVenue')}
      onBack={step === 'location' ? undefined : () => setStep('location')}
      footer={
        <Button {...buttons[step]} {...(!isOnline && { label: t('needsConnection'), isDisabled: true })} />
      }
    >
      <FormProvider {...form}>
        {step === 'location' && (
          <Scroll>
            <FormText
              control={form.control}
              name="name"
              label={t('name')}
              hint={t('nameHint')}
              onChange={() => form.clearErrors('name')}
            />
            <FormText control={form.control} name="otherName" label={t('otherName')} isOptional />
            <CityPickerField
              label={common('city')}
              error={city ? undefined : form.formState.errors.position?.message}
              value={city}
              onChange={selectCity}
            />
            {city && <PositionField key={city.id} defaultCenter={city} />}
          </Scroll>
        )}
        {step === 'duplicates' && (
          <Scroll>
            <Section title={t('duplicatesTitle')}>
              <Text tone="muted">{t('duplicatesHint')}</Text>
              {duplicates.map((venue) => (
                <VenueRow key={venue.id} venue={venue} onPress={() => openVenue(venue.id)} />
              ))}
            </Section>
          </Scroll>
        )}
        {step === 'details' && (
          <Scroll>
            <Text variant="section" role="heading">
              {form.getValues('name')}
            </Text>
            <DetailFields />
            {!isEditor && <Notice tone="muted" icon={Info} text={t('communityNotice')} />}
          </Scroll>
        )}
      </FormProvider>
    </Screen>
  );
}
