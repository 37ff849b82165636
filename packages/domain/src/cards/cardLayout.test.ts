import { expect, test } from 'vitest';
import { calculateCardPhotoBoxes } from './cardGeometry';
import { buildCardLayout, type CardContent } from './cardLayout';

const CARD: CardContent = {
  brandName: 'Ferrari',
  brandLogo: null,
  modelName: 'SF90',
  trim: 'Stradale',
  year: null,
  powerCombustionKw: null,
  powerElectricKw: null,
  rarity: 'epic',
  serialNumber: 7,
  ownerHandle: 'apex_hunter',
  spottedAt: '2026-05-01T12:00:00',
  deepLink: 'https://api.example.com/spots/1',
};

function listTexts(changes: Partial<CardContent>) {
  return buildCardLayout({ ...CARD, ...changes }).texts.map(({ text, suffix }) => text + (suffix?.text ?? ''));
}

test('shows both powers of a hybrid separately, in hp and kW', () => {
  const texts = listTexts({ powerCombustionKw: 574, powerElectricKw: 162, year: 2021 });

  expect(texts).toEqual(expect.arrayContaining(['780 hp', '574 kW', '220 hp', '162 kW', '2021']));
});

test('shows the year of the sighting when no specification is known', () => {
  expect(listTexts({})).toEqual(expect.arrayContaining(['SPOTTED IN', '2026']));
});

test('ends a title that does not fit with an ellipsis', () => {
  expect(listTexts({ modelName: 'Silver Shadow '.repeat(4) })).toContainEqual(expect.stringMatching(/^Silver .*…$/));
});

test('positions a photo so that its source area fills the destination', () => {
  const source = { x: 0, y: 0.5, w: 1, h: 0.5 };

  const boxes = calculateCardPhotoBoxes({ source, destination: { x: 0.25, y: 0, w: 0.5, h: 1 } });

  expect(boxes).toEqual({ clipBox: { x: 130, y: 82, w: 240, h: 320 }, imageBox: { x: 130, y: -238, w: 240, h: 640 } });
});
