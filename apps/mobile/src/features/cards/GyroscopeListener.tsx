import { useEffect } from 'react';
import { SensorType, useAnimatedReaction, useAnimatedSensor, type SharedValue } from 'react-native-reanimated';
import { applyGyroscopeSample, NO_TILT, type Tilt } from './tilt';

const SENSOR_CONFIG = { interval: 16 };

/** Writes the phone's movement to `sensorTilt`. It is a component so that the sensor runs only while it is mounted. */
export function GyroscopeListener({ sensorTilt }: { sensorTilt: SharedValue<Tilt> }) {
  const { sensor } = useAnimatedSensor(SensorType.GYROSCOPE, SENSOR_CONFIG);
  useAnimatedReaction(
    () => sensor.get(),
    (angularVelocity) => sensorTilt.set(applyGyroscopeSample(sensorTilt.get(), angularVelocity)),
  );
  useEffect(() => () => sensorTilt.set(NO_TILT), [sensorTilt]);
  return null;
}
