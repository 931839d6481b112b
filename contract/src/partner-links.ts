import { z } from 'zod';
import { partnerKind, partnerKindLabels } from './labels/partners.ts';

// A regular expression, because `URL` misparses on phones. The host is plain ASCII with no user info or
// backslash before it, so the destination shown to the reader is the one that the browser opens.
const httpsUrl = /^https:\/\/((?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+)(?::\d{1,5})?(?:[/?#][^\s\p{C}]*)?$/u;

const partnerUrl = z
  .string()
  .trim()
  .max(2000)
  .overwrite((url) => url.replace(/^https:\/\/[A-Z0-9.-]*/i, (origin) => origin.toLowerCase()))
  .regex(httpsUrl);

export const partnerLink = z.object({ kind: partnerKind, url: partnerUrl });
export type PartnerLink = z.infer<typeof partnerLink>;

/** At most one link of each kind. */
export const partnerLinks = z
  .array(partnerLink)
  .max(Object.keys(partnerKindLabels).length)
  .refine((links) => new Set(links.map(({ kind }) => kind)).size === links.length);

/** The host that a partner link opens, such as "trip.com". */
export function getPartnerHost({ url }: PartnerLink): string {
  return httpsUrl.exec(url)?.[1]?.replace(/^www\./, '') ?? '';
}
