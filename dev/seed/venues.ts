import { randomUUID } from 'node:crypto';
import type { PartnerKind } from '@expat/contract/labels/partners';
import { venues } from '@expat/contract/venues';
import { buildPartnerColumns, buildVenueRow } from '../../server/src/features/venues/index.ts';
import { type DemoVenueKey, demoVenues } from './demo-venues.ts';
import type { Demo } from './demo.ts';

const partnerKinds: Partial<Record<DemoVenueKey, PartnerKind[]>> = {
  planeTreeCoffee: ['delivery', 'shopping'],
  auntieLinDumplings: ['delivery'],
  stoneGateKitchen: ['reservation', 'delivery'],
  redLanternHotpot: ['reservation', 'delivery'],
  cloudTable: ['reservation'],
  fornoPiccolo: ['reservation', 'delivery'],
  eighthFloorTerrace: ['reservation'],
  halfDayTea: ['reservation', 'culture', 'shopping'],
  tramMuseum: ['tours', 'culture'],
  signalTower: ['tours', 'hotel'],
  makersMarket: ['shopping', 'culture'],
  camphorHouseHotel: ['hotel', 'train'],
  pepperAlleyHotpot: ['reservation'],
  shadowPuppetHouse: ['tours', 'train'],
  tamarindHouse: ['reservation'],
};

const savedVenueKeys: DemoVenueKey[] = ['pepperAlleyHotpot', 'signalTower', 'halfDayTea', 'stoneGateKitchen'];

/** Editors' venues are inserted directly, so that they do not fill the action log. */
async function insertEditorVenues({ environment }: Demo): Promise<void> {
  const { sql, clock } = environment.server.ctx;
  const rows = Object.entries(demoVenues).map(([key, venue]) => {
    const links = partnerKinds[key as DemoVenueKey]?.map((kind) => ({
      kind,
      url: `https://example.com/${kind}/${key}`,
    }));
    return buildVenueRow({
      ...venue,
      ...buildPartnerColumns(sql, links ?? []),
      source: 'editor',
      verifiedAt: clock.now(),
      createdAt: clock.now(),
    });
  });
  await sql`insert into venues ${sql(rows)}`;
}

export async function seedVenues(demo: Demo): Promise<void> {
  demo.goBack({ days: 75 });
  await insertEditorVenues(demo);

  for (const key of savedVenueKeys) {
    await demo.members.emma.call(venues.saveVenue, { venueId: demoVenues[key].id });
  }

  // The editors' queue gets a new place to verify and a duplicate to merge.
  demo.goBack({ days: 2 });
  await demo.members.priya.call(venues.createVenue, {
    id: randomUUID(),
    name: 'Cardamom Corner 豆蔻小馆',
    position: { lat: 31.2048, lng: 121.4291 },
    category: 'restaurant',
    cuisines: ['indian', 'vegetarian'],
    priceLevel: 2,
    addressLocal: '长宁区番禺路310号',
  });
  demo.goBack({ hours: 5 });
  await demo.members.tom.call(venues.createVenue, {
    id: randomUUID(),
    name: 'Butter Lane',
    position: { lat: demoVenues.butterLane.lat + 0.0003, lng: demoVenues.butterLane.lng },
    category: 'bakery',
  });
}
