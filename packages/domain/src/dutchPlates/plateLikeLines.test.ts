import { expect, test } from 'vitest';
import { listPlateLikeLines } from './plateLikeLines';

const frame = { left: 0, top: 0, width: 200, height: 40 };

test.each([
  'GB-123-D',
  'D M-AB 1234',
  'AB12 CDE',
  'AB-123-CD',
  '1-ABC-234',
  '7ABC123',
  'ZH 123456',
  'А123ВС 77',
  '54321',
])('keeps the plate %s', (text) => {
  expect(listPlateLikeLines([{ text, frame }])).toEqual([{ text, frame }]);
});

test.each(['PORSCHE', '911', '2019', 'Carrera 4S', 'TEL 020 123 45 67 89', ''])('drops the text %j', (text) => {
  expect(listPlateLikeLines([{ text, frame }])).toEqual([]);
});

test('drops vertical text', () => {
  expect(listPlateLikeLines([{ text: 'GB-123-D', frame: { ...frame, width: 40, height: 200 } }])).toEqual([]);
});
