import { accounts } from '@expat/contract/accounts';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toFailure, useAction, useServiceConfig } from '../../data';
import { useCommonStrings, useErrorText, useFormat, useLocale } from '../../i18n';
import {
  Button,
  Column,
  FormText,
  Screen,
  Scroll,
  Segmented,
  space,
  Text,
  toast,
  useSchemaForm,
} from '../../ui';
import { Consent } from './Consent';
import { HeaderLanguageSwitch } from './LanguageSwitch';
import { useStrings } from './strings';
import { WelcomeArt } from './WelcomeArt';

const addressForm = accounts.requestCode.input.pick({ address: true });

const keyboards = {
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'you@example.com' },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '+86 138 0000 0000' },
} as const;

type SignInMethod = keyof typeof keyboards;

interface AddressStepProps {
  lastSentTo: string;
  onSent: (address: string) => void;
}

export function AddressStep({ lastSentTo, onSent }: AddressStepProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const locale = useLocale();
  const errorText = useErrorText();
  const callingCodes = useServiceConfig()?.smsCallingCodes ?? [];
  const lastMethod = lastSentTo.startsWith('+') ? 'phone' : 'email';
  const [chosenMethod, setChosenMethod] = useState<SignInMethod | null>(lastSentTo ? lastMethod : null);
  // Chinese apps sign in by phone number.
  const method = chosenMethod ?? (locale === 'zh' && callingCodes.includes('86') ? 'phone' : 'email');
  const [wasUnreachable, setUnreachable] = useState(false);
  const form = useSchemaForm(addressForm, { address: lastSentTo });

  const requestCode = useAction(accounts.requestCode, {
    onSuccess: ({ sentTo }) => onSent(sentTo),
    onError(error, { address }) {
      const { code } = toFailure(error);
      setUnreachable(code === 'offline');
      if (code !== 'too_many_codes') return form.setError('address', { message: errorText(error) });
      // The previous code may still be valid, so the code step opens anyway.
      toast.info(errorText(error));
      onSent(address);
    },
  });
  const submitForm = (): void =>
    void form.handleSubmit(({ address }) => requestCode.run({ address, locale }))();

  function changeMethod(newMethod: SignInMethod): void {
    if (newMethod !== method) form.reset({ address: '' });
    setChosenMethod(newMethod);
  }

  return (
    <Screen
      onBack={null}
      actions={<HeaderLanguageSwitch />}
      footer={
        <Button
          label={wasUnreachable ? common('retry') : t('sendCode')}
          isBusy={requestCode.isRunning}
          onPress={submitForm}
        />
      }
    >
      <Scroll gap="lg">
        <WelcomeArt />
        <Column gap="xs" style={styles.name}>
          <Text variant="display" role="heading" isCentred>
            Expat Social
          </Text>
          <Text tone="muted" isCentred>
            {t('tagline')}
          </Text>
        </Column>
        {callingCodes.length > 0 && (
          <Segmented
            label={t('signInWith')}
            options={(['email', 'phone'] as const).map((value) => ({ value, label: t(value) }))}
            value={method}
            onChange={changeMethod}
          />
        )}
        {/* The key remounts the input, because an open keyboard keeps its layout when inputMode changes. */}
        <FormText
          key={method}
          control={form.control}
          name="address"
          label={method === 'email' ? t('emailAddress') : t('phoneNumber')}
          hint={
            method === 'phone'
              ? t('phoneHint', { codes: format.list(callingCodes.map((code) => `+${code}`)) })
              : undefined
          }
          {...keyboards[method]}
          // Typing fixes the method, so a later language switch or config response keeps the field.
          onChange={() => setChosenMethod(method)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <Consent />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { marginBottom: space.sm } });
