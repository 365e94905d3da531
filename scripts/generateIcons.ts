// Renders the app icons in assets/images. Usage: npm run generate:icons
import { chromium } from '@playwright/test';
import path from 'node:path';
import { PALETTES } from '../src/theme/palettes';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const { accent, background, border, surface, text } = PALETTES.dark;

/** Returns a gauge whose hub is a keyhole, centered in a 100-unit square. */
function drawLogo(scale: number, colors: { track: string; arc: string; needle: string }): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -44)" fill="none" stroke-linecap="round">
      <mask id="keyhole" maskUnits="userSpaceOnUse">
        <rect width="100" height="100" fill="white"/>
        <circle cx="50" cy="50" r="3.4" fill="black"/>
        <path d="M48.6 51h2.8l1.1 7h-5z" fill="black"/>
      </mask>
      <path d="M20.56 69A34 34 0 1 1 79.44 69" stroke="${colors.track}" stroke-width="9"/>
      <path d="M20.56 69A34 34 0 0 1 74.04 27.96" stroke="${colors.arc}" stroke-width="9"/>
      <g mask="url(#keyhole)" fill="${colors.needle}">
        <path d="M46 48L66.5 35.5L54 56z" stroke="${colors.needle}" stroke-width="1.5" stroke-linejoin="round"/>
        <circle cx="50" cy="52" r="10.5"/>
      </g>
    </g>`;
}

const BRAND_COLORS = { track: border, arc: accent, needle: text };
const MONOCHROME_COLORS = { track: '#FFFFFF66', arc: 'white', needle: 'white' };
const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1"><stop stop-color="${surface}"/><stop offset="1" stop-color="${background}"/></linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, content: BACKGROUND + drawLogo(0.95, BRAND_COLORS) },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, content: drawLogo(0.62, BRAND_COLORS) },
  { fileName: 'monochrome-icon.png', size: 1024, content: drawLogo(0.62, MONOCHROME_COLORS) },
  { fileName: 'notification-icon.png', size: 96, content: drawLogo(1.2, MONOCHROME_COLORS) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
