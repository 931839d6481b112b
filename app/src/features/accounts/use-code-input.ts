import { codeRules, oneTimeCode } from '@expat/contract/accounts';
import { useState } from 'react';
import { useErrorText } from '../../i18n';
import { useStrings } from './strings';

export interface CodeInput {
  code: string;
  errorMessage: string | undefined;
  /** Also clears the error. */
  setCode: (code: string) => void;
  showError: (error: Error) => void;
  /** Returns whether the code is complete, and shows an error if it is not. */
  validateCode: () => boolean;
}

/** The state of a `CodeField`. */
export function useCodeInput(): CodeInput {
  const t = useStrings();
  const errorText = useErrorText();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  return {
    code,
    errorMessage,
    setCode(newCode) {
      setCode(newCode);
      setErrorMessage(undefined);
    },
    showError: (error) => setErrorMessage(errorText(error)),
    validateCode() {
      const isComplete = oneTimeCode.safeParse(code).success;
      if (!isComplete) setErrorMessage(t('incompleteCode', { digits: codeRules.digits }));
      return isComplete;
    },
  };
}
