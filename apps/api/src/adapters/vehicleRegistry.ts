import { z } from 'zod';

/** The registry sends numbers as strings and omits a field that has no value. */
const fieldSchema = z.string().optional();

/** The columns in use of the registry's vehicle dataset, under the registry's own names. */
export const vehicleRowSchema = z.object({
  /** Plate: six characters, without dashes. */
  kenteken: z.string(),
  /** Make. */
  merk: fieldSchema,
  /** Trade name. */
  handelsbenaming: fieldSchema,
  /** Main colour, in Dutch. */
  eerste_kleur: fieldSchema,
  /** Date of first admission, as YYYYMMDD. */
  datum_eerste_toelating: fieldSchema,
  /** Displacement in cc. */
  cilinderinhoud: fieldSchema,
});
export type VehicleRow = z.infer<typeof vehicleRowSchema>;

/** The columns in use of the registry's fuel dataset, which has one row per fuel of a vehicle. */
export const fuelRowSchema = z.object({
  kenteken: z.string(),
  /** Name of the fuel, in Dutch. */
  brandstof_omschrijving: fieldSchema,
  /** Maximum power of the combustion engine in kW. */
  nettomaximumvermogen: fieldSchema,
  /** Maximum electric power in kW. */
  netto_max_vermogen_elektrisch: fieldSchema,
});
export type FuelRow = z.infer<typeof fuelRowSchema>;

export interface RegistryRecord {
  vehicleRow: VehicleRow;
  fuelRows: FuelRow[];
}

/** The registry gave no usable answer in time. The message never holds the plate. */
export class RegistryUnavailableError extends Error {}

export interface VehicleRegistry {
  /**
   * Resolves to the record of `plate` (six upper-case characters), or to null when the registry has none.
   * Rejects with `RegistryUnavailableError`.
   */
  lookup(plate: string): Promise<RegistryRecord | null>;
}
