import { demoChatLines } from '../../dev/seed/chat-lines.ts';
import { test } from '../support/chat-phones.ts';
import { fetchAllMessages, sendTestMessage } from '../support/chat.ts';
import { createTestImageFile } from '../support/media.ts';
import { expect } from '../support/phones.ts';

const getComposer = (phone) => phone.getByRole('textbox', { name: /Message|发消息/ });
const getHistory = (phone) => phone.getByTestId('message-list');

async function sendText(phone, text) {
  await getComposer(phone).fill(text);
  await phone.getByRole('button', { name: /^(Send|发送)$/ }).click();
}

test('an English and a Chinese phone exchange text and a photo, with an unread count', async ({
  pair,
  openChat,
  openPhone,
}) => {
  const englishPhone = await openChat(pair.emma);
  const chinesePhone = await openPhone({ member: pair.haoran, language: 'zh', path: '/chats' });
  const tabBadge = chinesePhone.getByRole('tab', { name: '消息' }).getByRole('img');
  await expect(chinesePhone.getByRole('heading', { name: '新配对' })).toBeVisible();

  await sendText(englishPhone, 'Coffee on Sunday?');
  await expect(tabBadge).toHaveAccessibleName('1 条未读消息');
  await chinesePhone.getByRole('button', { name: /Emma.*Coffee on Sunday\?/ }).click();
  await sendText(chinesePhone, '好呀，这家怎么样');
  await chinesePhone.getByRole('button', { name: '发送照片' }).click();
  await chinesePhone.pickFiles([await createTestImageFile()]);

  await expect(getHistory(englishPhone).getByText('好呀，这家怎么样')).toBeVisible();
  await expect(englishPhone.getByRole('button', { name: 'View photo' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await chinesePhone.getByRole('button', { name: '返回' }).click();
  await expect(chinesePhone.getByText('你：[照片]')).toBeVisible();
  await expect(tabBadge).toHaveCount(0);
});

test('each phone reads a stock phrase in its own language, and translates a message on request', async ({
  world,
  pair,
  openChat,
}) => {
  const sentence = demoChatLines.tableBooked;
  await sendTestMessage(pair.haoran, pair.match, sentence.zh);
  const englishPhone = await openChat(pair.emma);
  const chinesePhone = await openChat(pair.haoran);

  await englishPhone.getByRole('button', { name: 'Phrases' }).click();
  await englishPhone.getByRole('radio', { name: 'On the way' }).click();
  await englishPhone.getByRole('button', { name: 'Running 10 minutes late' }).click();
  await expect(getHistory(englishPhone)).toContainText('Running 10 minutes late我会晚到 10 分钟');
  await expect(getHistory(chinesePhone)).toContainText('我会晚到 10 分钟Running 10 minutes late');

  expect(world.standIns.translator.requests).toEqual([]);
  await englishPhone.getByRole('button', { name: 'Translate' }).click();
  await expect(getHistory(englishPhone)).toContainText(`${sentence.en}Machine translation`);
});

test('a chat opens offline with its composer disabled, and catches up on reconnecting', async ({
  pair,
  openChat,
}) => {
  await sendTestMessage(pair.haoran, pair.match, 'Message 1');
  const phone = await openChat(pair.emma);
  await getComposer(phone).fill('Half-written reply');
  await expect(getHistory(phone).getByText('Message 1')).toBeVisible();

  await phone.setOffline(true);
  await expect(phone.getByText('Chat is unavailable until you’re back online.')).toBeVisible();
  await phone.restartApp();
  await expect(getHistory(phone).getByText('Message 1')).toBeVisible();
  await expect(getComposer(phone)).not.toBeEditable();
  await expect(getComposer(phone)).toHaveValue('Half-written reply');

  await sendTestMessage(pair.haoran, pair.match, 'Message 2');
  await sendTestMessage(pair.haoran, pair.match, 'Message 3');
  await phone.setOffline(false);
  await expect(getHistory(phone).getByText(/^Message \d$/)).toHaveText([
    'Message 3',
    'Message 2',
    'Message 1',
  ]);
  await expect(getComposer(phone)).toBeEditable();
});

test('a message that fails to send is kept, retried and stored once', async ({ pair, openChat }) => {
  const phone = await openChat(pair.emma);
  await phone.route('**/text-messages', (route) => route.abort());
  await sendText(phone, 'Still there?');
  await expect(phone.getByText('Not sent')).toBeVisible();

  await phone.unrouteAll({ behavior: 'wait' });
  await expect
    .poll(() => fetchAllMessages(pair.haoran, pair.match))
    .toMatchObject([{ content: { text: 'Still there?' } }]);
  await expect(phone.getByText('Not sent')).toHaveCount(0);
  await expect(getHistory(phone).getByText('Still there?')).toHaveCount(1);
});

test('scrolling back loads older messages, and one can be reported', async ({ pair, openChat }) => {
  for (let index = 1; index <= 45; index++)
    await sendTestMessage(pair.haoran, pair.match, `Message ${index}`);
  const [oldestMessage] = await fetchAllMessages(pair.emma, pair.match);
  const phone = await openChat(pair.emma);
  const oldestBubble = getHistory(phone).getByText('Message 1', { exact: true });

  await expect(async () => {
    await getHistory(phone).evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(oldestBubble).toBeInViewport({ timeout: 500 });
  }).toPass();

  await oldestBubble.click();
  await phone.getByRole('button', { name: 'Report message' }).click();
  await expect(phone).toHaveURL(new RegExp(oldestMessage.id));
});

test('unmatching closes the chat on both phones', async ({ pair, openChat }) => {
  const englishPhone = await openChat(pair.emma);
  const chinesePhone = await openChat(pair.haoran);
  await expect(getComposer(chinesePhone)).toBeVisible();

  await englishPhone.getByRole('button', { name: 'More' }).click();
  await englishPhone.getByRole('button', { name: 'Unmatch' }).click();
  await englishPhone
    .getByRole('dialog', { name: 'Unmatch 浩然?' })
    .getByRole('button', { name: 'Unmatch' })
    .click();

  await expect(englishPhone.getByText('No matches yet')).toBeVisible();
  await expect(chinesePhone.getByText('聊天已关闭')).toBeVisible();
});
