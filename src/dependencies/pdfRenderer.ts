export interface PdfRenderer {
  renderPdf(html: string, paperSize: 'a4' | 'letter'): Promise<Uint8Array>;
}
