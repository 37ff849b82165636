import { expect, test } from 'vitest';
import { chooseDutchPlate, listDutchPlates } from './plateReader';

function buildLine(text: string, height = 40) {
  return { text, frame: { left: 0, top: 0, width: height * 5, height } };
}

test.each([
  ['12-ABC-3', '12ABC3'],
  ['12ABC3', '12ABC3'],
  ['gb 123 d', 'GB123D'],
  ['GB123D', 'GB123D'],
  ['GB·123·D', 'GB123D'],
  ['NL GB-123-D', 'GB123D'],
  ['NLGB-123-D', 'GB123D'],
  ['1-ZJ-654', '1ZJ654'],
  ['NL-12-34', 'NL1234'],
  ['TAXI GB-123-D', 'GB123D'],
])('reads %j as %s', (text, expectedPlate) => {
  expect(chooseDutchPlate([buildLine(text)])).toBe(expectedPlate);
});

test.each([
  ['GB-1O3-D', 'GB103D'],
  ['GB-I23-D', 'GB123D'],
  ['GB-12B-D', 'GB128D'],
  ['G8-123-D', 'GB123D'],
  ['12-K0F-3', '12KDF3'],
  ['12-KOF-3', '12KDF3'],
  ['12-K1F-3', '12KJF3'],
  ['I2-K8F-3', '12KBF3'],
])('fixes %s to %s by position', (text, expectedPlate) => {
  expect(chooseDutchPlate([buildLine(text)])).toBe(expectedPlate);
});

test('keeps an O in a sidecode that has vowels', () => {
  expect(chooseDutchPlate([buildLine('DO-12-34')])).toBe('DO1234');
});

test.each([
  'PORSCHE',
  'TOYOTA',
  'GT3 RS',
  '911 GT3',
  '296 GTB',
  'AMG C63',
  '020 123456',
  '06-12345678',
  'www.auto24.nl',
  '',
])('finds no plate in %j', (text) => {
  expect(chooseDutchPlate([buildLine(text)])).toBeNull();
});

test('finds the plate among badges and dealer text', () => {
  const lines = [buildLine('PORSCHE', 90), buildLine('911 Carrera S', 60), buildLine('GB-123-D'), buildLine('Centrum')];

  expect(chooseDutchPlate(lines)).toBe('GB123D');
});

test('lists the plate of the nearest car first', () => {
  expect(listDutchPlates([buildLine('12-KDF-3', 12), buildLine('GB-1O3-D', 60)])).toEqual(['GB103D', '12KDF3']);
});

test('prefers the exact reading when lines have no frame', () => {
  expect(chooseDutchPlate([{ text: 'GB-1O3-D' }, { text: '12-KDF-3' }])).toBe('12KDF3');
});
