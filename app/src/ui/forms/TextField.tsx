import { countCharacters } from '@expat/contract/core/text';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { Text } from '../content/Text';
import { useFontScale } from '../theme/font-scale';
import { themedStyles, usePalette } from '../theme/styles';
import { maxFontScales, radius, space } from '../theme/tokens';
import { Field, type FieldProps } from './Field';

export type TextFieldProps = FieldProps &
  ComponentProps<typeof TextInput> & {
    value: string;
    /** Shows a counter. Typing is never cut short, since that would break unfinished pinyin. */
    limit?: number;
  };

const multilineHeight = 132;

export function TextField({
  label,
  hint,
  error,
  isOptional,
  limit,
  style,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { muted } = usePalette();
  const fontScale = useFontScale();
  const [isFocused, setFocused] = useState(false);
  const length = limit ? countCharacters(input.value) : 0;
  const counter = limit && length > 0 && (
    <Text variant="detail" tone={length > limit ? 'brand' : 'muted'}>
      {length}/{limit}
    </Text>
  );

  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional} note={counter}>
      <TextInput
        aria-label={label}
        placeholderTextColor={muted}
        maxFontSizeMultiplier={maxFontScales.content}
        // A multiline field grows with its text. iOS scrolls the form to the caret only if the field cannot scroll.
        scrollEnabled={false}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && { minHeight: multilineHeight * fontScale, textAlignVertical: 'top' },
          isFocused && styles.focused,
          error ? styles.wrong : null,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
    color: palette.ink,
    fontSize: 16,
  },
  focused: {
    borderColor: palette.ink,
    backgroundColor: palette.surface,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.ink,
  },
  wrong: { borderColor: palette.brand, outlineColor: palette.brand },
}));
