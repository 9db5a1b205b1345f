export type PageLayout = { widthPt: number; heightPt: number; marginPt: number };

export type PdfService = {
  /** Resolves with the URI of a temporary PDF. `html` must not set page margins itself. */
  printToFile(html: string, layout: PageLayout): Promise<string>;
};

/** For renderers that take the page layout from CSS. */
export function addPageRule(html: string, { widthPt, heightPt, marginPt }: PageLayout): string {
  return html.replace(
    '</head>',
    `<style>@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }</style></head>`,
  );
}
