import { resolve } from 'node:path';
import type { Command } from 'commander';
import { exportVenues, formatSummary, importVenues } from '../src/features/venue-files/index.ts';
import { OperatorError } from '../src/platform/operator-error.ts';
import { onDatabase } from './database.ts';

const progressIntervalMs = 1000;

function createProgressPrinter(): (rowCount: number) => void {
  let printedAt = performance.now();
  return (rowCount) => {
    if (performance.now() - printedAt < progressIntervalMs) return;
    printedAt = performance.now();
    console.error(`Read ${rowCount} rows…`);
  };
}

async function runImport(
  file: string,
  { dryRun, encoding }: { dryRun: boolean; encoding: string },
): Promise<void> {
  // npm runs a script in the project's root, and sets INIT_CWD to the directory in which it was typed.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  await onDatabase(async (sql) => {
    const options = {
      path,
      encoding,
      isDryRun: dryRun,
      now: new Date(),
      onProgress: createProgressPrinter(),
    };
    const summary = await importVenues(sql, options).catch((error: unknown) => {
      throw error instanceof OperatorError
        ? new OperatorError(`${error.message}\nNothing was changed.`)
        : error;
    });
    console.log(formatSummary(summary));
    if (summary.cities.length === 0) throw new OperatorError('The file has no usable row.');
    if (dryRun) console.log('Dry run: nothing was changed.');
  });
}

function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
}

export function addVenueCommands(program: Command): void {
  program
    .command('import-venues')
    .description('add and update venues from a file; see docs/importing-venues.md')
    .argument('<file>', 'a GeoJSON FeatureCollection or a CSV file, up to 200 MB, in WGS-84')
    .option('--dry-run', 'print the summary and change nothing', false)
    .option('--encoding <name>', "the file's encoding, such as gb18030, big5 or utf-16le", 'utf-8')
    .action(runImport);

  program
    .command('export-venues')
    .description('write the open and closed venues to standard output as CSV')
    .action(() => onDatabase((sql) => exportVenues(sql, process.stdout).catch(ignoreClosedPipe)));
}
