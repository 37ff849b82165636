import { z } from 'zod';
import { brandIdSchema, getBrandName, resolveModel } from './catalog/catalog';
import { LIMITS } from './limits';
import { formatPower, parsePower } from './power';
import { parseYear, spotFieldSchemas } from './spotFields';
import { buildSingleLineSchema, foldText } from './text';

export const CORRECTION_FIELDS = [
  'brandId',
  'modelName',
  'trim',
  'year',
  'colour',
  'powerCombustionKw',
  'powerElectricKw',
] as const;
export type CorrectionField = (typeof CORRECTION_FIELDS)[number];

/** Every status but `open` is final. */
export const CORRECTION_STATUSES = ['open', 'applied', 'rejected', 'expired', 'withdrawn', 'superseded'] as const;
export type CorrectionStatus = (typeof CORRECTION_STATUSES)[number];

export const CORRECTION_QUORUM = 3;
export const CORRECTION_LIFETIME_DAYS = 30;

export const CORRECTION_FIELD_LABELS: Record<CorrectionField, string> = {
  brandId: 'Brand',
  modelName: 'Model',
  trim: 'Trim',
  year: 'Year',
  colour: 'Colour',
  powerCombustionKw: 'Engine power',
  powerElectricKw: 'Electric power',
};

export interface CorrectableValues {
  brandId: string;
  modelName: string | null;
  trim: string | null;
  year: number | null;
  colour: string | null;
  powerCombustionKw: number | null;
  powerElectricKw: number | null;
}

export interface VoteCounts {
  yesVoteCount: number;
  noVoteCount: number;
}

/** Accepts a number, or typed text that `parseText` converts to one. */
function buildNumberSchema(valueSchema: z.ZodNumber, parseText: (text: string) => number) {
  return z
    .union([z.number(), z.string()])
    .transform((value) => (typeof value === 'string' ? parseText(value) : value))
    .pipe(valueSchema);
}

const reasonSchema = buildSingleLineSchema(LIMITS.correctionReasonLength).nullish();
const powerSchema = buildNumberSchema(spotFieldSchemas.powerCombustionKw.unwrap(), parsePower);

function buildProposalSchema<Field extends CorrectionField, Value extends z.ZodType>(field: Field, newValue: Value) {
  return z.object({ field: z.literal(field), newValue, reason: reasonSchema });
}

/** The rules of a proposal, for the sheet and the API. Each value follows the rules of the spot form. */
export const correctionProposalSchema = z.discriminatedUnion('field', [
  buildProposalSchema('brandId', brandIdSchema).extend({ newModelName: spotFieldSchemas.modelName.optional() }),
  buildProposalSchema('modelName', spotFieldSchemas.modelName.unwrap().min(1, 'Choose a model')),
  buildProposalSchema('trim', spotFieldSchemas.trim.unwrap().min(1, 'Enter a trim')),
  buildProposalSchema('year', buildNumberSchema(spotFieldSchemas.year.unwrap(), parseYear)),
  buildProposalSchema('colour', spotFieldSchemas.colour.unwrap().min(1, 'Enter a colour')),
  buildProposalSchema('powerCombustionKw', powerSchema),
  buildProposalSchema('powerElectricKw', powerSchema),
]);
export type CorrectionProposal = z.infer<typeof correctionProposalSchema>;

/** Formats a stored value as users read it. `modelName` is the model that goes with a brand. */
export function formatCorrectionValue(field: CorrectionField, value: string, modelName: string | null = null): string {
  if (field === 'brandId') return modelName === null ? getBrandName(value) : `${getBrandName(value)} ${modelName}`;
  if (field === 'powerCombustionKw' || field === 'powerElectricKw') return formatPower(Number(value));
  return value;
}

function buildComparisonKey(field: CorrectionField, value: string | number, brandId: string): string {
  if (field === 'modelName') return resolveModel(brandId, String(value)).modelKey;
  return foldText(formatCorrectionValue(field, String(value))).replace(/[\s-]/g, '');
}

/** Returns true when the proposed value reads as the current one, apart from case, accents, spaces and hyphens. */
export function isUnchangedValue(spot: CorrectableValues, { field, newValue }: CorrectionProposal): boolean {
  const currentValue = spot[field];
  if (currentValue === null) return false;
  return buildComparisonKey(field, currentValue, spot.brandId) === buildComparisonKey(field, newValue, spot.brandId);
}

export function formatUnchangedMessage(field: CorrectionField): string {
  return `The spot already has this ${CORRECTION_FIELD_LABELS[field].toLowerCase()}`;
}

export function evaluateVotes({ yesVoteCount, noVoteCount }: VoteCounts): 'supported' | 'opposed' | 'undecided' {
  if (yesVoteCount + noVoteCount < CORRECTION_QUORUM || yesVoteCount === noVoteCount) return 'undecided';
  return yesVoteCount > noVoteCount ? 'supported' : 'opposed';
}
