import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Gives each test of the file an empty directory, and returns its getter. */
export function setUpTemporaryDirectory() {
  let directory = '';
  beforeEach(() => void (directory = mkdtempSync(path.join(tmpdir(), 'skeg-'))));
  afterEach(() => rmSync(directory, { recursive: true }));
  return () => directory;
}

/** Runs `npm run <name> -- <scriptArguments>` from `workingDirectory`. */
export function runScript(name: string, scriptArguments: string[], workingDirectory: string) {
  const npmArguments = ['--prefix', PROJECT_DIRECTORY, '--silent', 'run', name, '--', ...scriptArguments];
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile('npm', npmArguments, { cwd: workingDirectory }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
