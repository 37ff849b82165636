import type { ReactNode } from 'react';
import type { Garage } from '../../api/types';
import { LevelPanel } from '../level/LevelPanel';

/** Renders nothing for a private account, whose HP the viewer does not receive. */
export function GarageLevelPanel({ garage, accessory }: { garage: Garage; accessory?: ReactNode }) {
  if (garage.hp === null) return null;
  const counts = [
    { count: garage.spotCount, noun: 'spot' },
    { count: garage.brandCount, noun: 'brand' },
    { count: garage.cardCount, noun: 'card' },
  ];
  return <LevelPanel hp={garage.hp} counts={counts} accessory={accessory} />;
}
