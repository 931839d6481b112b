import { useAtom } from 'jotai';
import { type ReactNode, useState } from 'react';
import { useCommonStrings } from '../../i18n';
import { Button, Field, RangeSlider, Segmented, Sheet, Text } from '../../ui';
import { CityPickerField } from '../geo';
import { useOwnProfile } from '../profiles';
import { ageBounds, defaultFilters, filtersAtom, formatAgeRange, type PeopleFilters } from './filters';
import { StatusFilterControl } from './StatusFilterControl';
import { useStrings } from './strings';

export function FiltersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const homeCity = useOwnProfile().data?.homeCity ?? null;
  const [savedFilters, saveFilters] = useAtom(filtersAtom);
  const [filters, setFilters] = useState(savedFilters);
  const updateFilters = (change: Partial<PeopleFilters>): void => setFilters({ ...filters, ...change });

  function applyFilters(): void {
    saveFilters(filters);
    onClose();
  }

  const footer = (
    <>
      <Button label={t('applyFilters')} onPress={applyFilters} />
      <Button label={t('resetFilters')} variant="plain" onPress={() => setFilters(defaultFilters)} />
    </>
  );
  return (
    <Sheet title={t('filters')} onClose={onClose} footer={footer}>
      <Segmented
        label={t('where')}
        options={[
          { value: false, label: t('oneCity') },
          { value: true, label: common('worldwide') },
        ]}
        value={filters.isWorldwide}
        onChange={(isWorldwide) => updateFilters({ isWorldwide })}
      />
      {!filters.isWorldwide && (
        <CityPickerField
          label={common('city')}
          value={filters.city ?? homeCity}
          onChange={(city) => updateFilters({ city })}
        />
      )}
      <Field label={t('theirStatus')}>
        <StatusFilterControl value={filters.status} onChange={(status) => updateFilters({ status })} />
      </Field>
      <Field label={t('age')} note={<Text tone="muted">{formatAgeRange(filters.ageRange)}</Text>}>
        <RangeSlider
          labels={[t('minAge'), t('maxAge')]}
          bounds={ageBounds}
          value={filters.ageRange}
          onChange={(ageRange) => updateFilters({ ageRange })}
        />
      </Field>
    </Sheet>
  );
}
