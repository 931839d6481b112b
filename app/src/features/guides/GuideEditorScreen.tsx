import { type Guide, guides } from '@expat/contract/guides';
import { type ReactNode, useState } from 'react';
import { useAccount, useApiQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import { Button, Loaded, Notice, Screen, Scroll } from '../../ui';
import { ComposerStatus, useComposer } from '../drafts';
import { useCity } from '../geo';
import { guideDraftKind, newGuideSlot } from './guide-draft';
import { buildInitialForm, guideForm } from './guide-form';
import { GuideFields } from './GuideFields';
import { useStrings } from './strings';

export function GuideEditorScreen({ route }: ScreenProps<'GuideEditor'>): ReactNode {
  const { guideId, draftId } = route.params ?? {};
  const { isDetecting } = useCity();
  const query = useApiQuery(guides.getGuide, guideId ? { guideId } : null, { offline: true });

  const isReady = guideId ? query.data !== undefined : !isDetecting;
  if (isReady) return <GuideComposer key={query.data?.updatedAt} guide={query.data} draftId={draftId} />;
  return (
    <Screen>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function GuideComposer({ guide, draftId }: { guide: Guide | undefined; draftId?: string }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { role } = useAccount();
  const { city } = useCity();
  const [blank] = useState(() => buildInitialForm(guide, city));
  const composer = useComposer({
    kind: guideDraftKind,
    slot: guide?.id ?? newGuideSlot,
    draftId,
    schema: guideForm,
    blank,
    sentText: guide ? common('changesSaved') : t('published'),
    onSubmitted: handleSubmitted,
  });

  function handleSubmitted(outcome: 'sent' | 'waiting'): void {
    if (outcome === 'sent' && !guide) navigation.replace('Guide', { guideId: composer.draftId });
    else navigation.goBack();
  }

  const newTitle = role === 'editor' ? t('newListOrGuide') : t('newList');
  const footer = (
    <>
      <ComposerStatus composer={composer} />
      {Object.keys(composer.form.formState.errors).length > 0 && (
        <Notice tone="brand" text={common('checkFields')} />
      )}
      <Button
        label={guide ? common('save') : t('publish')}
        isBusy={composer.isSubmitting}
        onPress={composer.submit}
      />
    </>
  );
  return (
    <Screen title={guide ? common('edit') : newTitle} footer={footer}>
      <Scroll gap="lg">
        <GuideFields form={composer.form} />
      </Scroll>
    </Screen>
  );
}
