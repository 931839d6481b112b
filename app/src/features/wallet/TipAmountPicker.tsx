import { tipRules } from '@expat/contract/wallet';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { radius, Row, space, Text, themedStyles, Touchable } from '../../ui';
import { useStrings } from './strings';

export type TipChoice = (typeof tipRules.presetsFen)[number] | 'custom';

const choices: TipChoice[] = [...tipRules.presetsFen, 'custom'];

export function TipAmountPicker({
  value,
  onChange,
}: {
  value: TipChoice;
  onChange: (choice: TipChoice) => void;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={t('tipAmount')} wraps>
      {choices.map((choice) => {
        const label = choice === 'custom' ? t('custom') : format.money(choice);
        const isSelected = choice === value;
        return (
          <Touchable
            key={choice}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(choice)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Text variant={choice === 'custom' ? 'label' : 'section'} tone={isSelected ? 'brand' : 'ink'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 64,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: palette.inset,
    backgroundColor: palette.inset,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brandTint },
}));
