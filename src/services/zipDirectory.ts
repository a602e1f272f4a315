import { unzipSync } from 'fflate';

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0xff) < 0x09;
}

/** What the zip's directory declares, which jszip does not expose. Inflates nothing. */
export function readZipDirectory(bytes: Uint8Array): {
  unpackedByteCount: number;
  isCompressed: boolean;
} {
  const directory = { unpackedByteCount: 0, isCompressed: false };
  unzipSync(bytes, {
    filter: ({ originalSize, size, compression }) => {
      directory.unpackedByteCount += Math.max(originalSize, size);
      directory.isCompressed ||= compression !== 0;
      return false;
    },
  });
  return directory;
}
