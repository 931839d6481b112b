import { codeRules } from '@expat/contract/accounts';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../data';
import { Button, Column, TextField } from '../../ui';
import { useStrings } from './strings';

interface CodeFieldProps {
  sentTo: string;
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
  onResend: () => void;
}

/** Takes a one-time code. Show it just after the code was sent: its wait to resend starts then. */
export function CodeField({ sentTo, value, error, onChange, onResend }: CodeFieldProps): ReactNode {
  const t = useStrings();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil(codeRules.resendSeconds - (now - sentAt) / 1000);

  return (
    <Column gap="sm">
      <TextField
        label={t('code')}
        hint={t('codeSentTo', { address: sentTo, minutes: codeRules.validMinutes })}
        error={error}
        value={value}
        onChangeText={onChange}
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
