import { markup } from './markup.ts';

export const REPORT_STYLE = markup`
  @page { size: A4; margin: 15mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #1b1c1a; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 2pt 0 10pt; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 20pt 0 6pt; padding-bottom: 3pt; border-bottom: 1.5pt solid #00714f; font-size: 13pt; }
  h3 { margin: 0 0 4pt; font-size: 11pt; }
  h4 { margin: 7pt 0 1pt; color: #5d605b; font-size: 8pt; letter-spacing: 0.04em; text-transform: uppercase; }
  h2, h3, h4, .group { break-after: avoid; }
  p { margin: 0; white-space: pre-wrap; }
  table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; }
  th, td { padding: 3pt 5pt; border-bottom: 0.5pt solid #d5d3cc; text-align: left; vertical-align: top; }
  th { color: #5d605b; font-weight: 600; overflow-wrap: normal; }
  tr, figure, .signatures { break-inside: avoid; }
  .facts th { width: 26%; padding-left: 0; }
  .facts td { white-space: pre-wrap; }
  .counts th + th, .counts td + td { width: 12%; text-align: right; }
  .group th, .total td { background: #f1efea; color: #1b1c1a; font-weight: 700; }
  .brief { width: 1%; white-space: nowrap; }
  .eyebrow { color: #00714f; font-weight: 700; }
  .quiet, figcaption { color: #5d605b; font-size: 8.5pt; }
  .draft { margin-bottom: 10pt; padding: 6pt 8pt; background: #faeac8; font-weight: 700; }
  article { margin: 10pt 0 14pt; padding-left: 9pt; border-left: 3pt solid #8b8d87; }
  article .facts { margin-top: 6pt; }
  article.level1 { border-color: #b3261e; }
  article.level2 { border-color: #c98a10; }
  .non_compliant, .unsatisfactory { color: #b3261e; font-weight: 700; }
  figure { display: inline-block; width: 31%; margin: 6pt 2% 0 0; vertical-align: top; }
  img { display: block; margin-bottom: 2pt; max-width: 100%; max-height: 55mm; }
  .signatures { display: flex; gap: 24pt; margin-top: 48pt; }
  .signatures div { flex: 1; padding-top: 4pt; border-top: 0.75pt solid #1b1c1a; }
`;
