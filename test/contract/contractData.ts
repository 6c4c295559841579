import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolvePath(relativePath: string) {
  return path.resolve(process.env.CONTRACT_DATA_DIR ?? '', relativePath);
}

/** The file names in `nws/recordings/<kind>`, without `.json`. */
export function listRecordings(kind: string) {
  return readdirSync(resolvePath(`nws/recordings/${kind}`)).map((fileName) => path.parse(fileName).name);
}

export function readRecording(kind: string, name: string) {
  return JSON.parse(readFileSync(resolvePath(`nws/recordings/${kind}/${name}.json`), 'utf8'));
}

/** The rows of a TSV file as objects of strings, keyed by its header. */
export function readTable(relativePath: string): Record<string, string>[] {
  const [header, ...rows] = readFileSync(resolvePath(relativePath), 'utf8')
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => line.split('\t'));
  return rows.map((cells) => Object.fromEntries(header.map((column, index) => [column, cells[index] ?? ''])));
}

/** Formats values as the TSV files do, with null as an empty cell. */
export function formatRow(row: object) {
  return Object.fromEntries(Object.entries(row).map(([column, value]) => [column, String(value ?? '')]));
}
