export interface Messenger {
  isWhatsAppInstalled(): Promise<boolean>;
  /** Opens a WhatsApp or `tel:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
