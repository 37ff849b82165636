import { findBrand, findModel, type CatalogModel, type CatalogTrim } from './catalog';
import { buildNameKey, containsName, splitTokens } from './nameKeys';

/** Styling packages borrow the name of a performance trim: a Golf R-Line is no Golf R. */
const STYLING_PACKAGE_PATTERN = /\b([a-z]+[\s-]?line|(m|gr)[\s-]?sport)\b/gi;

/** Shorter trims, such as `R` and `GT`, say nothing about the model. */
const MIN_IDENTIFYING_TRIM_LENGTH = 3;

export interface LeadingModelMatch {
  model: CatalogModel;
  /** The lower-case tokens after the model's name, separated by spaces. */
  remainingText: string;
}

/** Finds the model with the longest name that `text` starts with: `911 GT3 RS` starts with the model `911`. */
export function findLeadingModel(brandId: string, text: string): LeadingModelMatch | undefined {
  const tokens = splitTokens(text);
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount -= 1) {
    const model = findModel(brandId, tokens.slice(0, tokenCount).join(''));
    if (model) return { model, remainingText: tokens.slice(tokenCount).join(' ') };
  }
  return undefined;
}

/** Finds the trim of `model` with the longest name that `text` contains. */
export function findTrim(model: CatalogModel, text: string): CatalogTrim | undefined {
  const trimText = text.replace(STYLING_PACKAGE_PATTERN, ' ');
  return model.trims
    .filter((trim) => containsName(trimText, trim.name))
    .sort((first, second) => buildNameKey(second.name).length - buildNameKey(first.name).length)[0];
}

/** Finds the model when `text` starts with a trim that only one model has: `GT3 RS` is a 911, `C63 AMG` a C-Class. */
export function findModelByTrim(brandId: string, text: string): CatalogModel | undefined {
  const tokens = splitTokens(text).filter((token) => token !== 'amg');
  const leadingKeys = tokens.map((_token, index) => tokens.slice(0, index + 1).join(''));
  const trimKeys = leadingKeys.filter((key) => key.length >= MIN_IDENTIFYING_TRIM_LENGTH);
  const models = (findBrand(brandId)?.models ?? []).filter((model) =>
    model.trims.some((trim) => trimKeys.includes(buildNameKey(trim.name))),
  );
  return models.length === 1 ? models[0] : undefined;
}
