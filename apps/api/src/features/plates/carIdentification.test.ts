import { expect, test } from 'vitest';
import { identifyCar } from './carIdentification';

test.each([
  ['MC LAREN', 'MCLAREN 720S SPIDER', 'mclaren', '720S', 'Spider'],
  ['QUATTRO', 'AUDI RS6', 'audi', 'RS 6', null],
  ['BMW', '3ER REIHE', 'bmw', '3 Series', null],
  ['BMW', 'M3, 3ER REIHE', 'bmw', 'M3', null],
  ['BMW', '330E XDRIVE', 'bmw', '3 Series', '330e xDrive'],
  ['BMW', 'X5 M50D', 'bmw', 'X5', 'M50d'],
  ['BMW', 'Z3 2,0', 'bmw', 'Z3', '2.0'],
  ['BMW I', 'I3', 'bmw', 'i3', null],
  ['TOYOTA', 'TOYOTA AYGO', 'toyota', 'Aygo', null],
  ['TOYOTA', 'TOYOTA AYGO X', 'toyota', 'Aygo X', null],
  ['LEXUS', 'LEXUS CT200H', 'lexus', 'CT', '200h'],
  ['MERCEDES-AMG', 'AMG C 63 S', 'mercedes-benz', 'C-Class', 'AMG C 63 S'],
  ['MERCEDES-BENZ', 'AMG  GLC 43', 'mercedes-benz', 'GLC', 'AMG GLC 43'],
  ['ALFA ROMEO', '( ALFA ROMEO GTV )', 'alfa-romeo', 'GTV', null],
  ['AUTOMOBILI LAMBORGHINI S.', 'HURACAN', 'lamborghini', 'Huracán', null],
  ['FERRARI', 'TESTAROSSA U9', 'ferrari', 'Testarossa', null],
  ['FERRARI', 'F 12', 'ferrari', 'F12', null],
  ['PORSCHE', '993', 'porsche', '911', '993'],
  ['PORSCHE', 'CARRERA 4S', 'porsche', '911', 'Carrera 4S'],
  ['JAGUAR LAND ROVER', 'RANGE ROVER SPORT', 'land-rover', 'Range Rover Sport', null],
  ['JAGUAR LAND ROVER', 'JAGUAR XF', 'jaguar', 'XF', null],
  ['FIAT', 'ABARTH 500', 'abarth', '500', null],
  ['AUSTIN', 'HEALEY 3000', 'austin-healey', '3000', null],
  ['CITROEN', 'DS3', 'citroen', 'DS3', null],
  ['MG', 'B', 'mg', 'MGB', null],
  ['MINI', 'COOPER COUNTRYMAN', 'mini', 'Countryman', 'Cooper'],
  ['VW', 'UP!', 'volkswagen', 'up!', null],
  ['FORD', 'KA+', 'ford', 'Ka+', null],
  ['SMART', '#1', 'smart', '#1', null],
  ['VOLVO', '245', 'volvo', '240', '245'],
])('identifies %s, %s', (make, tradeName, brandId, modelName, trim) => {
  expect(identifyCar({ make, tradeName, year: 2020 })).toEqual({ brandId, modelName, trim });
});

test.each([
  ['MERCEDES-BENZ', '300 SL', 1955, '300 SL'],
  ['MERCEDES-BENZ', '300 SL', 1988, 'SL'],
  ['FIAT', '500L', 1970, '500'],
  ['FIAT', '500L', 2015, '500L'],
  ['MINI', 'COOPER', 1994, 'Classic'],
])('chooses the model of %s, %s by the year %i', (make, tradeName, year, expectedModelName) => {
  expect(identifyCar({ make, tradeName, year }).modelName).toBe(expectedModelName);
});

test.each(['', '----', '========', 'N/A', 'N*KFX*', 'X REIHE', 'BMW'])('finds no model in %j', (tradeName) => {
  expect(identifyCar({ make: 'BMW', tradeName, year: null })).toEqual({ brandId: 'bmw', modelName: null, trim: null });
});

test('keeps a model outside the catalog as free text', () => {
  expect(identifyCar({ make: 'OPEL', tradeName: 'OPEL BLITZ', year: 1960 }).modelName).toBe('Blitz');
});

test('keeps the make of a brand outside the catalog in the model name', () => {
  const car = identifyCar({ make: 'KAWASAKI', tradeName: 'NINJA 650', year: 2020 });

  expect(car).toEqual({ brandId: 'other', modelName: 'Kawasaki Ninja 650', trim: null });
});
