import { type ProfileStatus, profileStatus } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { Field, Segmented } from '../../../ui';
import { useStrings } from '../strings';

interface StatusFieldProps {
  value: ProfileStatus;
  onChange: (status: ProfileStatus) => void;
}

export function StatusField({ value, onChange }: StatusFieldProps): ReactNode {
  const t = useStrings();
  const options = profileStatus.options.map((status) => ({ value: status, label: t(status) }));
  return (
    <Field label={t('status')} hint={t(`${value}Hint`)}>
      <Segmented label={t('status')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
