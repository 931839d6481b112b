import { profileLimits } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useCommonStrings } from '../../i18n';
import { Button, ErrorLine } from '../../ui';
import { ComposerStatus } from '../drafts';
import { useStrings } from './strings';
import type { ProfileComposer } from './use-profile-composer';

interface FormFooterProps {
  composer: ProfileComposer;
  label: string;
  onPress: () => void;
}

/** It mentions errors because the invalid field may be scrolled out of view. */
export function FormFooter({ composer, label, onPress }: FormFooterProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { errors } = useFormState({ control: composer.form.control });
  // The interests have no input to focus, so the form does not scroll to their error.
  const errorText = errors.interests
    ? t('interestsInvalid', { min: profileLimits.minInterests, max: profileLimits.maxInterests })
    : common('checkFields');
  return (
    <>
      <ComposerStatus composer={composer} />
      {Object.keys(errors).length > 0 && <ErrorLine text={errorText} />}
      <Button label={label} isBusy={composer.isSubmitting} onPress={onPress} />
    </>
  );
}
