import type { PartnerKind } from '@expat/contract/labels/partners';
import type { PartnerLink } from '@expat/contract/partner-links';
import type { Fragment, Sql } from '../../platform/db/connection.ts';

interface PartnerColumns<Links> {
  reservationUrl: string | null;
  deliveryUrl: string | null;
  partnerLinks: Links;
}

/** The `PartnerLink[]` of the venue with the table alias `alias`, including reservation and delivery. */
export function buildPartnerLinksJson(sql: Sql, alias: string): Fragment {
  const venue = sql(alias);
  return sql`(to_jsonb(array(
    select jsonb_build_object('kind', kind, 'url', url)
    from (values ('reservation', ${venue}.reservation_url), ('delivery', ${venue}.delivery_url)) link (kind, url)
    where url is not null)) || ${venue}.partner_links)`;
}

export function splitPartnerLinks(links: PartnerLink[]): PartnerColumns<PartnerLink[]> {
  const findUrl = (kind: PartnerKind): string | null => links.find((link) => link.kind === kind)?.url ?? null;
  return {
    reservationUrl: findUrl('reservation'),
    deliveryUrl: findUrl('delivery'),
    partnerLinks: links.filter(({ kind }) => kind !== 'reservation' && kind !== 'delivery'),
  };
}

export function buildPartnerColumns(sql: Sql, links: PartnerLink[]): PartnerColumns<ReturnType<Sql['json']>> {
  const columns = splitPartnerLinks(links);
  return { ...columns, partnerLinks: sql.json(columns.partnerLinks) };
}
