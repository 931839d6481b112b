import { type PartnerKind, partnerKindLabels } from '@expat/contract/labels/partners';
import { type PartnerLink, partnerLink } from '@expat/contract/partner-links';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCommonStrings, useLocale } from '../../i18n';
import { Button, ChooseOne, Field, FormText, Sheet, useSchemaForm } from '../../ui';
import { useStrings } from './strings';

interface PartnerLinkSheetProps {
  link: PartnerLink;
  kinds: PartnerKind[];
  onSave: (link: PartnerLink) => void;
  onClose: () => void;
}

export function PartnerLinkSheet({ link, kinds, onSave, onClose }: PartnerLinkSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const { control, handleSubmit, formState } = useSchemaForm(partnerLink, link);
  const { field: kindField } = useController({ control, name: 'kind' });
  const submitLink = (): void => void handleSubmit(onSave)();

  return (
    <Sheet
      title={t('editPartnerLink')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={submitLink} />}
    >
      <Field label={t('partnerKind')}>
        <ChooseOne
          label={t('partnerKind')}
          options={kinds.map((value) => ({ value, label: partnerKindLabels[value][locale] }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      <FormText
        control={control}
        name="url"
        label={t('partnerUrl')}
        error={formState.errors.url && t('invalidPartnerUrl')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitLink}
      />
    </Sheet>
  );
}
