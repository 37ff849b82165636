import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { boxSchema, type Box } from '@carspotting/domain/photoEdits';
import { z } from 'zod';
import { MAIN_GARAGE_SIZE, resolveBrandId, type DemoCar, type DemoPhoto } from './demoCar';

const MAX_MAIN_GARAGE_CARS_PER_BRAND = 5;

/** Combustion and electric kW by model and trim. `photos.json` has no power. */
const POWER_BY_NAME: Record<string, [number, number?]> = {
  '488 Pista': [530],
  '718 Cayman GT4 RS': [368],
  '911 GT3 RS': [386],
  '911 GT3 Touring': [375],
  '911 Turbo S': [478],
  'Aventador S': [544],
  'Huracán EVO RWD': [449],
  'Huracán EVO Spyder': [470],
  'M4 Competition': [375],
  'SF90 Stradale': [574, 162],
  Chiron: [1103],
  F40: [352],
  F50: [382],
  LaFerrari: [588, 120],
};

const photoLabelSchema = z.object({
  file: z.string(),
  brand: z.string(),
  model: z.string().nullable().default(null),
  trim: z.string().nullable().default(null),
  year: z.int().nullable().default(null),
  colour: z.string().nullable().default(null),
  kind: z.string().default('exterior'),
  box: boxSchema,
  sameCarGroup: z.string().nullable().default(null),
});
type PhotoLabel = z.infer<typeof photoLabelSchema>;

/** Returns crops of the left and the right part of the car in `box`. */
function calculateCloseUpCrops(box: Box): Box[] {
  const w = box.w * 0.6;
  return [box.x, box.x + box.w - w].map((x) => ({ ...box, x, w }));
}

function buildDirectoryCar(directory: string, cover: PhotoLabel, allLabels: PhotoLabel[]): DemoCar {
  const { brand, model, trim, year, colour, sameCarGroup } = cover;
  const otherLabels = allLabels.filter(
    (label) => label !== cover && sameCarGroup && label.sameCarGroup === sameCarGroup,
  );
  const [powerCombustionKw, powerElectricKw] = POWER_BY_NAME[trim ? `${model} ${trim}` : `${model}`] ?? [];

  async function loadPhoto({ file, box }: PhotoLabel): Promise<DemoPhoto> {
    return { content: await readFile(path.join(directory, file)), focusBox: box };
  }

  return {
    fields: {
      brandId: resolveBrandId(brand),
      modelName: model,
      trim,
      year,
      colour: colour && colour.charAt(0).toUpperCase() + colour.slice(1),
      powerCombustionKw,
      powerElectricKw,
    },
    async loadPhotos({ hasCloseUps }) {
      const coverPhoto = await loadPhoto(cover);
      const crops = hasCloseUps ? calculateCloseUpCrops(cover.box) : [];
      const closeUps = crops.map((crop) => ({ content: coverPhoto.content, focusBox: null, crop }));
      return [coverPhoto, ...(await Promise.all(otherLabels.map(loadPhoto))), ...closeUps];
    },
  };
}

/** Selects one exterior photo of each car, and the photos whose model is unknown. */
function selectCovers(labels: PhotoLabel[]): PhotoLabel[] {
  const candidates = labels.filter(({ kind, model }) => kind === 'exterior' || model === null);
  return candidates.filter(
    (label) => !label.sameCarGroup || label === candidates.find((other) => other.sameCarGroup === label.sameCarGroup),
  );
}

/** Selects the newest cars of the most pictured brands, alternating between brands, and one unknown model. */
function selectMainGarage(covers: PhotoLabel[]): PhotoLabel[] {
  const newestFirst = [...covers].sort((first, second) => (second.year ?? 0) - (first.year ?? 0));
  const brandGroups = [...new Set(covers.map(({ brand }) => brand))]
    .map((brand) => newestFirst.filter((label) => label.brand === brand && label.model !== null))
    .sort((first, second) => second.length - first.length);
  const knownModels = brandGroups
    .flatMap((group) => group.slice(0, MAX_MAIN_GARAGE_CARS_PER_BRAND).map((label, rank) => ({ label, rank })))
    .slice(0, MAIN_GARAGE_SIZE - 1)
    .sort((first, second) => first.rank - second.rank)
    .map(({ label }) => label);
  return [...knownModels, ...covers.filter(({ model }) => model === null).slice(0, 1)];
}

/** Lists the cars that `{directory}/photos.json` describes. */
export async function listDirectoryCars(directory: string): Promise<DemoCar[]> {
  const manifest = JSON.parse(await readFile(path.join(directory, 'photos.json'), 'utf8'));
  const labels = z.object({ photos: z.array(photoLabelSchema) }).parse(manifest).photos;
  const covers = selectCovers(labels);
  const mainGarage = selectMainGarage(covers);
  const otherCovers = covers.filter((label) => !mainGarage.includes(label));
  return [...mainGarage, ...otherCovers].map((cover) => buildDirectoryCar(directory, cover, labels));
}
