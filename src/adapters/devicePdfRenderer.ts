import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import type { PdfRenderer } from '@/dependencies/pdfRenderer';

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const MARGIN_POINTS = 40;

/** The `margins` option works only on iOS. Android reads the margins from CSS. */
function addMargins(html: string): FilePrintOptions {
  if (Platform.OS === 'android')
    return {
      html: html.replace('</head>', `<style>@page { margin: ${MARGIN_POINTS}pt; }</style></head>`),
    };
  return {
    html,
    margins: {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    },
  };
}

export const devicePdfRenderer: PdfRenderer = {
  async renderPdf(html, paperSize) {
    const { uri } = await printToFileAsync({ ...addMargins(html), ...PAPER_POINTS[paperSize] });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
