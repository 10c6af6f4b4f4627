// Redraws src/assets/icons from src/assets/logo.ts: npm run icons -w app
import { chromium } from '@playwright/test';
import { LOGOS, SHAPE_STROKE, SPARK, TICK_STROKE, TILE_RADIUS } from '../src/assets/logo';

type Logo = typeof LOGOS.parent;

const mark = (logo: Logo) => `
  <g stroke-linejoin="round" stroke-linecap="round">
    <path d="${logo.shape}" fill="${logo.shapeColor}" stroke="${logo.shapeColor}" stroke-width="${SHAPE_STROKE}"/>
    <path d="${logo.tick}" fill="none" stroke="${logo.tickColor}" stroke-width="${TICK_STROKE}"/>
    <path d="${SPARK}" fill="${logo.sparkColor}"/>
  </g>`;

const tile = (logo: Logo, radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${logo.ground}"/>${mark(logo)}`;

const silhouette = (logo: Logo) => `
  <mask id="cut">${mark({ ...logo, shapeColor: '#fff', sparkColor: '#fff', tickColor: '#000' })}</mask>
  <rect width="100" height="100" fill="#fff" mask="url(#cut)"/>`;

/** Android crops an adaptive icon to its middle. */
const inset = (art: string) => `<g transform="translate(20 20) scale(0.6)">${art}</g>`;

const images = (logo: Logo): [name: string, size: number, art: string][] => [
  ['icon', 1024, tile(logo, 0)],
  ['adaptive', 1024, inset(mark(logo))],
  ['monochrome', 432, inset(silhouette(logo))],
  ['splash', 512, tile(logo, TILE_RADIUS)],
  ['notification', 96, silhouette(logo)],
  ['favicon', 48, tile(logo, TILE_RADIUS)],
  ['web-192', 192, tile(logo, TILE_RADIUS)],
  ['web-512', 512, tile(logo, TILE_RADIUS)],
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
for (const [variant, logo] of Object.entries(LOGOS)) {
  for (const [name, size, art] of images(logo)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${art}</svg>`,
    );
    await page.screenshot({
      path: `src/assets/icons/${variant}/${name}.png`,
      omitBackground: true,
    });
  }
}
await browser.close();
