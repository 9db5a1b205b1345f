import { chromium } from '@playwright/test';

import { LIGHT_COLORS } from '../../src/lib/colors';
import { findChromium } from './browser';

/** Returns the diary page with its bookmark, in a 100 × 100 box. */
function drawPage(paperColor: string, lineColor: string, bookmarkColor: string): string {
  return `<rect x="24" y="19" width="52" height="62" rx="7" fill="${paperColor}"/>
    <path d="M55 19h13v23l-6.5 -5.5L55 42z" fill="${bookmarkColor}"/>
    <path d="M34.5 50.5h31M34.5 60h31M34.5 69.5h18" stroke="${lineColor}" stroke-width="4.4" stroke-linecap="round"/>`;
}

/** Android crops an adaptive icon to its central two thirds. */
function fitSafeZone(content: string): string {
  return `<g transform="translate(50 50) scale(0.7) translate(-50 -50)">${content}</g>`;
}

const PAGE = drawPage(LIGHT_COLORS.surface, '#B4CBF0', '#F28A24');
const SILHOUETTE = `<mask id="page">${drawPage('white', 'black', 'black')}</mask><rect width="100" height="100" mask="url(#page)"/>`;

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    content: `<rect width="100" height="100" fill="${LIGHT_COLORS.accent}"/>${PAGE}`,
  },
  {
    name: 'rounded-icon',
    size: 512,
    content: `<rect width="100" height="100" rx="23" fill="${LIGHT_COLORS.accent}"/>${PAGE}`,
  },
  { name: 'adaptive-icon', size: 1024, content: fitSafeZone(PAGE) },
  { name: 'monochrome-icon', size: 1024, content: fitSafeZone(SILHOUETTE) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();
