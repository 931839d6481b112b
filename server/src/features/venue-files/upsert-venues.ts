import type { Transaction } from '../../platform/db/connection.ts';

/** `rowsJson` comes from `serialiseImportRows`. */
export async function upsertVenues(tx: Transaction, rowsJson: string, now: Date): Promise<void> {
  // Splitting the lexemes is cheaper than casting their text to tsvector.
  // The WHERE clause protects a venue that an editor changed after the import read it.
  await tx`
    insert into venues (
      id, osm_id, name_en, name_zh, name_local, name_pinyin, city_id, lat, lng, category, cuisines, price_level,
      address_en, address_local, phone, hours, reservation_url, delivery_url, partner_links, search_words, search_keys,
      source, status, verified_at, created_at)
    select id, "osmId", "nameEn", "nameZh", "nameLocal", "namePinyin", "cityId", lat, lng, category, cuisines, "priceLevel",
      "addressEn", "addressLocal", phone, hours, "reservationUrl", "deliveryUrl", "partnerLinks",
      array_to_tsvector(string_to_array("searchWords", ' ')), array_to_tsvector(string_to_array("searchKeys", ' ')),
      'import', case when "isClosed" then 'closed' else 'visible' end,
      case when "isVerified" then ${now}::timestamptz end, ${now}
    from json_to_recordset(${rowsJson}::text::json) as imported (
      id uuid, "osmId" text, "nameEn" text, "nameZh" text, "nameLocal" text, "namePinyin" text, "cityId" integer,
      lat float8, lng float8, category text, cuisines text[], "priceLevel" smallint, "addressEn" text,
      "addressLocal" text, phone text, hours text, "reservationUrl" text, "deliveryUrl" text, "partnerLinks" jsonb,
      "searchWords" text, "searchKeys" text, "isClosed" boolean, "isVerified" boolean)
    on conflict (id) do update set
      osm_id = excluded.osm_id, name_en = excluded.name_en, name_zh = excluded.name_zh,
      name_local = excluded.name_local, name_pinyin = excluded.name_pinyin, city_id = excluded.city_id,
      lat = excluded.lat, lng = excluded.lng, category = excluded.category, cuisines = excluded.cuisines,
      price_level = excluded.price_level, address_en = excluded.address_en, address_local = excluded.address_local,
      phone = excluded.phone, hours = excluded.hours, reservation_url = excluded.reservation_url,
      delivery_url = excluded.delivery_url, partner_links = excluded.partner_links,
      search_words = excluded.search_words, search_keys = excluded.search_keys
    where venues.verified_at is null and venues.status = 'visible'`;
}
