// Saves a location's NWS responses in the form that the fake serves. It needs a network.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { NwsError } from '@/api/NwsError';
import { NWS_ORIGIN } from '@/api/nwsTransport';
import { formatPlaceName } from '@/domain/location';
import { parseZipInput } from '@/domain/zipInput';
import { bundledZipResolver } from '@/zip/bundledZipResolver';
import type { ZipPlace } from '@/zip/ZipResolver';

import { resolveArgumentPath, runCommand } from './commandLine';
import { recordLocation } from './recording';
import appConfig from '../app.config';

const USAGE = 'Usage: npm run record -- <zip> [--output <directory>] [--origin <URL of an NWS server>]';
const USER_AGENT = `Skeg-recorder/${appConfig.version} (${appConfig.extra?.feedbackAddress})`;

function findZipPlace(text: string): ZipPlace {
  const zip = parseZipInput(text);
  if (!zip.isValid) throw new Error(`"${text}" is not a ZIP code. ${zip.message}`);
  const place = bundledZipResolver.findByZip(zip.value);
  if (!place) throw new Error(`ZIP not found: ${zip.value}`);
  return place;
}

async function recordZip(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string', default: path.join(__dirname, '../test/recordings') },
      origin: { type: 'string', default: NWS_ORIGIN },
    },
  });
  const [zipText] = positionals;
  if (zipText === undefined || positionals.length > 1) throw new Error(USAGE);
  if (!URL.canParse(values.origin)) throw new Error(`--origin "${values.origin}" is not a URL`);
  const place = findZipPlace(zipText);

  const { directory } = await recordLocation(place, resolveArgumentPath(values.output), {
    userAgent: USER_AGENT,
    origin: new URL(values.origin).origin,
  }).catch((error: unknown) => {
    if (!(error instanceof NwsError)) throw error;
    const advice = error.kind === 'offline' ? ' Check the network connection.' : '';
    throw new Error(`Nothing was recorded.${advice} ${error.message}`);
  });
  console.log(`Recorded ${formatPlaceName(place)} in ${directory}`);
}

void runCommand(recordZip);
