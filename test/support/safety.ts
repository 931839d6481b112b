import { randomUUID } from 'node:crypto';
import { moderation } from '@expat/contract/moderation';
import { notifications } from '@expat/contract/notifications';
import { privacy } from '@expat/contract/privacy';
import { safety } from '@expat/contract/safety';
import { requestTestCode } from './wallet.ts';

export function blockTestMember(blocker, blocked) {
  return blocker.call(safety.blockMember, { memberId: blocked.id });
}

export function createTestReport(reporter, targetType, targetId, overrides = {}) {
  return reporter.call(safety.createReport, {
    id: randomUUID(),
    targetType,
    targetId,
    reason: 'spam',
    ...overrides,
  });
}

/** Reports a target from `count` new members at once, and returns them. */
export async function reportByNewMembers(world, targetType, targetId, count = 3) {
  const reporters = await Promise.all(Array.from({ length: count }, () => world.member()));
  await Promise.all(reporters.map((reporter) => createTestReport(reporter, targetType, targetId)));
  return reporters;
}

export async function getTestCase(world, editor, targetId) {
  const [{ id }] = await world.sql`select id from moderation_cases where target_id = ${targetId}`;
  return editor.call(moderation.getCase, { caseId: id });
}

/** `action` is `hide`, `keep` or `restore`. */
export async function decideTestCase(world, editor, targetId, action) {
  const { id, current } = await getTestCase(world, editor, targetId);
  await editor.call(moderation[`${action}Content`], { caseId: id, version: current?.version ?? null });
}

/** Returns the device token. */
export async function registerTestDevice(member, token = randomUUID()) {
  await member.call(notifications.registerDevice, { provider: 'apns', environment: 'production', token });
  return token;
}

export async function listTestInbox(member) {
  return (await member.call(notifications.listInbox, {})).items;
}

export async function deleteTestAccount(world, member, overrides = {}) {
  await member.call(privacy.deleteAccount, { code: await requestTestCode(world, member), ...overrides });
}
