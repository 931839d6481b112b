import { openAsync } from '@op-engineering/op-sqlite';
import type { Storage } from '../src/ports/storage';

export function openSqlite(): Storage {
  const opening = openAsync({ name: 'expat-social.sqlite' });
  return {
    async execute<Row>(statement: string, values?: (string | number | null)[]) {
      const { rows } = await (await opening).execute(statement, values);
      return rows as Row[];
    },
  };
}
