import { type StatusFilter, statusFilter } from '@expat/contract/matching';
import type { ReactNode } from 'react';
import { Segmented } from '../../ui';
import { useStrings } from './strings';

interface StatusFilterControlProps {
  value: StatusFilter;
  onChange: (status: StatusFilter) => void;
}

export function StatusFilterControl(props: StatusFilterControlProps): ReactNode {
  const t = useStrings();
  const options = statusFilter.options.map((value) => ({ value, label: t(value) }));
  return <Segmented label={t('theirStatus')} options={options} {...props} />;
}
