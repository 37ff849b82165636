import { ART_CAR_ROWS, DRAWINGS, PAINTS, type ArtCarRow } from './artCarRows';
import { ART_SIZE, DETAIL_NAMES, renderCarPhoto, renderDetailPhoto } from './artRendering';
import { resolveBrandId, type DemoCar } from './demoCar';

function buildArtCar([drawingName, colour, year, trim, powerCombustionKw, powerElectricKw]: ArtCarRow): DemoCar {
  const { brandName, modelName, box } = DRAWINGS[drawingName];
  const [x, y, w, h] = box;
  const { width, height } = ART_SIZE;
  const focusBox = { x: x / width, y: y / height, w: w / width, h: h / height };

  return {
    fields: {
      brandId: resolveBrandId(brandName),
      modelName: year ? modelName : null,
      trim: trim ?? null,
      year: year ?? null,
      colour,
      powerCombustionKw,
      powerElectricKw,
    },
    async loadPhotos({ backdropName, hasCloseUps }) {
      const photos = [{ content: await renderCarPhoto(drawingName, PAINTS[colour], backdropName), focusBox }];
      const closeUps = await Promise.all(
        (hasCloseUps ? DETAIL_NAMES : []).map((detailName) => renderDetailPhoto(detailName, PAINTS[colour])),
      );
      return [...photos, ...closeUps.map((content) => ({ content, focusBox: null }))];
    },
  };
}

/** Lists the cars that are pictured with the project's own artwork. */
export function listArtCars(): DemoCar[] {
  return ART_CAR_ROWS.map(buildArtCar);
}
