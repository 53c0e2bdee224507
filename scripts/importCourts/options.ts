import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { cityField, createTextField } from '@jabstep/shared';
import { CommandError } from '../lib/cli';

const USAGE = `Usage: npm run courts:import -- FILE --city NAME [--dry-run]
  [--name COLUMN] [--lat COLUMN] [--lng COLUMN] [--where COLUMN=TEXT]...
  [--credit TEXT] [--encoding NAME]`;

const creditField = createTextField({ label: 'The credit', maxLength: 200 });

export interface ColumnOverrides {
  name?: string;
  lat?: string;
  lng?: string;
}

export interface RowCondition {
  column: string;
  text: string;
}

export interface ImportOptions {
  filePath: string;
  encoding: string;
  city: string;
  credit: string | undefined;
  columnOverrides: ColumnOverrides;
  conditions: RowCondition[];
  isDryRun: boolean;
}

function parseCondition(argument: string): RowCondition {
  const separatorIndex = argument.indexOf('=');
  const text = argument.slice(separatorIndex + 1).trim();
  if (separatorIndex < 1 || !text) throw new Error(`--where takes COLUMN=TEXT, not "${argument}".`);
  return { column: argument.slice(0, separatorIndex), text };
}

function convertArguments(commandArguments: string[]): ImportOptions {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      city: { type: 'string' },
      name: { type: 'string' },
      lat: { type: 'string' },
      lng: { type: 'string' },
      where: { type: 'string', multiple: true, default: [] },
      credit: { type: 'string' },
      encoding: { type: 'string', default: 'utf-8' },
      'dry-run': { type: 'boolean', default: false },
    },
  });
  const [filePath] = positionals;
  if (!filePath) throw new Error('FILE is missing.');
  if (positionals.length > 1) {
    throw new Error(`Expected one FILE, got ${positionals.join(', ')}. Quote values with spaces.`);
  }
  return {
    // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
    filePath: resolve(process.env.INIT_CWD ?? '', filePath),
    encoding: values.encoding,
    city: cityField.required('--city is missing.').validateSync(values.city),
    credit: creditField.validateSync(values.credit),
    columnOverrides: { name: values.name, lat: values.lat, lng: values.lng },
    conditions: values.where.map(parseCondition),
    isDryRun: values['dry-run'],
  };
}

export function parseOptions(commandArguments: string[]): ImportOptions {
  try {
    return convertArguments(commandArguments);
  } catch (error) {
    throw new CommandError(`${(error as Error).message}\n${USAGE}`);
  }
}
