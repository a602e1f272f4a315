import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'trufa-'));
let fileCount = 0;

afterAll(() => rmSync(directory, { recursive: true }));

export function createDatabasePath() {
  fileCount += 1;
  return join(directory, `${fileCount}.db`);
}
