import { citySummary } from '@expat/contract/geo';
import { matching, type Trip } from '@expat/contract/matching';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { newId, useAction, useServices } from '../../../data';
import { useCommonStrings, useErrorText } from '../../../i18n';
import { Button, DateTimeField, Notice, Row, Sheet, useSchemaForm } from '../../../ui';
import { CityPickerField } from '../../geo';
import { useStrings } from '../strings';

const tripForm = matching.saveTrip.input
  .pick({ startsOn: true, endsOn: true })
  .extend({ city: citySummary.nullable().pipe(citySummary) });

const defaultTripDays = 7;

interface DateFieldProps {
  label: string;
  value: string;
  minimum: string;
  onChange: (date: string) => void;
}

/** Picks an ISO calendar date. The picker works on instants, so both directions use UTC. */
function DateField({ label, value, minimum, onChange }: DateFieldProps): ReactNode {
  return (
    <DateTimeField
      label={label}
      isDateOnly
      timeZone="UTC"
      value={`${value}T12:00:00Z`}
      minimum={new Date(`${minimum}T00:00:00Z`)}
      onChange={(instant) => onChange(instant.slice(0, instant.indexOf('T')))}
    />
  );
}

/** Edits `trip`, or creates one. */
export function TripSheet({ trip, onClose }: { trip?: Trip; onClose: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const now = DateTime.fromMillis(useServices().connection.now());
  const today = now.toFormat('yyyy-MM-dd');
  const [id] = useState(() => trip?.id ?? newId());
  const form = useSchemaForm(
    tripForm,
    trip ?? {
      city: null,
      startsOn: today,
      endsOn: now.plus({ days: defaultTripDays }).toFormat('yyyy-MM-dd'),
    },
  );
  const city = useController({ control: form.control, name: 'city' });
  const [startsOn, endsOn] = form.watch(['startsOn', 'endsOn']);
  const serverError = form.formState.errors.root?.message;

  const saveTrip = useAction(matching.saveTrip, {
    refreshes: [matching.listTrips],
    onSuccess: onClose,
    onError: (error) => form.setError('root', { message: errorText(error) }),
  });
  const submitForm = form.handleSubmit((values) =>
    saveTrip.run({ id, cityId: values.city.id, startsOn, endsOn }),
  );

  function setFirstDay(date: string): void {
    form.setValue('startsOn', date);
    if (endsOn < date) form.setValue('endsOn', date);
  }

  return (
    <Sheet
      title={t(trip ? 'editTrip' : 'addTrip')}
      onClose={onClose}
      footer={<Button label={common('save')} isBusy={saveTrip.isRunning} onPress={() => void submitForm()} />}
    >
      <CityPickerField
        label={common('city')}
        error={city.fieldState.error?.message}
        value={city.field.value}
        onChange={city.field.onChange}
      />
      <Row wraps gap="lg">
        <DateField
          label={t('firstDay')}
          value={startsOn}
          minimum={startsOn < today ? startsOn : today}
          onChange={setFirstDay}
        />
        <DateField
          label={t('lastDay')}
          value={endsOn}
          minimum={startsOn}
          onChange={(date) => form.setValue('endsOn', date)}
        />
      </Row>
      {serverError ? <Notice tone="brand" text={serverError} /> : null}
    </Sheet>
  );
}
