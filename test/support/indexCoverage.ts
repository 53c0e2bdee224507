import { readFile, writeFile } from 'node:fs/promises';
import { isEqual, uniqWith } from 'es-toolkit';
import { PROJECT_ID } from '../../dev/addresses';
import { getLocalUrl } from '../../dev/environment';
import { CommandError } from '../../scripts/lib/cli';

const PROJECT_IDS = [PROJECT_ID, `${PROJECT_ID}-worker-1`, `${PROJECT_ID}-worker-2`];
const REPORT_PATH = '.output/missing-indexes.json';

async function readUsedIndexes(projectId) {
  const response = await fetch(
    `${getLocalUrl('firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    // Every index ends in the document name without declaring it.
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

function isDeclared(usedIndex, { indexes, fieldOverrides }) {
  const { collectionGroup, queryScope, fields } = usedIndex;
  if (fields.length > 1) return indexes.some((index) => isEqual(index, usedIndex));
  const { fieldPath, ...mode } = fields[0];
  const override = fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup && candidate.fieldPath === fieldPath,
  );
  // Without an override, Firestore indexes each single field within its own collection only.
  return override
    ? override.indexes.some((index) => isEqual(index, { ...mode, queryScope }))
    : queryScope === 'COLLECTION';
}

/** The emulator does not enforce indexes, so a missing one would fail only in production. */
export async function assertIndexesCoverQueries() {
  const usedIndexes = uniqWith(
    (await Promise.all(PROJECT_IDS.map(readUsedIndexes))).flat(),
    isEqual,
  );
  if (usedIndexes.length === 0) throw new CommandError('The emulator reported no index usage');
  const declarations = JSON.parse(await readFile('firestore.indexes.json', 'utf8'));
  const missingIndexes = usedIndexes.filter((index) => !isDeclared(index, declarations));
  if (missingIndexes.length > 0) {
    await writeFile(REPORT_PATH, JSON.stringify(missingIndexes, null, 2));
    throw new CommandError(
      `firestore.indexes.json lacks ${missingIndexes.length} indexes, listed in ${REPORT_PATH}`,
    );
  }
  console.log(`firestore.indexes.json covers all ${usedIndexes.length} indexes in use.`);
}
