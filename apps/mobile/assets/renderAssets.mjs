// Renders the PNG files in this directory from mark.svg: node apps/mobile/assets/renderAssets.mjs
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MARK_COLOR = '#121212';
const ACCENT_GRADIENT = `
  <linearGradient id="accent" x2="0" y2="1">
    <stop stop-color="#FFD447" /><stop offset="1" stop-color="#FFBC00" />
  </linearGradient>`;

/** `markSize` is a percentage of the image's edge. Android's masks keep a circle of 61% of an adaptive icon. */
const assets = [
  { fileName: 'icon.png', markSize: 70, background: '<rect width="100" height="100" fill="url(#accent)" />' },
  { fileName: 'adaptive-icon.png', markSize: 43 },
  { fileName: 'monochrome-icon.png', markSize: 43, color: '#FFFFFF' },
  { fileName: 'notification-icon.png', markSize: 92, color: '#FFFFFF', edgePixels: 96 },
  {
    fileName: 'splash-icon.png',
    markSize: 68,
    background: '<rect width="100" height="100" rx="23" fill="url(#accent)" />',
  },
];

const markSvg = await readFile(path.join(import.meta.dirname, 'mark.svg'), 'utf8');

for (const { fileName, markSize, background = '', color = MARK_COLOR, edgePixels = 1024 } of assets) {
  const offset = (100 - markSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${edgePixels}" height="${edgePixels}" viewBox="0 0 100 100">
      ${ACCENT_GRADIENT}${background}
      <g color="${color}" transform="translate(${offset} ${offset}) scale(${markSize / 100})">${markSvg}</g>
    </svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(import.meta.dirname, fileName));
}
