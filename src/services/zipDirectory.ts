import { unzipSync } from 'fflate';

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0xff) < 0x09;
}

/** The unpacked size that the zip's directory declares, which jszip does not expose. Inflates nothing. */
export function getDeclaredByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}
