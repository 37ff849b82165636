import { findBrand } from '@carspotting/domain/catalog/catalog';
import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { buildMatchKey } from '@carspotting/domain/text';
import type { BrandSection } from './garageRows';

function filterSection(section: BrandSection, termKeys: string[]): BrandSection {
  const brandNames = [...(findBrand(section.brandId)?.aliases ?? []), section.brandName];

  function matchesCar(modelName: string | null, trims: string[]): boolean {
    const carKey = buildMatchKey([...brandNames, modelName || UNKNOWN_MODEL_LABEL, ...trims].join(' '));
    return termKeys.every((termKey) => carKey.includes(termKey));
  }

  return {
    ...section,
    modelGroups: section.modelGroups.filter((group) => matchesCar(group.modelName, group.trims)),
    queuedSpots: section.queuedSpots.filter(({ draft }) => matchesCar(draft.fields.modelName, [draft.fields.trim])),
  };
}

/** Keeps the tiles whose brand, model and trims contain every word of `searchText`, ignoring case and accents. */
export function searchBrandSections(sections: BrandSection[], searchText: string): BrandSection[] {
  const termKeys = searchText.split(/\s+/).map(buildMatchKey).filter(Boolean);
  if (termKeys.length === 0) return sections;
  return sections
    .map((section) => filterSection(section, termKeys))
    .filter((section) => section.modelGroups.length + section.queuedSpots.length > 0);
}
