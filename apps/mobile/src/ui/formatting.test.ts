import { attachPowerUnits, joinDetails } from './formatting';

describe('joinDetails', () => {
  test('omits absent parts', () => {
    expect(joinDetails([null, 'Amsterdam', false, ''])).toBe('Amsterdam');
  });

  test('allows a line break after a dot, and not before it', () => {
    expect(joinDetails(['Amsterdam', 'Red'])).toBe('Amsterdam\u00A0· Red');
  });
});

describe('attachPowerUnits', () => {
  test('allows a line break only between the two figures of a power', () => {
    expect(attachPowerUnits('525 hp · 386 kW')).toBe('525\u00A0hp\u00A0· 386\u00A0kW');
  });

  test('leaves a model name unchanged', () => {
    expect(attachPowerUnits('911 GT3 RS')).toBe('911 GT3 RS');
  });
});
