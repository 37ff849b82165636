import { pressButton, typeText } from './screenActions';

export const PLATE_LINES = [{ text: 'I2-ABC-3', frame: { left: 30, top: 40, width: 30, height: 8 } }];

export async function lookUpPlate(plate: string) {
  typeText('Dutch plate', plate);
  await pressButton('Plate Lookup');
}
