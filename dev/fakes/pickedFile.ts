import type { PickedFile } from '@/dependencies/fileGateway';

export function buildPickedFile(bytes: Uint8Array, name = 'archivo'): PickedFile {
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
