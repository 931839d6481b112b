import { createTestChat, sendTestMessage } from '../support/chat.ts';
import { createTestPost } from '../support/feed.ts';
import { pressButton } from '../support/locators.ts';
import { expect, test } from '../support/phones.ts';
import { reportByNewMembers } from '../support/safety.ts';

test('a third report auto-hides a post, and an editor keeps it', async ({ world, openPhone }) => {
  const post = await createTestPost(await world.member(), { text: 'Dumplings are overrated.' });
  await reportByNewMembers(world, 'post', post.id, 2);

  const reporterPhone = await openPhone({ member: await world.member(), path: `/posts/${post.id}` });
  await pressButton(reporterPhone, 'Post options');
  await pressButton(reporterPhone, 'Report');
  await pressButton(reporterPhone, 'Send report');
  await expect(reporterPhone.getByText('Choose a reason.')).toBeVisible();
  await reporterPhone.getByRole('radio', { name: 'Harassment or hate' }).click();
  await reporterPhone.getByLabel('What happened?').fill('Unkind to dumplings');
  await pressButton(reporterPhone, 'Send report');
  await pressButton(reporterPhone, 'Done');
  await reporterPhone.restartApp(`/posts/${post.id}`);
  await expect(reporterPhone.getByText('This is no longer available.')).toBeVisible();

  const editorPhone = await openPhone({ member: await world.editor(), path: '/moderation', language: 'zh' });
  await editorPhone.getByRole('button', { name: /已自动隐藏.*3 人举报/ }).click();
  await expect(editorPhone.getByText('Unkind to dumplings')).toBeVisible();
  await pressButton(editorPhone, '保留');
  await pressButton(editorPhone.getByRole('dialog'), '保留');
  await expect(editorPhone.getByText('没有待处理的举报')).toBeVisible();

  await reporterPhone.restartApp();
  await expect(reporterPhone.getByText(post.text)).toBeVisible();
  await reporterPhone.restartApp('/inbox');
  await expect(reporterPhone.getByText(/checked the post you reported/)).toBeVisible();
});

test('blocking closes the chat on both phones, and Settings unblocks', async ({ world, openPhone }) => {
  const { emma, haoran, match } = await createTestChat(world);
  await sendTestMessage(haoran, match, 'Why no answer?');
  const haoranPhone = await openPhone({ member: haoran, path: `/chats/${match.id}`, language: 'zh' });
  const emmaPhone = await openPhone({ member: emma, path: `/chats/${match.id}` });
  await expect(haoranPhone.getByText('Why no answer?')).toBeVisible();

  await pressButton(emmaPhone, 'More');
  await pressButton(emmaPhone, 'Block');
  await pressButton(emmaPhone.getByRole('dialog', { name: 'Block 浩然?' }), 'Block');
  await expect(emmaPhone.getByText('Why no answer?')).toBeHidden();
  await expect(haoranPhone.getByText('Why no answer?')).toBeHidden();
  await haoranPhone.restartApp(`/members/${emma.id}`);
  await expect(haoranPhone.getByText('内容不存在或已无法查看。')).toBeVisible();

  await pressButton(emmaPhone, 'Me');
  await pressButton(emmaPhone, 'Settings');
  await pressButton(emmaPhone, 'Blocked members');
  await pressButton(emmaPhone, 'Unblock');
  await pressButton(emmaPhone.getByRole('dialog', { name: 'Unblock 浩然?' }), 'Unblock');
  await expect(emmaPhone.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('an editor finds a member, grants the Expert badge and suspends them', async ({ world, openPhone }) => {
  const editor = await world.editor();
  await world.member({ displayName: 'Quinn' });
  const phone = await openPhone({ member: editor, path: '/moderation' });

  await pressButton(phone, 'Members');
  await phone.runSearch('quin');
  await expect(phone.getByText(editor.displayName)).toBeHidden();
  await pressButton(phone, 'Manage Quinn');
  await pressButton(phone, 'Grant the Expert badge');
  await expect(phone.getByText('Expert', { exact: true })).toBeVisible();
  await pressButton(phone, 'Manage Quinn');
  await pressButton(phone, 'Suspend');
  await pressButton(phone.getByRole('dialog', { name: 'Suspend Quinn?' }), 'Suspend');
  await expect(phone.getByText(/^Suspended · Joined/)).toBeVisible();

  await pressButton(phone, 'Back');
  await pressButton(phone, 'Action log');
  await expect(phone.getByText('Granted the Expert badge · Quinn')).toBeVisible();
  await expect(phone.getByText('Suspended a member · Quinn')).toBeVisible();
});
