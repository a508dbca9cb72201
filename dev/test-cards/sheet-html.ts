import { readFileSync } from 'node:fs';
import path from 'node:path';
import { toSVG } from 'bwip-js/node';
import type { IsoDate } from '../../src/types';
import type { Specimen } from './specimens';

interface Sheet {
  kind: Specimen['kind'];
  title: string;
}

const SHEETS: Sheet[] = [
  { kind: 'barcode', title: 'Barcodes' },
  { kind: 'passport', title: 'Passport zones' },
  { kind: 'front', title: 'Card fronts' },
];

/** Error correction level 5 is the one that AAMVA recommends. */
const PDF417_OPTIONS = { bcid: 'pdf417', columns: 10, eclevel: 5 };

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function renderContent({ kind, content }: Specimen): string {
  return kind === 'barcode'
    ? toSVG({ text: content, ...PDF417_OPTIONS })
    : `<pre>${escapeHtml(content)}</pre>`;
}

function renderCard(specimen: Specimen, cardNumber: number): string {
  return `
    <div class="card ${specimen.kind}">
      <header><b>${cardNumber}</b> SPECIMEN · NOT A VALID DOCUMENT</header>
      ${renderContent(specimen)}
      <footer>Expected: ${specimen.expectedResult}</footer>
    </div>`;
}

function renderSheet({ kind, title }: Sheet, specimens: Specimen[]): string {
  const cards = specimens.flatMap((specimen, index) =>
    specimen.kind === kind ? renderCard(specimen, index + 1) : [],
  );
  return `<section><h1>${title}</h1>${cards.join('')}</section>`;
}

/** Dates are listed apart from the cards, where a front scan would read them. */
function renderKey(specimens: Specimen[], currentDate: IsoDate): string {
  const rows = specimens.map(
    ({ kind, description, expectedResult }, index) => `
      <tr>
        <td>${index + 1}</td><td>${kind}</td>
        <td>${description}</td><td>${expectedResult}</td>
      </tr>`,
  );
  return `
    <section>
      <h1>Doorlight test cards for ${currentDate}</h1>
      <p>
        Print at 100%. Cut the cards out or cover their neighbors, so that the
        camera sees one at a time.
      </p>
      <table>
        <tr><th>Card</th><th>Scan</th><th>Contents</th><th>Expected</th></tr>
        ${rows.join('')}
      </table>
    </section>`;
}

export function renderSheets(
  specimens: Specimen[],
  currentDate: IsoDate,
): string {
  return `<!doctype html>
    <meta charset="utf-8">
    <title>Doorlight test cards</title>
    <style>${readFileSync(path.join(__dirname, 'sheet.css'), 'utf8')}</style>
    ${renderKey(specimens, currentDate)}
    ${SHEETS.map(sheet => renderSheet(sheet, specimens)).join('')}`;
}
