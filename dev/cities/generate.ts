import { writeFile } from 'node:fs/promises';
import { program } from 'commander';
import { cityDataUrl, isWithinCity } from '../../server/src/features/geo/index.ts';
import { convertToSyllables, hasHan, splitSearchWords } from '../../server/src/platform/search-text.ts';
import { readSourceCities, type SourceCity } from './source-cities.ts';

interface ListedCity extends SourceCity {
  districts: SourceCity[];
}

/** Folds each town into the largest city whose radius covers it, so that one metropolis is one entry. */
function foldDistricts(sourceCities: SourceCity[]): ListedCity[] {
  return [...Map.groupBy(sourceCities, (city) => city.regionCode).values()].flatMap((regionCities) => {
    const listed: ListedCity[] = [];
    for (const city of regionCities.toSorted((a, b) => b.population - a.population)) {
      const parent = city.isSeparate ? undefined : listed.find((larger) => isWithinCity(city, larger));
      if (parent) parent.districts.push(city);
      else listed.push({ ...city, districts: [] });
    }
    return listed;
  });
}

/** Each name from each of its words onward, without spaces, and Chinese names in pinyin too. */
function listSearchForms({ nameEn, nameZh, sourceName }: SourceCity): string[] {
  return [nameEn, sourceName, nameZh ?? ''].flatMap((name) => {
    const words = splitSearchWords(name);
    if (!hasHan(name)) return words.map((_, index) => words.slice(index).join(''));
    return [words.join(''), convertToSyllables(words).join('')];
  });
}

function listInitials({ nameEn, nameZh }: SourceCity): string[] {
  return [nameEn, nameZh ?? '']
    .map((name) => convertToSyllables(splitSearchWords(name)))
    .filter((syllables) => syllables.length > 1)
    .map((syllables) => syllables.map((syllable) => syllable.charAt(0)).join(''));
}

function formatRow(city: ListedCity): string {
  const { id, nameEn, nameZh, regionCode, timeZone, lat, lng, population } = city;
  const aliases = [...listInitials(city), ...city.districts.flatMap(listSearchForms)];
  const searchColumns = [listSearchForms(city), aliases].map((forms) => `|${[...new Set(forms)].join('|')}|`);
  return [id, nameEn, nameZh ?? '\\N', regionCode, timeZone, lat, lng, population, ...searchColumns].join(
    '\t',
  );
}

await program
  .name('node dev/cities/generate.ts')
  .description('Regenerates the bundled city list. See docs/data-credits.md.')
  .argument('<locale-directory>', "usr/share/locale of Debian's libgeonames-common package")
  .action(async (localeDirectory: string) => {
    const cities = foldDistricts(await readSourceCities(localeDirectory)).sort((a, b) => a.id - b.id);
    await writeFile(cityDataUrl, `${cities.map(formatRow).join('\n')}\n`);
    console.log(
      `Wrote ${cities.length} cities, ${cities.filter((city) => city.nameZh).length} with a Chinese name.`,
    );
  })
  .parseAsync();
