import type { Database } from '../../platform/db/connection.ts';

export async function loadCities(sql: Database): Promise<void> {
  await sql`
    insert into cities (id, name_en, name_zh, region_code, time_zone, lat, lng, population) values
      (1796236, 'Shanghai', '上海', 'CN', 'Asia/Shanghai', 31.22222, 121.45806, 22315474),
      (1815286, 'Chengdu', '成都', 'CN', 'Asia/Shanghai', 30.66667, 104.06667, 7415590),
      (1609350, 'Bangkok', '曼谷', 'TH', 'Asia/Bangkok', 13.75398, 100.50144, 5104476),
      (2643743, 'London', '伦敦', 'GB', 'Europe/London', 51.50853, -0.12574, 7556900)
    on conflict do nothing`;
}
