import { spotFieldSchemas } from '@carspotting/domain/spotFields';
import { z } from 'zod';
import type { FuelRow, RegistryRecord } from '../../adapters/vehicleRegistry';
import { identifyCar } from './carIdentification';
import { findLikelyEdition } from './likelyEdition';

const ELECTRICITY_FUEL_NAME = 'Elektriciteit';

const ENGLISH_COLOURS = new Map(
  Object.entries({
    BEIGE: 'Beige',
    BLAUW: 'Blue',
    BRUIN: 'Brown',
    CREME: 'Cream',
    DIVERSEN: 'Multicolour',
    GEEL: 'Yellow',
    GRIJS: 'Grey',
    GROEN: 'Green',
    ORANJE: 'Orange',
    PAARS: 'Purple',
    ROOD: 'Red',
    ROSE: 'Pink',
    WIT: 'White',
    ZWART: 'Black',
  }),
);

export const plateLookupSchema = z
  .object({
    brandId: z.string(),
    modelName: z.string().nullable(),
    trim: z.string().nullable(),
    year: z.int().nullable(),
    colour: z.string().nullable(),
    powerCombustionKw: z.number().nullable(),
    powerElectricKw: z.number().nullable(),
    likelyEdition: z.string().nullable(),
  })
  .meta({ id: 'PlateLookup' });
export type PlateLookup = z.infer<typeof plateLookupSchema>;

/** The registry has typing errors. A value that the spot form would reject becomes null. */
function parseOrNull<Value>(schema: z.ZodType<Value | null>, value: unknown): Value | null {
  return schema.safeParse(value).data ?? null;
}

/** An engine that runs on two fuels has two rows, so the figures are never summed. Returns 0 when there is none. */
function getMaxPowerKw(figures: (string | undefined)[]): number {
  return Math.max(0, ...figures.map((figure) => Number(figure) || 0));
}

function getPowers(fuelRows: FuelRow[]): Pick<PlateLookup, 'powerCombustionKw' | 'powerElectricKw'> {
  const combustionRows = fuelRows.filter((row) => row.brandstof_omschrijving !== ELECTRICITY_FUEL_NAME);
  const combustionKw = getMaxPowerKw(combustionRows.map((row) => row.nettomaximumvermogen));
  const electricKw = getMaxPowerKw(fuelRows.map((row) => row.netto_max_vermogen_elektrisch));
  return {
    powerCombustionKw: parseOrNull(spotFieldSchemas.powerCombustionKw, combustionKw),
    powerElectricKw: parseOrNull(spotFieldSchemas.powerElectricKw, electricKw),
  };
}

/** Converts a registry record to values that the spot form accepts, in the catalog's spelling. */
export function buildPlateLookup({ vehicleRow, fuelRows }: RegistryRecord): PlateLookup {
  const year = parseOrNull(spotFieldSchemas.year, Number(vehicleRow.datum_eerste_toelating?.slice(0, 4)));
  const car = identifyCar({ make: vehicleRow.merk ?? '', tradeName: vehicleRow.handelsbenaming ?? '', year });
  const powers = getPowers(fuelRows);
  const displacementCc = Number(vehicleRow.cilinderinhoud) || null;

  return {
    brandId: car.brandId,
    modelName: parseOrNull(spotFieldSchemas.modelName, car.modelName),
    trim: parseOrNull(spotFieldSchemas.trim, car.trim),
    year,
    colour: ENGLISH_COLOURS.get(vehicleRow.eerste_kleur?.toUpperCase() ?? '') ?? null,
    ...powers,
    likelyEdition: findLikelyEdition(car, { year, powerKw: powers.powerCombustionKw, displacementCc }),
  };
}
