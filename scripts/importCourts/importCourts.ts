import { formatCount } from '@jabstep/shared';
import { selectProject } from '../lib/project';
import { createImportPlan, type ImportedCourt, type ImportPlan } from './importPlan';
import type { ImportOptions } from './options';

const PREVIEW_COURT_COUNT = 10;

type PrintLine = (line: string) => void;

function printPlan(plan: ImportPlan, printLine: PrintLine): void {
  printLine(`Read ${formatCount(plan.rowCount, 'row')}.`);
  for (const note of plan.notes) printLine(note);
  for (const { rowNumber, name, reason } of plan.skippedRows) {
    const label = name ? `row ${rowNumber} (${name})` : `row ${rowNumber}`;
    printLine(`Skipped ${label}: ${reason}`);
  }
  printLine(`Credit on the court page (--credit): ${plan.credit}`);
}

function printPreview(courts: ImportedCourt[], printLine: PrintLine): void {
  printLine('Dry run: nothing is written, and courts already in the database are not compared.');
  for (const { name, kind, lat, lng } of courts.slice(0, PREVIEW_COURT_COUNT)) {
    printLine(`  ${name} (${kind}) at ${lat}, ${lng}`);
  }
  const remainingCount = courts.length - PREVIEW_COURT_COUNT;
  if (remainingCount > 0) printLine(`  and ${remainingCount} more`);
}

export async function importCourts(options: ImportOptions, printLine: PrintLine): Promise<void> {
  const plan = await createImportPlan(options);
  const { courts } = plan;
  printPlan(plan, printLine);

  let addedCount = courts.length;
  if (options.isDryRun) {
    printPreview(courts, printLine);
  } else {
    printLine(`Importing into project ${selectProject()}.`);
    const { writeCourts } = await import('./courtWriter');
    addedCount = await writeCourts(courts, options.city, (processedCount) =>
      printLine(`Processed ${processedCount} of ${formatCount(courts.length, 'court')}.`),
    );
  }
  const mergedCount = plan.mergedCount + courts.length - addedCount;
  printLine(`${addedCount} added, ${mergedCount} merged, ${plan.skippedRows.length} skipped`);
}
