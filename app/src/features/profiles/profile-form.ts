import { accounts } from '@expat/contract/accounts';
import { citySummary } from '@expat/contract/geo';
import { matching } from '@expat/contract/matching';
import { members } from '@expat/contract/members';
import { classifyAge, type OwnProfile, profileLimits, profiles } from '@expat/contract/profiles';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { type DraftKind, formPhoto, isLocal } from '../../data';
import type { useStrings } from './strings';

const { input } = profiles.saveProfile;

/** Accepts full-width digits and a trailing 年. Anything else that is not four digits gives NaN. */
export function parseBirthYear(text: string): number {
  return Number(/^\s*(\d{4})\s*年?\s*$/.exec(text.normalize('NFKC'))?.[1]);
}

// A picked field is null until it is chosen, and the pipe rejects that on validation.
const baseSchema = input.omit({ photoIds: true, homeCityId: true }).extend({
  photos: z.array(formPhoto).max(profileLimits.maxPhotos),
  birthYear: z.string(),
  hasHad18thBirthday: z.boolean().nullable(),
  homeCity: citySummary.nullable().pipe(citySummary),
  nationality: input.shape.nationality.nullable().pipe(input.shape.nationality),
});

export type ProfileForm = Required<z.input<typeof baseSchema>>;

export interface ProfileFieldsProps {
  control: Control<ProfileForm, unknown, unknown>;
}

export function createFormSchema(
  t: ReturnType<typeof useStrings>,
  now: Date,
): z.ZodType<unknown, ProfileForm> {
  const classifyText = (text: string): string => classifyAge(parseBirthYear(text), now);
  const schema = baseSchema
    .extend({
      photos: baseSchema.shape.photos.min(1, t('photosRequired')),
      birthYear: z
        .string()
        .refine(
          (text) => input.shape.birthYear.safeParse(parseBirthYear(text)).success,
          t('birthYearInvalid'),
        )
        .refine((text) => classifyText(text) !== 'minor', t('underAge')),
    })
    .refine((form) => classifyText(form.birthYear) !== 'ambiguous' || form.hasHad18thBirthday, {
      path: ['hasHad18thBirthday'],
      error: t('underAge'),
      // The first step validates this while the fields of later steps are still invalid.
      when: () => true,
    });
  // The schema also accepts missing optional fields, but the form always has all of them.
  return schema as z.ZodType<unknown, ProfileForm>;
}

export const emptyForm: ProfileForm = {
  photos: [],
  displayName: '',
  birthYear: '',
  hasHad18thBirthday: null,
  gender: null,
  homeCity: null,
  nationality: null,
  residency: null,
  languagesSpoken: [],
  languagesLearning: [],
  interests: [],
  tastes: [],
  status: 'friends',
  gendersShown: [],
  countriesVisited: [],
  bio: '',
};

export function convertToForm(profile: OwnProfile): ProfileForm {
  return {
    ...profile,
    birthYear: String(profile.birthYear),
    hasHad18thBirthday: profile.age === profileLimits.minAge || null,
  };
}

export const profileDraftKind: DraftKind<ProfileForm> = {
  name: 'profile',
  label: { en: 'Profile', zh: '个人资料' },
  summarise: ({ displayName }) => displayName,
  attachments: ({ photos }) => photos.filter(isLocal),
  send(api, { content }) {
    const { photos, homeCity, birthYear, hasHad18thBirthday, ...fields } = baseSchema.parse(content);
    return api.call(profiles.saveProfile, {
      ...fields,
      photoIds: photos.map(({ id }) => id),
      homeCityId: homeCity.id,
      birthYear: parseBirthYear(birthYear),
      hasHad18thBirthday: hasHad18thBirthday ?? false,
    });
  },
  refreshes: [accounts.current, profiles.getOwnProfile, members.getMember, matching.getStack],
  openComposer: (navigation) => navigation.navigate('ProfileEdit'),
};
