import path from 'node:path';

const { SCREENSHOT_WIDTH, SCREENSHOT_TEXT_SCALE } = process.env;
const width = Number(SCREENSHOT_WIDTH ?? 390);

export const screenshotViewport = { width, height: Math.round((width * 844) / 390) };
export const screenshotTextScale = Number(SCREENSHOT_TEXT_SCALE ?? 1);

/** A set at another width or text scale has its own subdirectory. */
export const screenshotDirectory = path.join(
  import.meta.dirname,
  '../../screenshots',
  SCREENSHOT_WIDTH || SCREENSHOT_TEXT_SCALE ? `width-${width}-text-${screenshotTextScale}` : '',
);
