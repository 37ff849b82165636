// Each material is SkSL that defines `shadeFrame` and `reflectLight` for the program in foilShader.ts.
import type { Rarity } from '@carspotting/domain/rarityTiers';

const MATTE = /* glsl */ `
float3 shadeFrame(float2 position, float diagonal, float shift) {
  return sampleFrameColor(diagonal) * (0.96 + 0.08 * hashPoint(floor(position * 1.5)));
}

float3 reflectLight(float2 position, float diagonal, float shift) {
  return float3(0.018 * hashPoint(floor(position * 1.5)));
}`;

const BRUSHED_METAL = /* glsl */ `
// Long horizontal scratches.
float sampleGrain(float2 position) {
  float row = floor(position.y * 1.3);
  float column = position.x / 170.0 + 9.0 * hashPoint(float2(row, 3.0));
  float left = hashPoint(float2(floor(column), row));
  return mix(left, hashPoint(float2(floor(column) + 1.0, row)), smoothstep(0.0, 1.0, fract(column)));
}

float3 shadeFrame(float2 position, float diagonal, float shift) {
  return sampleFrameColor(diagonal + 0.6 * shift) * (0.84 + 0.32 * sampleGrain(position));
}

// Brushed metal stretches a highlight across its grain.
float3 reflectLight(float2 position, float diagonal, float shift) {
  float highlight = calculateBand(position.x / SIZE.x, 0.6 + 0.7 * shift, 0.17);
  return mix(ACCENT, float3(1.0), 0.55) * (0.03 + 0.2 * highlight) * (0.25 + sampleGrain(position));
}`;

const HOLOGRAPHIC_FRAME = /* glsl */ `
float3 shadeFrame(float2 position, float diagonal, float shift) {
  float3 hologram = 0.5 + 0.5 * sampleSpectrum(3.0 * diagonal + 2.0 * shift);
  float flash = calculateBand(fract(2.0 * diagonal - shift), 0.5, 0.2);
  return mix(sampleFrameColor(diagonal + shift), hologram, 0.15 + 0.6 * flash);
}

float3 reflectLight(float2 position, float diagonal, float shift) {
  float sweep = sampleSweep(diagonal, shift);
  float3 color = mix(ACCENT, sampleSpectrum(2.5 * diagonal + shift), 0.4);
  return color * (0.03 + 0.24 * sweep) * (0.35 + sampleHatch(position));
}`;

const DIFFRACTION = /* glsl */ `
float3 shadeFrame(float2 position, float diagonal, float shift) {
  float3 hologram = 0.55 + 0.45 * sampleSpectrum(4.0 * diagonal - 3.0 * shift);
  return mix(sampleFrameColor(diagonal + shift), hologram, 0.35);
}

// Two families of bands cross and move against each other. Each band spans the spectrum.
float3 reflectLight(float2 position, float diagonal, float shift) {
  float firstPhase = fract(2.6 * (diagonal - shift) + 0.42);
  float secondPhase = fract(1.7 * ((position.x - 0.8 * position.y) / SIZE.x + shift) + 0.2);
  float3 bands = sampleSpectrum(2.6 * firstPhase) * calculateBand(firstPhase, 0.5, 0.17)
    + 0.45 * sampleSpectrum(3.0 * secondPhase + 0.3) * calculateBand(secondPhase, 0.5, 0.12);
  return (0.27 * mix(bands, bands * ACCENT, 0.3) + 0.03 * ACCENT) * (0.5 + 0.7 * sampleHatch(position));
}`;

const ETCHED_GOLD = /* glsl */ `
// Two interlaced sets of wavy rings, as on a banknote.
float sampleEtching(float2 position) {
  float2 offset = position - float2(0.8, 0.86) * SIZE;
  float wave = 7.0 * sin(16.0 * atan(offset.y, offset.x));
  float radius = length(offset);
  return smoothstep(0.8, 1.0, max(sin((radius + wave) * 0.42), sin((radius - wave) * 0.42)));
}

// At most one four-pointed star in each cell. It flashes at its own angle.
float sampleSparkle(float2 position, float shift) {
  float2 cell = floor(position / 46.0);
  float2 center = (cell + 0.3 + 0.4 * float2(hashPoint(cell + 7.0), hashPoint(cell + 19.0))) * 46.0;
  float2 offset = abs(position - center);
  float flash = pow(max(sin(TAU * (hashPoint(cell + 41.0) + 1.6 * shift)), 0.0), 14.0);
  float rays = exp(-0.9 * offset.x * offset.y) * max(1.0 - length(offset) / 13.0, 0.0);
  return step(0.45, hashPoint(cell)) * flash * (rays + 0.6 * exp(-0.45 * length(offset)));
}

float3 shadeFrame(float2 position, float diagonal, float shift) {
  float3 gold = sampleFrameColor(1.5 * diagonal + shift) * (0.9 + 0.16 * sampleHatch(position * 2.0));
  return gold + sampleSparkle(position, shift);
}

float3 reflectLight(float2 position, float diagonal, float shift) {
  float sweep = sampleSweep(diagonal, shift);
  float3 etching = ACCENT * (0.14 * sweep + sampleEtching(position) * (0.06 + 0.19 * sweep));
  return etching + float3(1.0, 0.92, 0.7) * sampleSparkle(position, shift);
}`;

export const FOIL_MATERIALS: Record<Rarity, string> = {
  common: MATTE,
  uncommon: BRUSHED_METAL,
  rare: HOLOGRAPHIC_FRAME,
  epic: DIFFRACTION,
  legendary: ETCHED_GOLD,
};
