import { readFileSync } from 'node:fs';
import path from 'node:path';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** A relative path is from where npm was run. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

/** Reads a UTF-8 file, with or without a byte order mark. */
export function readTextFile(filePath: string): string {
  return new TextDecoder().decode(readFileSync(resolveArgumentPath(filePath)));
}

export function readJsonFile(filePath: string): unknown {
  const text = readTextFile(filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath} is not UTF-8 JSON: ${getErrorMessage(error)}`);
  }
}

/** Reports a failure of `command` as one line on stderr and exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}
