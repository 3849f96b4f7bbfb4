// Draws the app's mark, a pawn on a map pin, in every size. Run it after changing the drawing.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findBrowser } from './lib/browser.js';
import { APP } from './lib/paths.js';

const PIN = 'M50 94C41 81 17 62 17 39a33 33 0 0 1 66 0c0 23-24 42-33 55z';
const PAWN = `
  <circle cx="50" cy="26" r="8.5"/>
  <rect x="40" y="34" width="20" height="4.5" rx="2.25"/>
  <path d="M45 37h10c0 8 2 13 7 19H38c5-6 7-11 7-19z"/>
  <rect x="35" y="55" width="30" height="6.5" rx="3"/>`;

const mark = (color, scale) => `
  <mask id="pawn"><rect width="100" height="100" fill="#fff"/>${PAWN}</mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${PIN}" fill="${color}" mask="url(#pawn)"/>
  </g>`;

const BOARD = `
  <pattern id="board" width="50" height="50" patternUnits="userSpaceOnUse">
    <rect width="50" height="50" fill="#C2185B"/>
    <path d="M25 0h25v25H0v25h25z" fill="#B51656"/>
  </pattern>
  <rect width="100" height="100" fill="url(#board)"/>`;

const PICTURES = [
  { file: 'assets/icon.png', size: 1024, drawing: BOARD + mark('#fff', 0.78) },
  // Android crops to a circle of 61% of the picture.
  { file: 'assets/adaptive-icon.png', size: 1024, drawing: mark('#fff', 0.56) },
  { file: 'assets/splash.png', size: 512, drawing: mark('#E91E63', 1) },
  { file: 'assets/notification-icon.png', size: 96, drawing: mark('#fff', 1) },
  { file: 'assets/favicon.png', size: 96, drawing: mark('#E91E63', 1.12) },
  { file: 'public/icon-512.png', size: 512, drawing: BOARD + mark('#fff', 0.78) },
];

const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage();
for (const { file, size, drawing } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`,
  );
  await page.screenshot({ path: join(APP, file), omitBackground: true });
}
await browser.close();
