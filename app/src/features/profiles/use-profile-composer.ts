import { useEffect } from 'react';
import { useServices } from '../../data';
import { useComposer } from '../drafts';
import { createFormSchema, profileDraftKind, type ProfileForm } from './profile-form';
import { useStrings } from './strings';

export type ProfileComposer = ReturnType<typeof useComposer<ProfileForm>>;

/** The form of both setup and edit. It is a draft, so its text and photos survive a restart. */
export function useProfileComposer(
  blank: ProfileForm,
  onSubmitted: (outcome: 'sent' | 'waiting') => void,
): ProfileComposer {
  const t = useStrings();
  const { connection } = useServices();
  const schema = createFormSchema(t, new Date(connection.now()));
  const composer = useComposer({
    kind: profileDraftKind,
    slot: 'own',
    schema,
    blank,
    sentText: t('saved'),
    onSubmitted,
  });
  const { form } = composer;

  // The form revalidates on change only after a submit, but each setup step validates before that.
  useEffect(
    () =>
      form.watch((_values, { name }) => {
        if (name && form.getFieldState(name).invalid) void form.trigger(name);
        if (name === 'birthYear') form.clearErrors('hasHad18thBirthday');
      }).unsubscribe,
    [form],
  );
  return composer;
}
