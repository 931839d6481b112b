import { type ReportReason, reportReasonLabels } from '@expat/contract/labels/reports';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { optionsOf, useLocale } from '../../i18n';
import { Column, Field, Icon, ListRow, RowGroup, Touchable } from '../../ui';
import { useStrings } from './strings';

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps): ReactNode {
  const t = useStrings();
  return (
    <Field label={t('reason')}>
      <Column role="radiogroup" aria-label={t('reason')}>
        <RowGroup>
          {optionsOf(reportReasonLabels, useLocale()).map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                label={option.label}
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
              >
                <ListRow
                  title={option.label}
                  trailing={
                    <Icon
                      shape={isSelected ? CircleCheck : Circle}
                      size={22}
                      tone={isSelected ? 'brand' : 'muted'}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </Column>
    </Field>
  );
}
