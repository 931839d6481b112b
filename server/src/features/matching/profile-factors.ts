import type { Reason } from '@expat/contract/matching';

/** Each id that is in both array columns of `users` scores `points`, for up to `maxCount` ids. */
interface ProfileFactor {
  kind: Reason['kind'];
  columns: [candidate: string, viewer: string];
  points: number;
  maxCount: number;
}

const profileFactors: ProfileFactor[] = [
  { kind: 'interests', columns: ['interests', 'interests'], points: 4, maxCount: 5 },
  { kind: 'tastes', columns: ['tastes', 'tastes'], points: 2, maxCount: 4 },
  { kind: 'countries', columns: ['countries_visited', 'countries_visited'], points: 1, maxCount: 4 },
  { kind: 'speaksWhatYouLearn', columns: ['languages_spoken', 'languages_learning'], points: 5, maxCount: 1 },
  { kind: 'learnsWhatYouSpeak', columns: ['languages_learning', 'languages_spoken'], points: 3, maxCount: 1 },
  { kind: 'languages', columns: ['languages_spoken', 'languages_spoken'], points: 2, maxCount: 1 },
];

/**
 * The columns of the CTE `viewer_sets`, over the row `users me`. PostgreSQL has no array intersection, and
 * subtracting from a tsvector is several times faster than a subquery per row.
 */
export const viewerSetsSql = profileFactors
  .map(({ kind, columns: [, viewerColumn] }) => `array_to_tsvector(me.${viewerColumn}) as "${kind}"`)
  .join(', ');

/** The viewer's ids that the candidate lacks, as a tsvector. */
function buildUnsharedSet({ kind, columns: [candidateColumn] }: ProfileFactor): string {
  return `ts_delete(viewer_sets."${kind}", u.${candidateColumn})`;
}

function buildFactorScore(factor: ProfileFactor): string {
  const sharedCount = `length(viewer_sets."${factor.kind}") - length(${buildUnsharedSet(factor)})`;
  return `${factor.points} * least(${sharedCount}, ${factor.maxCount})`;
}

function buildSharedIdsJson(factor: ProfileFactor): string {
  const sharedSet = `ts_delete(viewer_sets."${factor.kind}", tsvector_to_array(${buildUnsharedSet(factor)}))`;
  return `array_to_json((tsvector_to_array(${sharedSet}))[:${factor.maxCount}])`;
}

const listFactorValues = (buildValue: (factor: ProfileFactor) => string | number): string =>
  `unnest(array[${profileFactors.map(buildValue).join(', ')}])`;

/** The profile score of the row `users u`. */
export const profileScoreSql = profileFactors.map(buildFactorScore).join(' + ');

/** Selects `kind`, `points` and `score` for each factor of the row `users u`. */
export const factorScoresSql = `select ${listFactorValues(({ kind }) => `'${kind}'`)} as kind,
  ${listFactorValues(({ points }) => points)} as points, ${listFactorValues(buildFactorScore)} as score`;

/** The JSON array of the ids that `users u` shares for the factor in the column `kind`, or null for another kind. */
export const sharedIdsSql = `case kind
  ${profileFactors.map((factor) => `when '${factor.kind}' then ${buildSharedIdsJson(factor)}`).join(' ')} end`;
