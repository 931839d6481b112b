import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import type { PushResult, PushSender } from '../../ports/push.ts';
import { loadMessagePushes, loadNotificationPushes, type PendingPush } from './push-content.ts';
import { truncateToBytes } from './truncate.ts';

const maxRetryCount = 3;
const networkErrorDelaySeconds = 60;
// JSON escaping can double these, which still fits the providers' 4,096-byte payload.
const maxTitleBytes = 200;
const maxBodyBytes = 600;

interface PushJobData {
  /** IDs of notifications or of chat messages. */
  items: string[];
  /** Set on a retry, which goes only to the pushes that failed. */
  retry?: { count: number; pushKeys: string[] };
}

type PushAttempt = PendingPush & { result: PushResult };

function getPushKey({ sourceId, sessionId }: PendingPush): string {
  return `${sourceId}/${sessionId}`;
}

async function sendPush(ctx: Context, sender: PushSender, push: PendingPush): Promise<PushAttempt> {
  const { device, message } = push;
  const title = truncateToBytes(message.title, maxTitleBytes);
  const body = truncateToBytes(message.body, maxBodyBytes);
  const result = await sender.send(device, { ...message, title, body }).catch((error: Error): PushResult => ({
    status: 'retry',
    delaySeconds: networkErrorDelaySeconds,
    reason: error.name,
  }));
  if (result.status !== 'delivered') {
    ctx.log.warn({ provider: device.provider, sourceId: push.sourceId, ...result }, 'push not delivered');
  }
  return { ...push, result };
}

async function deleteInvalidTokens({ sql }: Context, attempts: PushAttempt[]): Promise<void> {
  const tokens = attempts
    .filter(({ result }) => result.status === 'invalidToken')
    .map(({ device }) => device.token);
  if (tokens.length > 0) await sql`delete from device_tokens where token = any(${tokens}::text[])`;
}

async function enqueueRetries(
  ctx: Context,
  job: Job<PushJobData>,
  attempts: PushAttempt[],
  retryCount: number,
): Promise<void> {
  const retries = attempts.flatMap(({ result, ...push }) =>
    result.status === 'retry' ? [{ ...push, ...result }] : [],
  );
  for (const [delaySeconds, pushes] of Map.groupBy(retries, (retry) => retry.delaySeconds)) {
    const data = {
      items: pushes.map((push) => push.sourceId),
      retry: { count: retryCount + 1, pushKeys: pushes.map(getPushKey) },
    };
    await ctx.jobs.enqueue(ctx.sql, job, [data], delaySeconds * 2 ** retryCount);
  }
}

function createPushJob(
  name: string,
  loadPushes: (ctx: Context, sourceIds: string[]) => Promise<PendingPush[]>,
): Job<PushJobData> {
  const job: Job<PushJobData> = {
    name,
    async run(ctx, { items, retry }) {
      const sender = ctx.push;
      if (!sender) return;
      const pushes = await loadPushes(ctx, items);
      const duePushes = retry ? pushes.filter((push) => retry.pushKeys.includes(getPushKey(push))) : pushes;
      const attempts = await Promise.all(duePushes.map((push) => sendPush(ctx, sender, push)));

      await deleteInvalidTokens(ctx, attempts);
      const retryCount = retry?.count ?? 0;
      if (retryCount < maxRetryCount) await enqueueRetries(ctx, job, attempts, retryCount);
    },
  };
  return job;
}

export const notificationPushJob = createPushJob('notifications.push', loadNotificationPushes);
export const messagePushJob = createPushJob('notifications.push-messages', loadMessagePushes);
