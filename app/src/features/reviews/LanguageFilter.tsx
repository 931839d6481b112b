import type { Locale } from '@expat/contract/core/fields';
import type { ReactNode } from 'react';
import { useCommonStrings, useFormat } from '../../i18n';
import { Segmented } from '../../ui';
import { languageOptions } from './languages';
import { useStrings } from './strings';

interface LanguageFilterProps {
  counts: Record<Locale, number>;
  value: Locale | 'all';
  onChange: (value: Locale | 'all') => void;
}

export function LanguageFilter({ counts, value, onChange }: LanguageFilterProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const options = [
    ...languageOptions.map((option) => ({
      ...option,
      label: `${option.label} ${format.count(counts[option.value])}`,
    })),
    { value: 'all' as const, label: common('all') },
  ];
  return <Segmented label={t('language')} options={options} value={value} onChange={onChange} />;
}
