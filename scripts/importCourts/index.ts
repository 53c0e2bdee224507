import { runCommand } from '../lib/cli';
import { importCourts } from './importCourts';
import { parseOptions } from './options';

await runCommand(() => importCourts(parseOptions(process.argv.slice(2)), console.log));
