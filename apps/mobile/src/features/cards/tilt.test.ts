import { applyGyroscopeSample, NO_TILT } from './tilt';

function applySamples(tilt, angularVelocity, sampleCount) {
  return Array(sampleCount).fill(angularVelocity).reduce(applyGyroscopeSample, tilt);
}

test('tilts no further than fully', () => {
  expect(applySamples(NO_TILT, { x: 0, y: 10 }, 60)).toEqual({ x: 1, y: 0 });
});

test('returns to rest when the phone is still', () => {
  expect(applySamples({ x: 1, y: 0 }, { x: 0, y: 0 }, 200).x).toBeCloseTo(0);
});
