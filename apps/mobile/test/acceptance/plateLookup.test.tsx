import { screen } from '@testing-library/react-native';
import { lookUpPlate } from '../plateSteps';
import { pressButton, typeText } from '../screenActions';
import { openNewSpotForm } from '../spotFormSteps';

test('acceptance check 4: a Dutch plate fills brand and model, and "Clear lookup" empties them', async () => {
  await openNewSpotForm({ country: 'NL' });

  await lookUpPlate('12ABC3');
  expect(await screen.findByRole('button', { name: 'Brand, Porsche' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Model, 911' })).toBeOnTheScreen();

  await pressButton('Clear lookup');
  expect(screen.getByRole('button', { name: 'Brand, Choose' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Model, Optional' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Dutch plate')).toHaveDisplayValue('');
});

test('acceptance check 5: a German user has no Plate Lookup button and can edit the fields', async () => {
  await openNewSpotForm({ country: 'DE' });

  await pressButton(/^Details/);
  typeText('Year', '2019');
  typeText('Plate', 'S-GO 911');

  expect(screen.queryByRole('button', { name: 'Plate Lookup' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('2019');
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('S-GO 911');
});
