import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useCommonStrings } from '../../i18n/common';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { FontScaleLimit, useMaxFontScale } from '../theme/font-scale';
import { themedStyles, usePalette } from '../theme/styles';
import { radius, space } from '../theme/tokens';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  return (
    <View style={styles.box}>
      <Icon shape={Search} size={19} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        maxFontSizeMultiplier={useMaxFontScale('pinned')}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? <IconButton icon={X} label={t('clear')} tone="muted" onPress={() => onChange('')} /> : null}
    </View>
  );
}

/** Looks like the field, and opens the screen that has it. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useStyles().box}>
      <Icon shape={Search} size={19} tone="muted" />
      <FontScaleLimit limit="chrome">
        <Text tone="muted" numberOfLines={1}>
          {label}
        </Text>
      </FontScaleLimit>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 46,
    paddingLeft: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: palette.ink,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
