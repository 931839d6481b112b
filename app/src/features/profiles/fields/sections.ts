import type { ComponentType } from 'react';
import type { ProfileFieldsProps, ProfileForm } from '../profile-form';
import { BackgroundFields } from './BackgroundFields';
import { BasicsFields } from './BasicsFields';
import { FavouritesFields } from './FavouritesFields';
import { MeetingFields } from './MeetingFields';

interface FormSection {
  name: 'basics' | 'background' | 'favourites' | 'meeting';
  Fields: ComponentType<ProfileFieldsProps>;
  fieldNames: (keyof ProfileForm)[];
}

/** The steps of setup, which are also the sections of the edit screen. */
export const formSections: [FormSection, ...FormSection[]] = [
  {
    name: 'basics',
    Fields: BasicsFields,
    fieldNames: ['photos', 'displayName', 'birthYear', 'hasHad18thBirthday', 'gender'],
  },
  {
    name: 'background',
    Fields: BackgroundFields,
    fieldNames: ['homeCity', 'residency', 'nationality', 'languagesSpoken', 'languagesLearning'],
  },
  { name: 'favourites', Fields: FavouritesFields, fieldNames: ['interests', 'tastes'] },
  {
    name: 'meeting',
    Fields: MeetingFields,
    fieldNames: ['status', 'gendersShown', 'bio', 'countriesVisited'],
  },
];
