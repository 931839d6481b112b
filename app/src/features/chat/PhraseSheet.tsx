import {
  type PhraseGroup,
  phraseGroupLabels,
  phraseId,
  type PhraseId,
  phraseLabels,
} from '@expat/contract/labels/phrases';
import { type ReactNode, useState } from 'react';
import { optionsOf, useLocale } from '../../i18n';
import { Chip, Column, Rail, Sheet, space, Text, themedStyles, Touchable } from '../../ui';
import { PhraseText } from './Bubble';
import { useStrings } from './strings';

interface PhraseSheetProps {
  onSelect: (phraseId: PhraseId) => void;
  onClose: () => void;
}

export function PhraseSheet({ onSelect, onClose }: PhraseSheetProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  const [group, setGroup] = useState<PhraseGroup>('greeting');
  const phraseIds = phraseId.options.filter((id) => phraseLabels[id].group === group);

  return (
    <Sheet title={t('phrases')} onClose={onClose}>
      <Column gap="sm">
        <Text variant="detail" tone="muted">
          {t('phrasesHint')}
        </Text>
        <Column role="radiogroup" aria-label={t('phraseGroups')}>
          <Rail gap="sm">
            {optionsOf(phraseGroupLabels, locale).map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === group}
                onPress={() => setGroup(value)}
              />
            ))}
          </Rail>
        </Column>
        <Column>
          {phraseIds.map((id) => (
            <Touchable
              key={id}
              label={phraseLabels[id][locale]}
              onPress={() => onSelect(id)}
              style={styles.phrase}
            >
              <PhraseText phraseId={id} />
            </Touchable>
          ))}
        </Column>
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  phrase: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: palette.hairline },
}));
