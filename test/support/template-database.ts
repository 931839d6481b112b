import { createThrowAwayDatabase } from '../../dev/databases.ts';

/** Migrates one database per run, for each test file to copy. */
export default async function createTemplate() {
  const template = await createThrowAwayDatabase();
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}
