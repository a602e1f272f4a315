import { colorTokens } from '@/design/tokens';
import type { Html } from './html';

const { text, neutral, primary, background, divider, danger, dangerSoft } = colorTokens;

// The print view cannot load the app's fonts, and iOS keeps only block elements on one page.
export const STYLESHEET: Html = {
  markup: `
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${text}; font: 13px/1.45 -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
    h1, h2, p { margin: 0; }
    header { display: flex; justify-content: space-between; gap: 24px; padding: 16px 20px; border-radius: 14px; color: white; background: ${primary}; }
    header strong { font-size: 18px; }
    header time { flex: none; }
    h1 { margin: 22px 0 12px; font-size: 24px; }
    h1 img { width: 56px; margin-right: 12px; border-radius: 16px; vertical-align: middle; }
    h2 { margin-top: 24px; padding-bottom: 6px; border-bottom: 2px solid ${primary}; color: ${primary}; font-size: 12px; letter-spacing: 0.6px; text-transform: uppercase; }
    .facts { display: flex; flex-wrap: wrap; padding: 8px; border-radius: 14px; background: ${background}; }
    .facts > div { width: 25%; padding: 6px 10px; }
    .warning { margin-top: 10px; padding: 8px 18px; border-radius: 10px; color: ${danger}; background: ${dangerSoft}; font-weight: bold; }
    .unbroken { break-inside: avoid; page-break-inside: avoid; }
    .entry { display: flex; padding: 9px 0; border-bottom: 1px solid ${divider}; }
    .entry > .secondary { flex: none; width: 104px; }
    .entry p { white-space: pre-line; }
    .secondary { color: ${neutral}; }
    .signature { width: 280px; margin: 80px 0 0 auto; padding-top: 6px; border-top: 1px solid ${text}; text-align: center; }
    footer { margin-top: 24px; font-size: 11px; }`,
};
