import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id } from './core/fields.ts';
import { line, text } from './core/text.ts';
import { city, cityId, citySummary } from './geo.ts';
import { cuisine } from './labels/cuisines.ts';
import { interest } from './labels/interests.ts';
import { language } from './labels/languages.ts';
import { regionCode } from './labels/regions.ts';
import { photo } from './media.ts';

export const profileLimits = {
  maxNameLength: 40,
  maxBioLength: 300,
  maxPhotos: 6,
  minInterests: 3,
  maxInterests: 10,
  maxLanguages: 10,
  minAge: 18,
  minBirthYear: 1900,
} as const;

/** A member as shown beside what they wrote. */
export const memberSummary = z.object({
  id,
  displayName: z.string(),
  photo: photo.nullable(),
  isExpert: z.boolean(),
});
export type MemberSummary = z.infer<typeof memberSummary>;

export const profileStatus = z.enum(['friends', 'dating', 'hidden']);
export type ProfileStatus = z.infer<typeof profileStatus>;

export const residency = z.enum(['local', 'living', 'visiting']);
export const gender = z.enum(['woman', 'man', 'nonbinary']);

/** A birth year alone is ambiguous in the year of the 18th birthday, so the member is asked. */
export function classifyAge(birthYear: number, now: Date): 'adult' | 'ambiguous' | 'minor' {
  const yearDifference = now.getUTCFullYear() - birthYear;
  if (yearDifference === profileLimits.minAge) return 'ambiguous';
  return yearDifference > profileLimits.minAge ? 'adult' : 'minor';
}

export function isAdult(birthYear: number, hasHad18thBirthday: boolean, now: Date): boolean {
  const ageClass = classifyAge(birthYear, now);
  return ageClass === 'adult' || (ageClass === 'ambiguous' && hasHad18thBirthday);
}

/** Duplicates are removed before the length is checked. */
function createSetSchema<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).overwrite((items) => [...new Set(items)]);
}

const profileInput = z.object({
  displayName: line({ min: 1, max: profileLimits.maxNameLength }),
  photoIds: createSetSchema(id).min(1).max(profileLimits.maxPhotos),
  birthYear: z.int().min(profileLimits.minBirthYear).max(9999),
  hasHad18thBirthday: z.boolean().default(false),
  homeCityId: cityId,
  nationality: regionCode,
  interests: createSetSchema(interest).min(profileLimits.minInterests).max(profileLimits.maxInterests),
  tastes: createSetSchema(cuisine).default([]),
  bio: text({ max: profileLimits.maxBioLength }).default(''),
  status: profileStatus.default('friends'),
  countriesVisited: createSetSchema(regionCode).default([]),
  languagesSpoken: createSetSchema(language).max(profileLimits.maxLanguages).default([]),
  languagesLearning: createSetSchema(language).max(profileLimits.maxLanguages).default([]),
  residency: residency.nullable().default(null),
  gender: gender.nullable().default(null),
  /** Private. Empty means every gender. */
  gendersShown: createSetSchema(gender).default([]),
});

/** What any member may see of another. It has an age in place of the birth year, and no `gendersShown`. */
export const publicProfile = z.object({
  id,
  displayName: z.string(),
  isExpert: z.boolean(),
  photos: z.array(photo),
  age: z.int(),
  homeCity: citySummary,
  nationality: regionCode,
  interests: z.array(interest),
  tastes: z.array(cuisine),
  bio: z.string(),
  status: profileStatus,
  countriesVisited: z.array(regionCode),
  languagesSpoken: z.array(language),
  languagesLearning: z.array(language),
  residency: residency.nullable(),
  gender: gender.nullable(),
});
export type PublicProfile = z.infer<typeof publicProfile>;

const ownProfile = publicProfile.extend({
  homeCity: city,
  birthYear: z.int(),
  gendersShown: z.array(gender),
  /** Hidden by moderation, unlike the status `hidden`, which the member chooses. */
  isWithheld: z.boolean(),
});
export type OwnProfile = z.infer<typeof ownProfile>;

export const profiles = {
  getOwnProfile: endpoint({
    method: 'GET',
    path: '/profile',
    summary: 'The caller’s profile, with its private fields',
    access: 'member',
    input: noInput,
    output: ownProfile,
  }),
  saveProfile: endpoint({
    method: 'PUT',
    path: '/profile',
    summary: 'Create or replace the caller’s profile',
    access: 'account',
    input: profileInput,
    output: ownProfile,
  }),
  setStatus: endpoint({
    method: 'PUT',
    path: '/profile/status',
    summary: 'Choose between friends only, dating and hidden',
    access: 'member',
    input: z.object({ status: profileStatus }),
    output: noContent,
  }),
};

export const profilesContract = {
  endpoints: profiles,
  errors: { under_age: 422 },
  events: {},
} satisfies FeatureContract;
