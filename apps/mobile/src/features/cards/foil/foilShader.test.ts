/** @jest-environment ./test/setup/skiaEnvironment.js */
import { RARITY_TIERS } from '@carspotting/domain/rarityTiers';
import { getFoilEffect } from './foilShader';

test.each(RARITY_TIERS)('compiles the %s shader with tilt as its only uniform', (rarity) => {
  const effect = getFoilEffect(rarity);

  expect([effect.getUniformCount(), effect.getUniformName(0)]).toEqual([1, 'tilt']);
});
