import { LIGHT_COLORS } from '@/lib/colors';

const {
  textPrimary,
  textSecondary,
  accent,
  meetingText,
  meetingMarker,
  switchTrack: ruleColor,
} = LIGHT_COLORS;

// Nothing depends on a background color, which the print renderers may drop. Rows are blocks,
// because iOS splits table rows across pages.
export const STYLE_SHEET = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; }
body {
  color: ${textPrimary};
  font: 10.5pt/15.5pt -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
  --tone: ${accent};
  --marker: ${accent};
}
.meeting { --tone: ${meetingText}; --marker: ${meetingMarker}; }
h1, h2, h3, .kind, .lead { font-family: ui-rounded, Roboto, Helvetica, Arial, sans-serif; font-weight: 800; }
h1 { font-size: 24pt; line-height: 29pt; padding: 2pt 0 8pt; margin-bottom: 8pt; border-bottom: 2pt solid var(--marker); }
h2, .kind { color: var(--tone); font-size: 9.5pt; letter-spacing: 0.04em; text-transform: uppercase; }
h2 { padding: 20pt 0 3pt; border-bottom: 0.75pt solid ${textPrimary}; }
h3 { font-size: 11pt; padding: 12pt 0 2pt; }

.together, .row, .week, .figure, .opening { break-inside: avoid; page-break-inside: avoid; }
/* Reserves three lines below a heading and gives them back, since iOS ignores break-after. */
.opening { padding-bottom: 54pt; margin-bottom: -48pt; }
.line { white-space: pre-wrap; min-height: 15.5pt; }
.row { display: flex; gap: 8pt; padding: 4.5pt 0; border-bottom: 0.5pt solid ${ruleColor}; }
.plain .row { padding: 1.5pt 0; border: 0; }
.nested { margin-left: 112pt; font-size: 9.5pt; line-height: 14pt; }
.cell { flex: 1; min-width: 0; }
.lead { flex: none; width: 15pt; color: var(--tone); }
.time { width: 104pt; font-size: 9.5pt; }
.detail { color: ${textSecondary}; font-size: 9.5pt; }
.label { flex: none; width: 72pt; }
.due { width: 92pt; }
.status { flex: none; width: 34pt; text-align: right; }
.box { display: block; width: 10pt; height: 10pt; margin-top: 2.5pt; border: 0.75pt solid; border-radius: 2pt; font-size: 8pt; line-height: 8.5pt; text-align: center; }

.figure { padding-top: 10pt; }
.figure img { display: block; width: 100%; max-height: 660pt; object-fit: contain; }
.missing { padding: 28pt; border: 0.75pt dashed; color: ${textSecondary}; text-align: center; }

.week { display: flex; border-left: 0.5pt solid ${ruleColor}; font-size: 7pt; line-height: 10pt; }
.week > div { flex: 1; min-width: 0; padding: 3pt; border: solid ${ruleColor}; border-width: 0 0.5pt 0.5pt 0; }
.weekdays { border: 0; color: ${textSecondary}; font-size: 8pt; font-weight: 700; }
.weekdays > div { border-right: 0; }
.day { min-height: 62pt; }
.day > b { font-size: 9pt; line-height: 13pt; }
.title { margin-top: 1pt; padding-left: 2pt; border-left: 1.5pt solid var(--marker); overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.title.meeting { border-left-style: dotted; }
`;
