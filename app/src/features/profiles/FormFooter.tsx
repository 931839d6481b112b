import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useCommonStrings } from '../../i18n';
import { Button, ErrorLine } from '../../ui';
import { ComposerStatus } from '../drafts';
import type { ProfileComposer } from './use-profile-composer';

interface FormFooterProps {
  composer: ProfileComposer;
  label: string;
  onPress: () => void;
}

/** It mentions errors because the invalid field may be scrolled out of view. */
export function FormFooter({ composer, label, onPress }: FormFooterProps): ReactNode {
  const common = useCommonStrings();
  const { errors } = useFormState({ control: composer.form.control });
  return (
    <>
      <ComposerStatus composer={composer} />
      {Object.keys(errors).length > 0 && <ErrorLine text={common('checkFields')} />}
      <Button label={label} isBusy={composer.isSubmitting} onPress={onPress} />
    </>
  );
}
