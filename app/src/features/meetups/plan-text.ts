import type { Locale } from '@expat/contract/core/fields';
import type { MeetupPlan } from '@expat/contract/meetups';
import { createDateFormats } from '../../i18n/dates';
import { formatLocation } from '../maps';

type PlanTemplate = (fields: { name: string; time: string; location: string }) => string;

// Not in strings.ts, because the shared text uses both languages at once.
const planTemplates: Record<Locale, PlanTemplate> = {
  en: ({ name, time, location }) =>
    `I’m meeting ${name}, who I know from Expat Social.\nWhen: ${time}\nWhere: ${location}`,
  zh: ({ name, time, location }) =>
    `我要和在 Expat Social 认识的 ${name} 见面。\n时间：${time}\n地点：${location}`,
};

/** The plan in both languages, starting with `firstLocale`. */
export function formatPlanText({ proposal, member }: MeetupPlan, firstLocale: Locale): string {
  const locales: Locale[] = firstLocale === 'en' ? ['en', 'zh'] : ['zh', 'en'];
  const paragraphs = locales.map((locale) =>
    planTemplates[locale]({
      name: member.displayName,
      time: createDateFormats(locale, Date.now).dateTime(proposal.at, proposal.timeZone),
      location: formatLocation(proposal.address, locale),
    }),
  );
  return paragraphs.join('\n\n');
}
