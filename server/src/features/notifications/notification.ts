import type { ReportTargetType } from '@expat/contract/labels/reports';

/** `actorId` is the member who caused the notification. It is never delivered across a block with them. */
type NotificationParams =
  | { kind: 'match'; actorId: string; matchId: string }
  | {
      kind: 'proposalAccepted' | 'proposalDeclined' | 'proposalCancelled' | 'meetupReminder';
      actorId: string;
      matchId: string;
      venueId: string;
    }
  | { kind: 'meetupFollowUp'; venueId: string }
  | {
      kind:
        | 'eventReminder'
        | 'eventChanged'
        | 'eventCancelled'
        | 'waitlistOffer'
        | 'ticketGranted'
        | 'latePaymentSeated';
      eventId: string;
    }
  | { kind: 'latePaymentRefunded' | 'ticketRefunded'; eventId: string; amountFen: number }
  | { kind: 'tipReceived'; actorId: string | null; amountFen: number }
  | { kind: 'tipRefunded' | 'withdrawalPaid' | 'withdrawalRejected'; amountFen: number }
  | { kind: 'newFollower'; actorId: string }
  | { kind: 'newComment'; actorId: string; postId: string }
  | {
      kind: 'contentUnderReview' | 'contentHidden' | 'contentRestored' | 'reportUpheld' | 'reportDismissed';
      targetType: ReportTargetType;
      linkPath: string | null;
    }
  | { kind: 'expertGranted' | 'expertRemoved' };

export type NewNotification = NotificationParams & {
  /** A recipient gets at most one notification of a kind with the same key. */
  idempotencyKey?: string;
};
