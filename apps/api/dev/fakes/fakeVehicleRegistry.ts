import { RegistryUnavailableError, type VehicleRegistry } from '../../src/adapters/vehicleRegistry';
import fuelRows from './registrySamples/fuels.json' with { type: 'json' };
import vehicleRows from './registrySamples/vehicles.json' with { type: 'json' };

/** A lookup of this plate simulates an outage. */
export const UNAVAILABLE_PLATE = 'XX503X';

/** Creates a registry that answers from the invented records in `registrySamples/`. */
export function createFakeVehicleRegistry(): VehicleRegistry {
  return {
    async lookup(plate) {
      if (plate === UNAVAILABLE_PLATE) throw new RegistryUnavailableError('Simulated outage');

      const vehicleRow = vehicleRows.find((row) => row.kenteken === plate);
      return vehicleRow ? { vehicleRow, fuelRows: fuelRows.filter((row) => row.kenteken === plate) } : null;
    },
  };
}
