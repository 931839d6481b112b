import type { PartnerKind } from '@expat/contract/labels/partners';
import type { PartnerLink } from '@expat/contract/partner-links';
import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** The `PartnerLink[]` of the venue with the table alias `alias`, including reservation and delivery. */
export function buildPartnerLinksJson(sql: Sql, alias: string): Fragment {
  const venue = sql(alias);
  return sql`(to_jsonb(array(
    select jsonb_build_object('kind', kind, 'url', url)
    from (values ('reservation', ${venue}.reservation_url), ('delivery', ${venue}.delivery_url)) link (kind, url)
    where url is not null)) || ${venue}.partner_links)`;
}

export async function setPartnerLinks(sql: Sql, venueId: string, links: PartnerLink[]): Promise<void> {
  const findUrl = (kind: PartnerKind): string | null => links.find((link) => link.kind === kind)?.url ?? null;
  const otherLinks = links.filter(({ kind }) => kind !== 'reservation' && kind !== 'delivery');
  await sql`
    update venues
    set reservation_url = ${findUrl('reservation')}, delivery_url = ${findUrl('delivery')},
      partner_links = ${sql.json(otherLinks)}
    where id = ${venueId}`;
}
