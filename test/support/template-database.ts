import { existsSync } from 'node:fs';
import { createThrowAwayDatabase } from '../../dev/databases.ts';

/** Migrates one database per run, for each test file to copy. */
export default async function createTemplate() {
  if (existsSync('.env')) process.loadEnvFile();
  const template = await createThrowAwayDatabase();
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}
