import { linkUrl } from '@expat/contract/story-body/blocks';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormText, Sheet, useSchemaForm } from '../../../ui';
import { useStrings } from '../strings';

/** Accepts "example.com" and "Https://example.com", as people and phone keyboards type them. */
function normaliseUrl(typedUrl: string): string {
  const url = typedUrl.trim().replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  return /^[^\s:/.]+\.\S/.test(url) ? `https://${url}` : url;
}

interface LinkSheetProps {
  onInsert: (text: string, url: string) => void;
  onClose: () => void;
}

export function LinkSheet({ onInsert, onClose }: LinkSheetProps): ReactNode {
  const t = useStrings();
  const url = z
    .string()
    .overwrite(normaliseUrl)
    .refine((value) => linkUrl.safeParse(value).success, t('invalidLink'));
  const form = useSchemaForm(z.object({ url, text: z.string().trim() }), { url: '', text: '' });
  const handleInsert = form.handleSubmit((link) => {
    onClose();
    onInsert(link.text, link.url);
  });

  return (
    <Sheet
      title={t('insertLink')}
      onClose={onClose}
      footer={<Button label={t('addLink')} onPress={() => void handleInsert()} />}
    >
      <FormText
        control={form.control}
        name="url"
        label={t('linkUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <FormText
        control={form.control}
        name="text"
        label={t('linkText')}
        hint={t('linkTextHint')}
        isOptional
      />
    </Sheet>
  );
}
