import type { Locale } from '@expat/contract/core/fields';
import { type NotificationCategory, notificationTemplates } from '@expat/contract/labels/notifications';
import {
  deepLinkPrefix,
  formatNotification,
  type Notification,
  pushTitle,
} from '@expat/contract/notifications';
import { phraseLabels } from '@expat/contract/labels/phrases';
import { isLiveSession } from '../../platform/auth/session-access.ts';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import type { PushDevice, PushMessage } from '../../ports/push.ts';
import { buildNotificationJson } from './notification-json.ts';

/** One push to one device. `sourceId` is the ID of its notification or chat message. */
export interface PendingPush {
  sourceId: string;
  sessionId: string;
  device: PushDevice;
  message: PushMessage;
}

interface DeviceRow<Content> extends Omit<PendingPush, 'message'> {
  content: Content;
  locale: Locale;
  mutedCategories: NotificationCategory[] | null;
  showsPreviews: boolean | null;
}

interface MessageContent {
  matchId: string;
  senderName: string;
  kind: keyof typeof messageKindPreviews;
  text: string | null;
  phraseId: keyof typeof phraseLabels | null;
}

const ttlSeconds = 24 * 3600;
const hiddenMessageBody = { en: 'You have a new message.', zh: '你收到一条新消息。' };
const messageKindPreviews = {
  text: hiddenMessageBody,
  phrase: hiddenMessageBody,
  image: { en: 'Sent a photo', zh: '[照片]' },
  meetProposal: { en: 'Proposed a meet-up', zh: '[见面邀请]' },
  eventInvite: { en: 'Invited you to an event', zh: '[活动邀请]' },
};
const yuanFormat = new Intl.NumberFormat('zh-CN', {
  style: 'currency',
  currency: 'CNY',
  trailingZeroDisplay: 'stripIfInteger',
});

/**
 * Joins `sources` (`id`, `recipient_id`, `actor_id`, `content`) to the recipients' devices. It runs before
 * every attempt, so a block, sign-out or settings change also stops a push that is already queued.
 */
function loadDeviceRows<Content>(ctx: Context, sources: Fragment): Promise<DeviceRow<Content>[]> {
  return ctx.sql<DeviceRow<Content>[]>`
    select source.id as source_id, source.content, d.session_id, u.locale, ns.muted_categories, ns.shows_previews,
      json_build_object('provider', d.provider, 'environment', d.environment, 'token', d.token) as device
    from (${sources}) source
    join users u on u.id = source.recipient_id
    join sessions s on s.user_id = u.id and ${isLiveSession(ctx)}
    join device_tokens d on d.session_id = s.id
    left join notification_settings ns on ns.member_id = u.id
    where not exists (select from blocks_either_way b where b.member_id = u.id and b.other_id = source.actor_id)`;
}

export async function loadNotificationPushes(
  ctx: Context,
  notificationIds: string[],
): Promise<PendingPush[]> {
  const rows = await loadDeviceRows<Notification>(
    ctx,
    ctx.sql`
      select n.id, n.recipient_id, n.actor_id, ${buildNotificationJson(ctx.sql)} as content
      from notifications n where n.id = any(${notificationIds}::uuid[])`,
  );
  return rows
    .filter((row) => !row.mutedCategories?.includes(notificationTemplates[row.content.kind].category))
    .map(({ sourceId, sessionId, device, content, locale }) => ({
      sourceId,
      sessionId,
      device,
      message: {
        title: pushTitle,
        body: formatNotification(content, locale, (fen) => yuanFormat.format(fen / 100)),
        link: deepLinkPrefix + (content.linkPath ?? 'inbox'),
        collapseKey: content.id,
        ttlSeconds,
      },
    }));
}

export async function loadMessagePushes(ctx: Context, messageIds: string[]): Promise<PendingPush[]> {
  // Pushes of one chat replace each other on the device, so only its newest message in the batch is sent.
  const rows = await loadDeviceRows<MessageContent>(
    ctx,
    ctx.sql`
      select distinct on (m.match_id) m.id, m.sender_id as actor_id,
        case when match.user_a = m.sender_id then match.user_b else match.user_a end as recipient_id,
        json_build_object(
          'matchId', m.match_id, 'senderName', sender.display_name, 'text', m.text,
          'kind', m.kind, 'phraseId', m.phrase_id) as content
      from messages m
      join matches match on match.id = m.match_id and match.state = 'active'
      join users sender on sender.id = m.sender_id
      where m.id = any(${messageIds}::uuid[]) and m.status = 'visible'
        and not exists (
          select from chat_read_positions position
          where position.member_id in (match.user_a, match.user_b) and position.member_id <> m.sender_id
            and position.match_id = m.match_id and position.read_seq >= m.seq)
      order by m.match_id, m.seq desc`,
  );
  return rows
    .filter((row) => !row.mutedCategories?.includes('messages'))
    .map(({ sourceId, sessionId, device, content, locale, showsPreviews }) => {
      const { kind, text, phraseId } = content;
      const preview = text ?? (phraseId ? phraseLabels[phraseId] : messageKindPreviews[kind])[locale];
      return {
        sourceId,
        sessionId,
        device,
        message: {
          title: showsPreviews ? content.senderName : pushTitle,
          body: showsPreviews ? preview : hiddenMessageBody[locale],
          link: `${deepLinkPrefix}chats/${content.matchId}`,
          collapseKey: content.matchId,
          ttlSeconds,
        },
      };
    });
}
