import type { City } from '@expat/contract/geo';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n';
import { Icon, space, Text, Touchable, touchTarget } from '../../ui';
import { formatCityName } from '../geo';
import { useStrings } from './strings';

export function CityTitle({ city, onPress }: { city: City; onPress: () => void }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const name = formatCityName(city, locale);
  const otherName = formatCityName(city, locale === 'en' ? 'zh' : 'en');
  const hasOtherName = otherName !== name;
  const label = t('changeCity', { city: hasOtherName ? `${name} ${otherName}` : name });
  return (
    <Touchable label={label} onPress={onPress} style={styles.title}>
      <Text variant="display" role="heading" numberOfLines={1}>
        {name}
      </Text>
      {hasOtherName && (
        <Text tone="muted" numberOfLines={1} style={styles.otherName}>
          {otherName}
        </Text>
      )}
      <Icon shape={ChevronDown} size={20} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: touchTarget },
  // Shrinks before the main name does.
  otherName: { flexShrink: 1000, marginTop: space.xs },
});
