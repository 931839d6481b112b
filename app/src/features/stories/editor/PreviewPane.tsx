import { sanitiseBody } from '@expat/contract/story-body/sanitise';
import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommonStrings } from '../../../i18n';
import { Card } from '../../../ui';
import { PhotosField } from '../../media';
import { Article } from '../reader/Article';
import { useStrings } from '../strings';
import type { StoryForm } from './use-inline-media';
import { VenueTagsField } from './VenueTagsField';

/** The story as readers will see it, below its cover and venue settings. It works offline. */
export function PreviewPane({ form }: { form: StoryForm }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const [bodyHtml, cover, venues] = useWatch({
    control: form.control,
    name: ['bodyHtml', 'cover', 'venues'],
  });
  const { blocks } = useMemo(() => sanitiseBody(bodyHtml), [bodyHtml]);

  return (
    <Article
      {...form.getValues()}
      blocks={blocks}
      header={
        <Card>
          <PhotosField
            label={common('cover')}
            hint={cover ? undefined : t('coverHint')}
            isOptional
            most={1}
            value={cover ? [cover] : []}
            onChange={([photo]) => form.setValue('cover', photo ?? null)}
          />
          <VenueTagsField value={venues} onChange={(value) => form.setValue('venues', value)} />
        </Card>
      }
    />
  );
}
