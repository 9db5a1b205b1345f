import fs from 'node:fs';

import { type Page, test } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

import { downloadSharedFile } from './preview';

/** Prints `html` in Chromium and reads the pages of the PDF back. */
export async function printHtml(printPage: Page, html: string) {
  await printPage.setContent(html);
  const pdfBytes = await printPage.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('export.pdf'),
  });
  const pdf = await getDocumentProxy(new Uint8Array(pdfBytes));

  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const pdfPage = await pdf.getPage(index + 1);
      const { items } = await pdfPage.getTextContent();
      return {
        size: pdfPage.view.slice(2).map(Math.round),
        lines: items
          .map((item) => item.str + (item.hasEOL ? '\n' : ''))
          .join('')
          .trim()
          .split('\n'),
        boxes: items
          .filter((item) => item.str.trim() !== '')
          .map(({ transform: [, , , , left, bottom], width, height }) => ({
            left,
            bottom,
            right: left + width,
            top: bottom + height,
          })),
      };
    }),
  );
}

/** Presses Share PDF and prints the HTML that the app hands to the print service. */
export async function printSharedPdf(page: Page) {
  const html = fs.readFileSync(await downloadSharedFile(page, 'Share PDF'), 'utf8');
  return printHtml(await page.context().newPage(), html);
}
