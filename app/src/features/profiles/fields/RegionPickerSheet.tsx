import { hasRegionLabel, type RegionCode, regionNames } from '@expat/contract/labels/regions';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useCommonStrings, useLocale } from '../../../i18n';
import {
  BilingualName,
  Button,
  Column,
  EmptyState,
  gutter,
  Icon,
  Pill,
  Row,
  SearchField,
  Sheet,
  space,
  Touchable,
} from '../../../ui';
import { useStrings } from '../strings';
import { searchRegions } from './search-regions';

interface RegionPickerSheetProps {
  selectedCodes: RegionCode[];
  /** Listed at the top, after the initial selection. */
  suggestedCode?: RegionCode;
  /** Keeps the sheet open after a selection. */
  isMultiple?: boolean;
  onSelect: (code: RegionCode) => void;
  onClose: () => void;
}

export function RegionPickerSheet({
  selectedCodes,
  suggestedCode,
  isMultiple,
  onSelect,
  onClose,
}: RegionPickerSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  // Only the initial selection is listed first, so that a row does not move when it is pressed.
  const [initialCodes] = useState(suggestedCode ? [...selectedCodes, suggestedCode] : selectedCodes);
  const codes = useMemo(
    () => [...new Set([...(query ? [] : initialCodes), ...searchRegions(query, locale)])],
    [query, locale, initialCodes],
  );

  function renderRegion(code: RegionCode): ReactNode {
    const isSelected = selectedCodes.includes(code);
    return (
      <Touchable
        label={null}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        onPress={() => {
          onSelect(code);
          if (!isMultiple) onClose();
        }}
        style={styles.row}
      >
        <Row isFlexible>
          <BilingualName name={regionNames[code]} />
          {hasRegionLabel(code) && <Pill label={t('region')} />}
        </Row>
        <Icon shape={isSelected ? CircleCheck : Circle} size={22} tone={isSelected ? 'jade' : 'muted'} />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('regions')}
      isTall
      onClose={onClose}
      footer={isMultiple && <Button label={common('done')} onPress={onClose} />}
    >
      <Column hasGutters style={styles.search}>
        <SearchField label={t('searchRegions')} value={query} onChange={setQuery} />
      </Column>
      <FlatList
        data={codes}
        keyExtractor={(code) => code}
        renderItem={({ item }) => <>{renderRegion(item)}</>}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('noRegions')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
  },
});
