import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfRenderer } from '@/dependencies/pdfRenderer';

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

export const devicePdfRenderer: PdfRenderer = {
  async renderPdf(html, paperSize) {
    const { uri } = await printToFileAsync({ html, ...PAPER_POINTS[paperSize] });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
