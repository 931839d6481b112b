import { locale as localeSchema } from '@expat/contract/core/fields';
import { guideLimits } from '@expat/contract/guides';
import type { VenueSummary } from '@expat/contract/venues';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n';
import { Button, Card, Field, FormText, IconButton, Row, space, Text, toast, useDialogs } from '../../ui';
import { getVenueName, VenuePickerSheet } from '../venues';
import type { GuideForm } from './guide-form';
import { useStrings } from './strings';

export function EntriesField({ form }: { form: UseFormReturn<GuideForm, unknown, unknown> }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { confirm } = useDialogs();
  const { control, formState } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'entries' });
  const [isPickerOpen, setPickerOpen] = useState(false);
  const isFull = fields.length >= guideLimits.maxEntries;
  const error = formState.errors.entries;

  function addVenue(venue: VenueSummary): void {
    if (fields.some((entry) => entry.venue.id === venue.id)) toast.info(t('alreadyAdded'));
    else append({ venue, note: { en: '', zh: '' } }, { shouldFocus: false });
  }

  function removeEntry(index: number, name: string): void {
    const note = form.getValues(`entries.${index}.note`);
    if (!note.en && !note.zh) return remove(index);
    confirm({
      title: t('removeWithNotes'),
      confirmLabel: t('remove', { name }),
      onConfirm: () => remove(index),
    });
  }

  return (
    <Field label={t('places')} error={error?.message ?? error?.root?.message}>
      {fields.map(({ id, venue }, index) => {
        const name = getVenueName(venue, locale);
        return (
          <Card key={id} testID="entry-editor" style={styles.card}>
            <Row gap="none" style={styles.heading}>
              <Text variant="title" style={styles.name}>
                {index + 1}. {name}
              </Text>
              <IconButton
                icon={ArrowUp}
                label={t('moveUp', { name })}
                tone="muted"
                isDisabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('moveDown', { name })}
                tone="muted"
                isDisabled={index === fields.length - 1}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                icon={X}
                label={t('remove', { name })}
                tone="muted"
                onPress={() => removeEntry(index, name)}
              />
            </Row>
            {localeSchema.options.map((language) => (
              <FormText
                key={language}
                control={control}
                name={`entries.${index}.note.${language}`}
                label={t(`${language}Note`)}
                limit={guideLimits.maxNoteLength}
                isOptional
                multiline
                style={styles.note}
              />
            ))}
          </Card>
        );
      })}
      <Button
        label={isFull ? t('placeLimitReached', { limit: guideLimits.maxEntries }) : t('addPlace')}
        icon={Plus}
        variant="secondary"
        isCompact
        isDisabled={isFull}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <VenuePickerSheet
          cityId={form.getValues('city')?.id}
          onSelect={addVenue}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  heading: { marginRight: -space.md },
  name: { flex: 1 },
  note: { minHeight: 68 },
});
