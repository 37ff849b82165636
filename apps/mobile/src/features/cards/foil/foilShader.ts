import { CARD_BODY_RADIUS, CARD_FRAME_WIDTH, CARD_PHOTO_BOX, CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import { CARD_MATERIALS } from '@carspotting/domain/cards/cardMaterials';
import type { Rarity } from '@carspotting/domain/rarityTiers';
import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { FOIL_MATERIALS } from './foilMaterials';

/** The share of the foil's light that falls on the photo, low enough to keep the paint true. */
const PHOTO_FOIL_STRENGTH = 0.22;

const effectsByRarity = new Map<Rarity, SkRuntimeEffect>();

function formatColor(color: string): string {
  const [red, green, blue] = Skia.Color(color);
  return `float3(${red}, ${green}, ${blue})`;
}

/** Positions are in card units. The result is opaque, except over the photo, which lies below it. */
function buildShaderSource(rarity: Rarity): string {
  const { accentColor, frameColors, bodyColors } = CARD_MATERIALS[rarity];
  const frameStops = frameColors.map(
    (color, index) => `color = mix(color, ${formatColor(color)}, smoothstep(${index - 1}.0, ${index}.0, stop));`,
  );
  return /* glsl */ `
// Each component runs from -1 to 1.
uniform float2 tilt;

const float TAU = 6.2831853;
const float2 SIZE = float2(${CARD_SIZE.width}, ${CARD_SIZE.height});
const float3 ACCENT = ${formatColor(accentColor)};
const float GLARE_STRENGTH = ${rarity === 'common' ? 0.04 : 0.1};

float hashPoint(float2 point) {
  float3 mixed = fract(point.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

float calculateBand(float value, float center, float width) {
  float offset = (value - center) / width;
  return exp(-offset * offset);
}

// Diagonal bands of light, close enough for one to lie on the card at any tilt.
float sampleSweep(float diagonal, float shift) {
  return calculateBand(fract((diagonal - 0.7 * shift) / 0.6 + 0.35), 0.5, 0.21);
}

float3 sampleSpectrum(float phase) {
  return 0.5 + 0.5 * cos(TAU * (phase + float3(0.0, 0.33, 0.67)));
}

float sampleHatch(float2 position) {
  return smoothstep(0.1, 1.0, sin(0.8 * position.x - 0.4 * position.y));
}

// Mirrors the frame's gradient outside 0 to 1.
float3 sampleFrameColor(float phase) {
  float stop = ${frameColors.length - 1}.0 * (1.0 - abs(1.0 - mod(phase, 2.0)));
  float3 color = float3(0.0);
  ${frameStops.join('\n')}
  return color;
}

${FOIL_MATERIALS[rarity]}

// Negative inside the body.
float measureBodyDistance(float2 position) {
  float2 corner = abs(position - 0.5 * SIZE) - (0.5 * SIZE - ${CARD_FRAME_WIDTH + CARD_BODY_RADIUS}.0);
  return length(max(corner, 0.0)) + min(max(corner.x, corner.y), 0.0) - ${CARD_BODY_RADIUS}.0;
}

half4 main(float2 position) {
  float2 fraction = position / SIZE;
  float diagonal = dot(fraction, float2(0.55, 0.45));
  float shift = -0.42 * tilt.x - 0.26 * tilt.y;
  float glareDistance = distance(fraction, float2(0.3, 0.1) + tilt * float2(0.6, 0.7));
  float glare = GLARE_STRENGTH * calculateBand(glareDistance, 0.0, 0.45);
  float3 light = reflectLight(position, diagonal, shift);

  float3 bodyColor = mix(${formatColor(bodyColors[0])}, ${formatColor(bodyColors[1])}, diagonal);
  float4 color = float4(bodyColor + light + 0.6 * glare, 1.0);
  if (position.y > ${CARD_PHOTO_BOX.y}.0 && position.y < ${CARD_PHOTO_BOX.y + CARD_PHOTO_BOX.h}.0) {
    float3 sheen = ${PHOTO_FOIL_STRENGTH} * light + 0.6 * glare;
    color = float4(sheen, max(sheen.r, max(sheen.g, sheen.b)));
  }

  float bodyDistance = measureBodyDistance(position);
  float bevel = 1.0 + 0.14 * cos(TAU * (bodyDistance / ${CARD_FRAME_WIDTH}.0 - 0.55));
  float4 frameColor = float4(shadeFrame(position, diagonal, shift) * bevel + 1.5 * glare, 1.0);
  return half4(saturate(mix(color, frameColor, smoothstep(-0.6, 0.6, bodyDistance))));
}`;
}

/** Compiles the shader of `rarity` on first use. Its only uniform is `tilt`. */
export function getFoilEffect(rarity: Rarity): SkRuntimeEffect {
  const effect = effectsByRarity.get(rarity) ?? Skia.RuntimeEffect.Make(buildShaderSource(rarity));
  if (!effect) throw new Error(`The foil shader of rarity=${rarity} does not compile`);
  effectsByRarity.set(rarity, effect);
  return effect;
}
