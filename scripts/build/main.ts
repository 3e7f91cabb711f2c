import { runScript } from '../run';
import { buildParts } from '.';

runScript(() => buildParts(process.argv.slice(2)));
