import { codeRules, oneTimeCode } from '@expat/contract/accounts';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../data';
import { Button, Column, Text, TextField } from '../../ui';
import { useStrings } from './strings';
import type { CodeInput } from './use-code-input';

interface CodeFieldProps {
  sentTo: string;
  input: CodeInput;
  /** Called when the last digit is entered. */
  onComplete?: (code: string) => void;
  onResend: () => void;
}

/** The field for a one-time code. The resend countdown starts when it mounts. */
export function CodeField({ sentTo, input, onComplete, onResend }: CodeFieldProps): ReactNode {
  const t = useStrings();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil(codeRules.resendSeconds - (now - sentAt) / 1000);

  function handleChange(code: string): void {
    input.setCode(code);
    if (oneTimeCode.safeParse(code).success) onComplete?.(code);
  }

  return (
    <Column gap="md">
      <Text tone="muted">{t('codeSentTo', { address: sentTo, minutes: codeRules.validMinutes })}</Text>
      <TextField
        label={t('code')}

        error={input.errorMessage}
        value={input.code}
        onChangeText={handleChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        variant="plain"
        label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
        isDisabled={seconds > 0}
        onPress={() => {
          setSentAt(now);
          onResend();
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, fontWeight: '600', letterSpacing: 12, textAlign: 'center' },
});
