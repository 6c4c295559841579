// Prints a saved NWS response as the app reads it, to reproduce a user's report.
import { parseArgs } from 'node:util';

import type { Instant } from '@/domain/time';

import { readJsonFile, runCommand } from './commandLine';
import { inspectAlerts, inspectForecast, type InspectionRow } from './inspection';

const USAGE = `Usage:
  npm run --silent inspect -- forecast <gridpoint.json>
  npm run --silent inspect -- alerts <alerts.json> [--now <ISO time>]`;

function parseNow(text: string | undefined): Instant {
  if (text === undefined) return Date.now();
  // Without an offset, the result would depend on this computer's time zone.
  const now = /^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d:?\d\d)$/i.test(text.trim()) ? Date.parse(text.trim()) : NaN;
  if (Number.isNaN(now))
    throw new Error(`--now "${text}" is not an ISO time with an offset, such as 2026-07-15T19:45Z`);
  return now;
}

function inspectFile(): InspectionRow[] {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { now: { type: 'string' } } });
  const [kind, filePath] = positionals;
  if (!filePath || positionals.length > 2) throw new Error(USAGE);
  if (kind === 'forecast') return inspectForecast(readJsonFile(filePath));
  if (kind !== 'alerts') throw new Error(USAGE);

  const { rows, isIncomplete } = inspectAlerts(readJsonFile(filePath), parseNow(values.now));
  if (isIncomplete) console.error(`${filePath} has an unreadable message, so this list may be incomplete`);
  return rows;
}

void runCommand(() => console.log(JSON.stringify(inspectFile(), null, 2)));
