import { stories } from '@expat/contract/stories';
import { navigateInApp } from '../../dev/navigate.ts';
import { findBookViolations } from '../../server/src/features/wallet/index.ts';
import { getButton } from '../support/locators.ts';
import { createTestImageFile, getMediaFixturePath, uploadTestPhoto } from '../support/media.ts';
import { answerCashier } from '../support/payments.ts';
import { expect, test } from '../support/phones.ts';
import { createTestStory } from '../support/stories.ts';
import { createTestVenue } from '../support/venues.ts';

const getEditor = (phone) => phone.frameLocator('iframe').getByRole('textbox', { name: 'Story text' });
const getTitleField = (phone) => phone.getByRole('textbox', { name: 'Title' });

/** Toolbar commands reach the editor's page asynchronously, so typing waits for the element they create. */
async function applyFormat(phone, name, selector) {
  await phone.getByRole('toolbar').getByLabel(name, { exact: true }).click();
  await getEditor(phone).locator(selector).waitFor({ state: 'attached' });
}

async function openEditor(phone) {
  await getButton(phone, 'More').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
}

async function enterCustomTip(phone, amount) {
  await getButton(phone, 'Tip').click();
  await phone.getByRole('radio', { name: 'Custom' }).click();
  await phone.getByLabel('Amount in yuan').fill(amount);
  await phone.getByRole('button', { name: /with WeChat Pay/ }).click();
}

test('acceptance 8: an own story has no Tip button, and a tip of ¥0 is rejected', async ({
  world,
  openPhone,
}) => {
  const [member, otherAuthor] = await Promise.all([world.member(), world.member()]);
  const [ownStory, otherStory] = await Promise.all([
    createTestStory(member, { title: 'My own story' }),
    createTestStory(otherAuthor),
  ]);

  const phone = await openPhone({ member, path: `/stories/${otherStory.id}` });
  await enterCustomTip(phone, '0');
  await expect(phone.getByText('A tip must be between ¥1 and ¥500.')).toBeVisible();
  expect(await world.sql`select from tips`).toHaveLength(0);

  // Navigates without a reload, so the server configuration that enables tips is already loaded.
  await navigateInApp(phone, `/stories/${ownStory.id}`);
  await expect(phone.getByRole('heading', { name: 'My own story' })).toBeVisible();
  await expect(getButton(phone, 'Tip')).toHaveCount(0);
});

