import type { ActionItem } from '@/lib/schemas/actionItem';
import { formatFullDate } from '@/utils/dateFormat';
import { splitLines } from '@/utils/text';

import { type Markup, markup, type MarkupValue } from './markup';
import { STYLE_SHEET } from './styleSheet';

type DocumentParts = {
  tone: 'meeting' | 'schedule';
  kind: string;
  title: string;
  body: MarkupValue;
};

export function renderDocument({ tone, kind, title, body }: DocumentParts): string {
  return markup`<!DOCTYPE html><html><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${title}</title><style>${{ source: STYLE_SHEET }}</style></head>
    <body class="${tone}"><div class="kind">${kind}</div><h1 dir="auto">${title}</h1>${body}</body></html>`
    .source;
}

/** Binds `heading` to the first row, so that it never ends a page. */
export function joinHeading(heading: Markup, [firstRow, ...otherRows]: Markup[]): Markup[] {
  return firstRow ? [markup`<div class="together">${heading}${firstRow}</div>`, ...otherRows] : [];
}

export function renderRowSection(title: string, rows: Markup[]): Markup[] {
  return joinHeading(markup`<h2>${title}</h2>`, rows);
}

export function renderTextSection(title: string, text: string): Markup {
  const lines = splitLines(text.replace(/^\s*\n/, '').trimEnd()).map(
    (line) => markup`<div class="line" dir="auto">${line}</div>`,
  );
  return markup`<div class="opening"><h2>${title}</h2></div>${lines}`;
}

export function renderRow(lead: MarkupValue, text: string, details: MarkupValue = null): Markup {
  return markup`<div class="row"><div class="lead">${lead}</div><div class="cell" dir="auto">${text}</div>${details}</div>`;
}

export function renderCheckRow(
  { text, done }: { text: string; done: boolean },
  details?: Markup,
): Markup {
  return renderRow(markup`<span class="box">${done && '✓'}</span>`, text, details);
}

export function renderActionColumns(owner: string, due: string, status: string): Markup {
  return markup`<div class="detail label">${owner}</div><div class="detail label due">${due}</div><div class="detail status">${status}</div>`;
}

export function renderActionRow(actionItem: ActionItem): Markup {
  const { owner, due, done } = actionItem;
  return renderCheckRow(
    actionItem,
    renderActionColumns(owner ?? '–', due ? formatFullDate(due) : '–', done ? 'Done' : 'Open'),
  );
}
