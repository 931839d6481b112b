import { pressButton } from '../support/locators.ts';
import { createTestMatch, sendLike } from '../support/matching.ts';
import { expect, test } from '../support/phones.ts';
import { cities } from '../support/world.ts';

const getCard = (phone, name) => phone.getByRole('heading', { name: new RegExp(`^${name}[,，]`) });

async function dragHorizontally(phone, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await phone.mouse.up();
}

test('acceptance 2: a mutual like shows the match on both phones and opens a chat', async ({
  world,
  openPhone,
}) => {
  const emma = await world.member({ displayName: 'Emma' });
  const haoran = await world.member({ displayName: '浩然' });
  await sendLike(emma, haoran);
  const emmaPhone = await openPhone({ member: emma });
  await emmaPhone.waitForSocket();
  const haoranPhone = await openPhone({ member: haoran, language: 'zh', path: '/people' });

  await expect(haoranPhone.getByText('你们都喜欢咖啡、电影、徒步')).toBeVisible();
  await pressButton(haoranPhone, '喜欢');

  await expect(emmaPhone.getByRole('heading', { name: "It's a match" })).toBeVisible();
  await expect(haoranPhone.getByRole('heading', { name: '配对成功' })).toBeVisible();
  await pressButton(emmaPhone, 'Say hello');
  await emmaPhone.getByRole('textbox').fill('Hello from Emma');
  await pressButton(emmaPhone, 'Send');
  await pressButton(haoranPhone, '打个招呼');
  await expect(haoranPhone.getByText('Hello from Emma')).toBeVisible();
});

test('acceptance 3: a profile has a Message action only inside a match', async ({ world, openPhone }) => {
  const [viewer, stranger] = [await world.member(), await world.member({ displayName: 'Kofi' })];
  const phone = await openPhone({ member: viewer, path: `/members/${stranger.id}` });
  const messageButton = phone.getByRole('button', { name: 'Message' });

  await expect(phone.getByRole('button', { name: 'Follow', exact: true })).toBeVisible();
  await expect(messageButton).toHaveCount(0);

  await createTestMatch(world, viewer, stranger);
  await phone.restartApp();
  await expect(messageButton).toBeVisible();
});

test('acceptance 9: a member who sets their status to hidden leaves the People stack', async ({
  world,
  openPhone,
}) => {
  const priya = await world.member({ displayName: 'Priya' });
  const viewerPhone = await openPhone({ member: await world.member(), path: '/people' });
  await expect(getCard(viewerPhone, 'Priya')).toBeVisible();

  const priyaPhone = await openPhone({ member: priya, path: '/me' });
  const statusSaved = priyaPhone.waitForResponse('**/profile/status');
  await priyaPhone.getByRole('radio', { name: 'Hidden' }).click();
  await statusSaved;

  await viewerPhone.getByRole('tab', { name: 'Discover' }).click();
  await viewerPhone.getByRole('tab', { name: 'People' }).click();
  await expect(viewerPhone.getByText('No one new for now')).toBeVisible();
});

test('a pass can be undone, and a swipe to the right likes', async ({ world, openPhone }) => {
  const viewer = await world.member();
  const lukas = await world.member({ displayName: 'Lukas' });
  await world.member({ displayName: 'Yuna', interests: ['tea', 'yoga', 'art'] });
  await sendLike(lukas, viewer);
  const phone = await openPhone({ member: viewer, path: '/people' });

  await pressButton(phone, 'Pass');
  await expect(getCard(phone, 'Yuna')).toBeVisible();
  await pressButton(phone, 'Undo pass');
  await dragHorizontally(phone, getCard(phone, 'Lukas'), 220);

  await expect(phone.getByText('You and Lukas would both like to meet.')).toBeVisible();
});

test('the stack follows the filters for place, status and age', async ({ world, openPhone }) => {
  const year = world.clock.now().getUTCFullYear();
  await world.member({ displayName: 'Friend', birthYear: year - 60 });
  await world.member({ displayName: 'Younger', status: 'dating', birthYear: year - 20 });
  await world.member({
    displayName: 'Nora',
    status: 'dating',
    birthYear: year - 60,
    homeCityId: cities.london,
  });
  const phone = await openPhone({ member: await world.member(), path: '/people' });

  await pressButton(phone, 'Filters: Shanghai');
  await phone.getByRole('radio', { name: 'Worldwide' }).click();
  await phone.getByRole('radio', { name: 'Dating' }).click();
  await dragHorizontally(phone, phone.getByRole('slider', { name: 'Minimum age' }), 100);
  await pressButton(phone, 'Show people');

  await expect(getCard(phone, 'Nora')).toBeVisible();
  await pressButton(phone, 'Pass');
  await expect(phone.getByText('No one new for now')).toBeVisible();
});
