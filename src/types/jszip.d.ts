import type JSZip from 'jszip';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by jszip, but missing from its type definitions. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}
