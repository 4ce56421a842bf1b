import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { colors } from '@/styles/colors';
import { findChromium } from '../find-chromium';

type IconDefinition = {
  fileName: string;
  size: number;
  background: string;
  cornerRadius: string;
  fontScale: number;
};

const FONT_PATH = 'node_modules/@expo-google-fonts/noto-nastaliq-urdu/700Bold/NotoNastaliqUrdu_700Bold.ttf';
const GRADIENT = `linear-gradient(135deg, ${colors.accent}, ${colors.gradientStart})`;

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', size: 1024, background: GRADIENT, cornerRadius: '0', fontScale: 0.62 },
  { fileName: 'logo.png', size: 512, background: GRADIENT, cornerRadius: '26%', fontScale: 0.62 },
  // Android masks an adaptive icon to its central two thirds.
  { fileName: 'adaptive-icon.png', size: 1024, background: 'none', cornerRadius: '0', fontScale: 0.4 },
];

function renderIconHtml({ size, background, cornerRadius, fontScale }: IconDefinition): string {
  return `
    <style>
      @font-face { font-family: Nastaliq; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
      body { margin: 0; }
      svg { display: block; background: ${background}; border-radius: ${cornerRadius}; }
    </style>
    <svg width="${size}" height="${size}">
      <text x="50%" y="50%" dy="0.3em" text-anchor="middle" fill="white"
        font-family="Nastaliq" font-size="${size * fontScale}">ت</text>
    </svg>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderIconHtml(icon));
    await page.screenshot({ path: `assets/images/${icon.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
