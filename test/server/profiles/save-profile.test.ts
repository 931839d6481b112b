import { accounts } from '@expat/contract/accounts';
import { profiles } from '@expat/contract/profiles';
import { expect, test } from 'vitest';
import { uploadTestPhoto } from '../../support/media.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();

async function saveProfile(member, overrides = {}) {
  return member.call(profiles.saveProfile, {
    displayName: 'Emma',
    photoIds: overrides.photoIds ?? [(await uploadTestPhoto(member)).id],
    birthYear: 1995,
    homeCityId: cities.shanghai,
    nationality: 'GB',
    interests: ['coffee', 'film', 'art'],
    ...overrides,
  });
}

const getYearBefore = (yearCount) => world.clock.now().getUTCFullYear() - yearCount;

test('saving a profile turns an account into a member', async () => {
  const account = await world.member({ displayName: null });
  await expectRefusal(account.call(profiles.getOwnProfile, {}), 'profile_required');

  await saveProfile(account);

  expect((await account.call(accounts.current, {})).hasProfile).toBe(true);
});

test('the status starts at friends only', async () => {
  expect((await saveProfile(await world.member({ displayName: null }))).status).toBe('friends');
});

test('every field is stored and read back', async () => {
  const member = await world.member();
  const photos = [await uploadTestPhoto(member), await uploadTestPhoto(member)];
  const fields = {
    displayName: '浩然',
    birthYear: 1990,
    nationality: 'CN',
    interests: ['tea', 'mahjong', 'cycling'],
    tastes: ['sichuan'],
    bio: '第一行\n"Second", line',
    status: 'dating',
    countriesVisited: ['HK', 'MO', 'TW'],
    languagesSpoken: ['zh', 'wuu'],
    languagesLearning: ['en'],
    residency: 'local',
    gender: 'man',
    gendersShown: ['woman'],
  };

  await saveProfile(member, { ...fields, homeCityId: cities.chengdu, photoIds: photos.map(({ id }) => id) });

  expect(await member.call(profiles.getOwnProfile, {})).toMatchObject({
    ...fields,
    photos,
    homeCity: { nameZh: '成都' },
  });
});

test.each([
  [19, false],
  [18, true],
])(
  'a year difference of %i with hasHad18thBirthday %s is accepted',
  async (yearCount, hasHad18thBirthday) => {
    const profile = await saveProfile(await world.member(), {
      birthYear: getYearBefore(yearCount),
      hasHad18thBirthday,
    });
    expect(profile.age).toBe(yearCount);
  },
);

test.each([
  [18, false],
  [17, true],
  [-1, true],
])('a year difference of %i with hasHad18thBirthday %s is refused', async (yearCount, hasHad18thBirthday) => {
  const request = saveProfile(await world.member(), {
    birthYear: getYearBefore(yearCount),
    hasHad18thBirthday,
  });
  await expectRefusal(request, 'under_age');
});

test.each([
  ['no photo', { photoIds: [] }],
  ['a name of invisible characters', { displayName: ' \u200b\u3164 ' }],
  ['three interests of which two are equal', { interests: ['coffee', 'coffee', 'film'] }],
  ['a bio of 301 characters', { bio: '字'.repeat(301) }],
  ['an unknown region code', { countriesVisited: ['ZZ'] }],
])('a profile with %s is refused', async (_description, overrides) => {
  await expectRefusal(saveProfile(await world.member(), overrides), 'invalid_input');
});

test('a bio of 300 emoji is accepted', async () => {
  const bio = '👩‍👩‍👧'.repeat(300);
  expect((await saveProfile(await world.member(), { bio })).bio).toBe(bio);
});

test('an unknown city is refused', async () => {
  await expectRefusal(saveProfile(await world.member(), { homeCityId: 1 }), 'not_found');
});

test('a save with another member’s photo is refused and changes nothing', async () => {
  const member = await world.member({ displayName: 'Before' });
  const foreignPhoto = await uploadTestPhoto(await world.member());

  await expectRefusal(saveProfile(member, { photoIds: [foreignPhoto.id] }), 'not_found');

  expect((await member.call(profiles.getOwnProfile, {})).displayName).toBe('Before');
});

test('editing does not restore a profile that moderation hid', async () => {
  expect((await saveProfile(await world.member({ isWithheld: true }))).isWithheld).toBe(true);
});