test('a story with Chinese text, a photo and a video is published, tipped, withdrawn and paid out', async ({
  world,
  openPhone,
}) => {
  test.slow();
  const [author, reader, editor] = await Promise.all([world.member(), world.member(), world.editor()]);
  const authorPhone = await openPhone({ member: author, path: '/write-story' });

  await test.step('write and publish', async () => {
    await getTitleField(authorPhone).fill('弄堂里的早晨');
    await getEditor(authorPhone).click();
    const inputMethod = await authorPhone.context().newCDPSession(authorPhone);
    for (const text of ['q', 'qing', "qing'chen"]) {
      await inputMethod.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    }
    await authorPhone.keyboard.insertText('清晨六点，生煎出锅了。');
    await getButton(authorPhone, 'Insert photos').click();
    await authorPhone.pickFiles(await createTestImageFile());
    await expect(getEditor(authorPhone).locator('img')).toHaveAttribute('src', /^blob:/);
    await getButton(authorPhone, 'Insert a video').click();
    await authorPhone.pickFiles(getMediaFixturePath('with-location.mov'));
    await expect(getEditor(authorPhone).getByRole('img', { name: 'Video' })).toBeVisible();
    await getButton(authorPhone, 'Next').click();
    await expect(getButton(authorPhone, 'Play video')).toBeVisible();
    await getButton(authorPhone, 'Publish').click();
    await authorPhone.waitForURL(/\/stories\//);
  });

  await test.step('read and tip', async () => {
    const phone = await openPhone({ member: reader, path: new URL(authorPhone.url()).pathname });
    await expect(phone.getByText('清晨六点，生煎出锅了。', { exact: true })).toBeVisible();
    await expect(getButton(phone, 'Open photo')).toBeVisible();
    await expect(getButton(phone, 'Play video')).toBeVisible();
    await enterCustomTip(phone, '６６．６');
    await answerCashier(phone, 'pay');
    await expect(phone.getByText('You tipped ¥66.60')).toBeVisible();
  });

  await test.step('withdraw', async () => {
    await getButton(authorPhone, 'Wallet').click();
    await getButton(authorPhone, 'Withdraw').click();
    await authorPhone.getByLabel('WeChat ID or phone number').fill('lin_xiaoce');
    await authorPhone.getByLabel('Name on the account').fill('林小测');
    await getButton(authorPhone, 'Send code').click();
    await authorPhone.getByLabel('6-digit code').waitFor();
    await authorPhone.getByLabel('6-digit code').fill(world.lastCode(author.address));
    await getButton(authorPhone, 'Withdraw ¥66.60').click();
    await expect(authorPhone.getByText('¥66.60 reserved for withdrawal')).toBeVisible();
  });

  await test.step('pay out', async () => {
    const phone = await openPhone({ member: editor, path: '/payouts' });
    await getButton(phone, 'Mark as paid').click();
    await phone.getByLabel('Transfer reference').fill('WX-2048');
    await getButton(phone, 'Confirm payment').click();
    await expect(phone.getByText('No payouts are waiting')).toBeVisible();
    await expect(authorPhone.getByText(/reference WX-2048/)).toBeVisible();
  });
  expect(await findBookViolations(world.sql)).toEqual([]);
});

test('the toolbar formats a story, which is published with a tagged place', async ({ world, openPhone }) => {
  await createTestVenue(world, { nameEn: 'Lane Coffee' });
  const phone = await openPhone({ member: await world.member(), path: '/write-story' });
  await getTitleField(phone).fill('Formats');
  await getEditor(phone).click();
  await applyFormat(phone, 'Heading', 'h2');
  await phone.keyboard.type('Morning\nA quote');
  await applyFormat(phone, 'Quote', 'blockquote');
  await phone.keyboard.type('\n');
  await applyFormat(phone, 'Bulleted list', 'ul');
  await phone.keyboard.type('one\ntwo\n\nstrong');
  await phone.keyboard.press('Shift+Home');
  await applyFormat(phone, 'Bold', 'b');
  await getButton(phone, 'Insert a link').click();
  await phone.getByLabel('Web address').fill('example.com/menu');
  await getButton(phone, 'Add link').click();
  await getButton(phone, 'Next').click();
  await expect(phone.getByRole('link', { name: 'strong' })).toBeVisible();
  await getButton(phone, 'Tag a place').click();
  await phone.getByRole('button', { name: /Lane Coffee/ }).click();
  await getButton(phone, 'Publish').click();

  await phone.waitForURL(/\/stories\//);
  await expect(phone.getByRole('heading', { name: 'Places in this story' })).toBeVisible();
  const [{ bodyHtml }] = await world.sql`select body_html from stories`;
  expect(bodyHtml).toBe(
    '<h2>Morning</h2><blockquote>A quote</blockquote><ul><li>one</li><li>two</li></ul>' +
      '<p><a href="https://example.com/menu"><b>strong</b></a></p>',
  );
});

test('unsafe markup and foreign media reach neither the reader nor the editor', async ({
  world,
  openPhone,
}) => {
  const [author, otherMember] = await Promise.all([world.member(), world.member()]);
  const [ownPhoto, foreignPhoto] = await Promise.all([uploadTestPhoto(author), uploadTestPhoto(otherMember)]);
  const story = await createTestStory(author, {
    bodyHtml: `<p onclick="console.error('ran')">Safe <a href="javascript:console.error('ran')">words</a></p>
      <script>console.error('ran')</script><img src="missing.png" onerror="console.error('ran')">
      <img data-media-id="${foreignPhoto.id}"><img data-media-id="${ownPhoto.id}" onload="console.error('ran')">`,
  });

  const phone = await openPhone({ member: author, path: `/stories/${story.id}` });
  await expect(phone.getByText('Safe words')).toBeVisible();
  await expect(phone.getByRole('link')).toHaveCount(0);
  await expect(getButton(phone, 'Open photo')).toHaveCount(1);

  await openEditor(phone);
  await expect(getEditor(phone).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect((await getEditor(phone).innerHTML()).replace(/ src="[^"]+"/, '')).toBe(
    `<p>Safe words</p><p><img data-media-id="${ownPhoto.id}" data-media-type="photo" alt="Photo"></p><p><br></p>`,
  );
});

test('text pasted from a word processor offline becomes a server draft with its paragraphs', async ({
  world,
  openPhone,
}) => {
  const author = await world.member();
  const phone = await openPhone({ member: author, path: '/write-story' });
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getTitleField(phone).fill('Pasted');
  await phone.setOffline(true);
  await phone.evaluate(() =>
    navigator.clipboard.write([
      new ClipboardItem({
        'text/plain': 'Day one: tea & <dumplings>.\r\n\r\n第二天，去了豫园。\r\n',
        'text/html':
          '<p class=MsoNormal style="color:red">Day one: tea &amp; &lt;dumplings&gt;.<o:p></o:p></p><p class=MsoNormal>第二天，去了豫园。</p>',
      }),
    ]),
  );
  await getEditor(phone).click();
  await phone.keyboard.press('ControlOrMeta+v');
  await getButton(phone, 'Next').click();
  await expect(phone.getByText('第二天，去了豫园。')).toBeVisible();
  await getButton(phone, 'Save draft').click();
  await expect(getButton(phone, 'Publish')).toHaveCount(0);
  await phone.setOffline(false);

  await expect.poll(async () => (await author.call(stories.listDrafts, {})).items.length).toBe(1);
  const [{ bodyHtml }] = await world.sql`select body_html from stories`;
  expect(bodyHtml).toBe('<p>Day one: tea &amp; &lt;dumplings&gt;.</p><p>第二天，去了豫园。</p>');
});

test('an unsent edit survives a restart, and the story shows it once saved', async ({ world, openPhone }) => {
  const author = await world.member();
  const story = await createTestStory(author);
  const phone = await openPhone({ member: author, path: `/stories/${story.id}` });
  await openEditor(phone);
  await getEditor(phone).click();
  await phone.keyboard.insertText('A new ending.');
  await expect(phone.getByText('Saved on this phone')).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, 'More')).toBeVisible();

  await phone.restartApp();
  await openEditor(phone);
  await expect(getEditor(phone)).toContainText('A new ending.');
  await getButton(phone, 'Next').click();
  await getButton(phone, 'Save changes').click();
  await expect(phone.getByText(/· Edited$/)).toBeVisible();
  await expect(phone.getByText('A new ending.')).toBeVisible();
});

test('a refused tip shows a toast and can be tried again', async ({ world, openPhone }) => {
  const story = await createTestStory(await world.member());
  const phone = await openPhone({ member: await world.member(), path: `/stories/${story.id}` });
  await getButton(phone, 'Tip').click();
  await phone.getByRole('radio', { name: '¥2' }).click();
  await getButton(phone, 'Pay ¥2 with WeChat Pay').click();
  await answerCashier(phone, 'refuse');
  await expect.poll(() => phone.toastTexts).toContain('Payment failed. You weren’t charged.');

  await getButton(phone, 'Pay ¥2 with WeChat Pay').click();
  await answerCashier(phone, 'pay');
  await expect(phone.getByText('You tipped ¥2')).toBeVisible();
  expect((await world.sql`select state from tips order by created_at`).map(({ state }) => state)).toEqual([
    'failed',
    'paid',
  ]);
});

test('a tip paid as the connection drops is confirmed after its sheet was closed', async ({
  world,
  openPhone,
}) => {
  const story = await createTestStory(await world.member());
  const phone = await openPhone({ member: await world.member(), path: `/stories/${story.id}` });
  await getButton(phone, 'Tip').click();
  await getButton(phone, 'Pay ¥5 with WeChat Pay').click();
  await expect(getButton(phone, 'Pay')).toBeEnabled();
  await phone.setOffline(true);
  await answerCashier(phone, 'pay');

  await getButton(phone, 'Close').click();
  await getButton(phone, 'Tip').click();
  await expect(phone.getByText(/no need to pay again/)).toBeVisible();

  await phone.setOffline(false);
  await expect.poll(() => phone.toastTexts).toContain('Your payment went through.');
});

test('without WeChat, paying is disabled and says why', async ({ world, openPhone }) => {
  const story = await createTestStory(await world.member());
  const phone = await openPhone({ member: await world.member(), path: `/stories/${story.id}` });
  await phone.evaluate(() => localStorage.setItem('wechat', 'notInstalled'));
  await getButton(phone, 'Tip').click();
  await expect(phone.getByText('Install WeChat to pay with WeChat Pay.')).toBeVisible();
  await expect(getButton(phone, 'Pay ¥5 with WeChat Pay')).toBeDisabled();
});
