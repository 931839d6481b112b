import type { Route } from '@playwright/test';
import type { Sql } from '../../server/src/platform/db/connection.ts';
import type { ScreenPath } from '../screen-paths.ts';
import { demoAddress } from '../seed/cast.ts';

export interface Appearance {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
}

export interface Scenario {
  name: string;
  appearances: [Appearance, ...Appearance[]];
  selectScreens(allScreens: ScreenPath[]): ScreenPath[];
  /** The account that is signed in, if any. */
  accountAddress?: string;
  /** The forwarded IP address, which decides the detected city. */
  ipAddress?: string;
  prepareData?(sql: Sql): Promise<unknown>;
  /** Intercepts the API requests that load a screen's data. */
  handleRequest?: (route: Route) => unknown;
  /** The phone's text size setting. The default is 1. */
  fontScale?: number;
  isLoading?: boolean;
  isOffline?: boolean;
}

const standardAppearance: Appearance = { colorScheme: 'light', width: 390, height: 844 };
const narrowAppearance: Appearance = { colorScheme: 'light', width: 320, height: 640 };
/** Shows the content that large text moves below the first screenful. */
const tallAppearance: Appearance = { colorScheme: 'light', width: 320, height: 1800 };
const allAppearances: Scenario['appearances'] = [
  standardAppearance,
  { ...standardAppearance, colorScheme: 'dark' },
  { ...narrowAppearance, colorScheme: 'dark' },
  narrowAppearance,
];

const london = { cityId: 2643743, ipAddress: '81.2.69.142' };

const signedOutScenario: Scenario = {
  name: 'signed-out',
  appearances: allAppearances,
  selectScreens: () => [{ name: 'Welcome', path: 'welcome' }],
};

const noProfileScenario: Scenario = {
  name: 'no-profile',
  appearances: allAppearances,
  accountAddress: 'new@tour.example',
  selectScreens: () => [{ name: 'ProfileSetup', path: 'setup' }],
  prepareData: (sql) => sql`
    insert into users (address, last_active_at, created_at) values ('new@tour.example', now(), now())
    on conflict do nothing`,
};

// Emma is made an editor, so that one account can open every screen.
const demoScenario: Scenario = {
  name: 'demo',
  appearances: [standardAppearance],
  accountAddress: demoAddress('emma'),
  selectScreens: (allScreens) => allScreens,
  prepareData: (sql) => sql`update users set role = 'editor' where address = ${demoAddress('emma')}`,
};

function createLargeTextScenario(scenario: Scenario): Scenario {
  return {
    ...scenario,
    name: `${scenario.name}-large-text`,
    fontScale: 2,
    appearances: [standardAppearance, tallAppearance],
  };
}

async function lengthenNamesAndRemovePhotos(sql: Sql): Promise<void> {
  await demoScenario.prepareData?.(sql);
  await sql`
    update users set display_name = left(display_name || ' Featherstonehaugh-欧阳慕容复姓', 30), photos = '{}';
    update venues set cover_json = null,
      name_en = name_en || ' Neighbourhood Kitchen, Roastery and Garden (Xujiahui Flagship)',
      name_zh = name_zh || '社区厨房与烘焙工坊（徐家汇港汇恒隆广场旗舰店）';
    update events set cover_id = null,
      title_en = title_en || ': an evening for newcomers and their neighbours', title_zh = title_zh || '：给新朋友和老邻居准备的一个晚上';
    update guides set cover_id = null;
    update stories set cover_id = null`.simple();
}

/** In execution order. The last one modifies the demo data. */
export const scenarios: Scenario[] = [
  signedOutScenario,
  noProfileScenario,
  { ...demoScenario, appearances: allAppearances },
  ...[signedOutScenario, noProfileScenario, demoScenario].map(createLargeTextScenario),
  { ...demoScenario, name: 'loading', isLoading: true, handleRequest: () => undefined },
  {
    ...demoScenario,
    name: 'failed',
    handleRequest: (route) => route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
  },
  { ...demoScenario, name: 'offline', isOffline: true },
  {
    name: 'empty',
    appearances: [standardAppearance],
    accountAddress: 'empty@tour.example',
    ipAddress: london.ipAddress,
    // A path with digits contains the id of a demo row.
    selectScreens: (allScreens) => allScreens.filter(({ path }) => !/\d/.test(path)),
    prepareData: (sql) => sql`
      insert into users (address, role, display_name, birth_year, home_city_id, nationality, interests, last_active_at, created_at)
      values ('empty@tour.example', 'editor', 'Alex', 1995, ${london.cityId}, 'GB', '{coffee,hiking,film}', now(), now())`,
  },
  {
    ...demoScenario,
    name: 'long-names',
    appearances: [narrowAppearance],
    prepareData: lengthenNamesAndRemovePhotos,
  },
];
