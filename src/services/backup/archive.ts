import JSZip from 'jszip';
import { MAX_BACKUP_BYTES } from '@/config/inputLimits';
import { FileRejectedError } from '@/domain/errors';
import type { ReportProgress } from '@/domain/progress';
import { isZip, readZipDirectory } from '@/services/zipDirectory';
import { MANIFEST_ENTRY_NAME, type Snapshot } from './manifest';

export function assertBackupSize(
  byteCount: number,
  reason: 'backupTooLarge' | 'dataTooLarge',
): void {
  if (byteCount > MAX_BACKUP_BYTES)
    throw new FileRejectedError(reason, `${byteCount} bytes exceed ${MAX_BACKUP_BYTES}`);
}

/** Entries are stored uncompressed: deflating in JavaScript takes four times as long on a phone. */
export async function packSnapshot(
  snapshot: Snapshot,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const zip = new JSZip();
  const encoder = new TextEncoder();
  for (const [name, text] of snapshot)
    zip.file(name, encoder.encode(text), { createFolders: false });

  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  const bytes = await stream.accumulate(({ percent }) => {
    stream.pause();
    void reportProgress(percent / 100).then(() => stream.resume());
  });
  assertBackupSize(bytes.length, 'dataTooLarge');
  return bytes;
}

/** jszip has no inflation limit, and a zip's directory can understate its sizes. */
function inflateEntry(entry: JSZip.JSZipObject, maxByteCount: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      stream.pause();
      reject(new Error(`entry exceeds the remaining declared size of ${maxByteCount} bytes`));
    });
    stream.accumulate().then(resolve, reject);
  });
}

async function readEntries(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Snapshot> {
  const { unpackedByteCount, isCompressed } = readZipDirectory(bytes);
  assertBackupSize(unpackedByteCount, 'backupTooLarge');
  await reportProgress(0);
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: !isCompressed });
  if (!zip.file(MANIFEST_ENTRY_NAME))
    throw new FileRejectedError('foreignZip', `zip has no ${MANIFEST_ENTRY_NAME}`);

  const snapshot: Snapshot = new Map();
  const entries = Object.values(zip.files).filter((entry) => !entry.dir);
  let remainingByteCount = unpackedByteCount;
  for (const entry of entries) {
    await reportProgress(snapshot.size / entries.length);
    const entryBytes = await inflateEntry(entry, remainingByteCount);
    remainingByteCount -= entryBytes.length;
    snapshot.set(entry.name, new TextDecoder().decode(entryBytes));
  }
  // The CRC check inflates without a limit, so here it waits until the sizes are known to be true.
  if (isCompressed) await JSZip.loadAsync(bytes, { checkCRC32: true });
  return snapshot;
}

export async function unpackSnapshot(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Snapshot> {
  if (!isZip(bytes)) throw new FileRejectedError('notZip', 'file has no zip signature');
  try {
    return await readEntries(bytes, reportProgress);
  } catch (error) {
    throw error instanceof FileRejectedError
      ? error
      : new FileRejectedError('corruptBackup', String(error));
  }
}
