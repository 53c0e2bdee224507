import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { groupBy } from 'es-toolkit';
import { getLocalUrl } from '../../dev/environment';
import { CommandError } from '../../scripts/lib/cli';

const REPORT_DIRECTORY = '.output/rule-coverage';

export function clearRuleCoverage() {
  return rm(REPORT_DIRECTORY, { recursive: true, force: true });
}

/** Loading rules resets the emulator's report, so each test file saves its own. */
export async function saveRuleCoverage(projectId) {
  const response = await fetch(
    `${getLocalUrl('firestore')}/emulator/v1/projects/${projectId}:ruleCoverage`,
  );
  await mkdir(REPORT_DIRECTORY, { recursive: true });
  await writeFile(join(REPORT_DIRECTORY, `${randomUUID()}.json`), await response.text());
}

function flattenExpressions(expressions = []) {
  return expressions.flatMap((expression) => [
    expression,
    ...flattenExpressions(expression.children),
  ]);
}

export async function assertEveryRuleEvaluated() {
  const expressions = [];
  for (const fileName of await readdir(REPORT_DIRECTORY)) {
    const { report } = JSON.parse(await readFile(join(REPORT_DIRECTORY, fileName), 'utf8'));
    expressions.push(...flattenExpressions(report));
  }
  const reportsByExpression = Object.values(
    groupBy(expressions, ({ sourcePosition }) => JSON.stringify(sourcePosition)),
  );
  if (reportsByExpression.length === 0)
    throw new CommandError('The emulator reported no rule coverage');
  const untestedLines = reportsByExpression
    .filter((reports) => reports.every(({ values }) => !values))
    .map(([{ sourcePosition }]) => sourcePosition.line);
  if (untestedLines.length > 0)
    throw new CommandError(
      `No test evaluates firestore.rules at lines ${untestedLines.join(', ')}`,
    );
  console.log(
    `The tests evaluate all ${reportsByExpression.length} expressions of firestore.rules.`,
  );
}
