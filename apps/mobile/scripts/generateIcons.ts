import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from '../../../scripts/findChromium';
import { COLORS } from '../src/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

const WHITE = '#FFFFFF';
const ORANGE = COLORS.dark.highSpeed;

/** Spans 52 dp of an adaptive icon's 108 dp layer, inside the 66 dp circle that no mask clips. */
const ADAPTIVE_SCALE = 0.6;
/** Fills the 22 dp content area of a 24 dp status bar icon. */
const NOTIFICATION_SCALE = 1.32;

interface Asset {
  fileName: string;
  sizePx: number;
  /** SVG elements, back to front, in a 100 × 100 view box whose origin is its centre. */
  layers: string[];
}

/** The bends are concentric arcs, so the gap between the tracks is constant. */
function drawTracks(leftColor: string, rightColor: string, scale = 1): string {
  const track = 'M -19.5 29 V 20.5 A 35.5 35.5 0 0 1 -5.85 -7.5 A 16.5 16.5 0 0 0 0.5 -20.5 V -29';
  return `
    <g fill="none" stroke-width="11" stroke-linecap="round" transform="scale(${scale})">
      <path d="${track}" stroke="${leftColor}" />
      <path d="${track}" stroke="${rightColor}" transform="rotate(180)" />
    </g>`;
}

function drawBackground(topColor: string, bottomColor: string, cornerRadius = 0): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop offset="0" stop-color="${topColor}" />
      <stop offset="1" stop-color="${bottomColor}" />
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#background)" />`;
}

const BLUE_GRADIENT = ['#1A68B6', '#104C8A'] as const;
const NAVY_GRADIENT = ['#17497F', '#0F3258'] as const;
const SPLASH_CORNER_RADIUS = 22.5;

const BACKGROUND = drawBackground(...BLUE_GRADIENT);
const TRACKS = drawTracks(WHITE, ORANGE);

const ASSETS: Asset[] = [
  { fileName: 'mark.png', sizePx: 152, layers: [BACKGROUND, TRACKS] },
  { fileName: 'icon.png', sizePx: 1024, layers: [BACKGROUND, TRACKS] },
  // iOS draws the dark icon's background, and maps the tinted icon's grey levels to the tint.
  { fileName: 'icon-dark.png', sizePx: 1024, layers: [TRACKS] },
  {
    fileName: 'icon-tinted.png',
    sizePx: 1024,
    layers: [drawBackground('#000000', '#000000'), drawTracks(WHITE, '#A6A6A6')],
  },
  { fileName: 'adaptive-background.png', sizePx: 1024, layers: [BACKGROUND] },
  {
    fileName: 'adaptive-foreground.png',
    sizePx: 1024,
    layers: [drawTracks(WHITE, ORANGE, ADAPTIVE_SCALE)],
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 1024,
    layers: [drawTracks(WHITE, WHITE, ADAPTIVE_SCALE)],
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    layers: [drawTracks(WHITE, WHITE, NOTIFICATION_SCALE)],
  },
  {
    fileName: 'splash.png',
    sizePx: 1024,
    layers: [drawBackground(...BLUE_GRADIENT, SPLASH_CORNER_RADIUS), TRACKS],
  },
  {
    fileName: 'splash-dark.png',
    sizePx: 1024,
    layers: [drawBackground(...NAVY_GRADIENT, SPLASH_CORNER_RADIUS), TRACKS],
  },
];

async function renderAsset(page: Page, { fileName, sizePx, layers }: Asset): Promise<void> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <body style="margin: 0">
      <svg viewBox="-50 -50 100 100" style="display: block">${layers.join('')}</svg>
    </body>`);
  // Chromium writes no alpha channel for a fully opaque image, as the App Store requires of an icon.
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const asset of ASSETS) await renderAsset(page, asset);
  } finally {
    await browser.close();
  }
}

void generateIcons();
