import { Skia, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import type { Network } from '../../../adapters/network';
import { ApiRequestError, createResponseError } from '../../../api/apiError';
import type { Card } from '../../../services/cards/cardQueries';
import { fontAssets, fontFamilies } from '../../../ui/typography';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const CARD_FONT_FAMILIES = [fontFamilies.condensed, fontFamilies.semiBold, fontFamilies.regular];

export interface CardResources {
  thumbnail: SkImage;
  photo: SkImage;
  logo: SkImage | null;
  fonts: SkTypefaceFontProvider;
}

/** Skia's own loader sends no headers, and a photo that is not public needs the session's token. */
async function downloadBytes(network: Network, url: string, headers: Record<string, string>): Promise<Uint8Array> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await network.sendRequest(new Request(url, { headers, signal: controller.signal }));
    if (!response.ok) throw createResponseError(response.status, await response.text());
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    if (error instanceof ApiRequestError) throw error;
    throw new ApiRequestError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const fontFamily of CARD_FONT_FAMILIES) {
    const asset = await Asset.fromModule(fontAssets[fontFamily]).downloadAsync();
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(asset.localUri ?? asset.uri));
    if (!typeface) throw new Error(`The file of fontFamily=${fontFamily} is not a font`);
    fonts.registerFont(typeface, fontFamily);
  }
  return fonts;
}

export async function loadCardResources(
  card: Card,
  network: Network,
  headers: Record<string, string>,
): Promise<CardResources> {
  async function loadImage(url: string): Promise<SkImage> {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await downloadBytes(network, url, headers)));
    if (!image) throw new Error(`The response of url=${url} is not an image`);
    return image;
  }

  const [thumbnail, photo, logo] = await Promise.all([
    loadImage(card.thumbnailUrl),
    loadImage(card.photoUrl),
    card.brandLogo && loadImage(card.brandLogo.url),
  ]);
  return { thumbnail, photo, logo, fonts: await loadFonts() };
}
