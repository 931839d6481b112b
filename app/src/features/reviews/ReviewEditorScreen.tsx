import type { OutputOf } from '@expat/contract/core/endpoint';
import { pointValues } from '@expat/contract/points';
import { reviews } from '@expat/contract/reviews';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { toFailure, useApiQuery } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import { Button, Divider, Field, Loaded, Notice, Pill, Row, Screen, Scroll } from '../../ui';
import { ComposerStatus, useComposer } from '../drafts';
import { getVenueName, VenueName } from '../venues';
import { reviewDraftKind } from './review-draft';
import { buildInitialForm, reviewForm } from './review-form';
import { ReviewFields } from './ReviewFields';
import { useStrings } from './strings';
import { VisitMarkPill } from './VisitMarkPill';

export function ReviewEditorScreen({ route: { params } }: ScreenProps<'ReviewEditor'>): ReactNode {
  const t = useStrings();
  const query = useApiQuery(reviews.getOwnReview, { venueId: params.venueId }, { offline: true });
  // Once opened offline, the form stays mounted while the request completes.
  const [wasOffline, setWasOffline] = useState(false);
  if (!wasOffline && query.error && toFailure(query.error).code === 'offline') setWasOffline(true);

  // The key restarts the form if the cached review turns out to be outdated. Typed text resumes from its draft.
  const formKey = JSON.stringify(buildInitialForm('', 'en', query.data?.review ?? null));
  if (query.data || wasOffline) return <ReviewComposer key={formKey} {...params} current={query.data} />;
  return (
    <Screen title={t('writeReview')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

interface ReviewComposerProps {
  venueId: string;
  draftId?: string;
  /** Undefined when offline with nothing cached. */
  current: OutputOf<typeof reviews.getOwnReview> | undefined;
}

function ReviewComposer({ venueId, draftId, current }: ReviewComposerProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const { venue, review = null, visitMark } = current ?? {};
  const [blank] = useState(() => buildInitialForm(venue ? getVenueName(venue, locale) : '', locale, review));
  // False when the editor was opened from a meet-up's follow-up, the drafts or a link.
  const isOverVenue = navigation.getState().routes.at(-2)?.name === 'Venue';

  function openVenue(outcome: 'sent' | 'waiting'): void {
    // Offline, the venue's page may not be cached.
    if (outcome === 'sent') navigation.replace('Venue', { venueId });
    else navigation.goBack();
  }

  const composer = useComposer({
    kind: reviewDraftKind,
    slot: venueId,
    draftId,
    schema: reviewForm,
    blank,
    sentText: current && !review ? t('posted', { points: pointValues.review }) : t('saved'),
    onSubmitted: review || isOverVenue ? undefined : openVenue,
  });
  const { errors } = composer.form.formState;

  const footer = (
    <>
      <ComposerStatus composer={composer} />
      {errors.rating && <Notice tone="brand" text={t('ratingRequired')} />}
      <Button
        label={review ? common('save') : t('post')}
        isBusy={composer.isSubmitting}
        onPress={composer.submit}
      />
    </>
  );
  return (
    <Screen title={review ? t('editReview') : t('writeReview')} footer={footer}>
      <Scroll gap="lg">
        {venue ? <VenueName venue={venue} variant="section" /> : <Notice text={t('replacesEarlier')} />}
        {(visitMark || review) && (
          <Field label={t('marks')} hint={t('marksHint')}>
            <Row wraps>
              {visitMark && <VisitMarkPill mark={visitMark} />}
              {review && <Pill label={common('edited')} icon={Pencil} />}
            </Row>
          </Field>
        )}
        <Divider />
        <ReviewFields form={composer.form} />
      </Scroll>
    </Screen>
  );
}
