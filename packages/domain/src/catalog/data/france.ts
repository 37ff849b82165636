import type { BrandDefinition } from '../brandDefinition';

export const FRENCH_BRANDS: BrandDefinition[] = [
  { name: 'Aixam', tier: 'common', models: { common: 'City, Coupé, Crossline' } },
  {
    name: 'Alpine',
    tier: 'rare',
    aliases: ['Alpine-Renault'],
    models: { uncommon: 'A290, A390', rare: 'A110, A310, A610, GTA' },
    trims: { A110: { rare: 'S, GT, Première Edition', epic: 'R' } },
  },
  {
    name: 'Bugatti',
    tier: 'legendary',
    models: { legendary: 'Bolide, Centodieci, Chiron, Divo, EB110, Mistral, Tourbillon, Type 35, Type 57, Veyron' },
    trims: {
      Chiron: { legendary: 'Sport, Pur Sport, Super Sport' },
      Veyron: { legendary: 'Grand Sport, Grand Sport Vitesse, Super Sport' },
    },
  },
  {
    name: 'Citroën',
    tier: 'common',
    models: {
      common: `Ami, AX, Berlingo, BX, C-Crosser, C-Zero, C1, C2, C3, C3 Aircross, C3 Picasso, C4, C4 Cactus,
        C4 Picasso, C4 SpaceTourer, C4 X, C5, C5 Aircross, C5 X, C8, DS3, DS4, DS5, Jumper, Jumpy, Nemo, Saxo,
        SpaceTourer, Xantia, Xsara, Xsara Picasso, ZX`,
      uncommon: '2CV|Deux Chevaux|Eend, Acadiane, C6, CX, Dyane, GS, HY, Méhari, Visa, XM',
      rare: 'DS, ID, SM, Traction Avant',
    },
    trims: { BX: { uncommon: 'GTi', epic: '4TC' }, DS: { epic: 'Cabriolet, Chapron' }, Saxo: { uncommon: 'VTS' } },
  },
  {
    name: 'DS',
    tier: 'common',
    aliases: ['DS Automobiles'],
    models: { common: 'DS 3, DS 4, DS 5, DS 7, N°4', uncommon: 'DS 9, N°8' },
  },
  { name: 'Facel Vega', tier: 'epic', models: { epic: 'Facel II, Facellia, HK500' } },
  { name: 'Ligier', tier: 'common', models: { common: 'JS50, JS60, Myli' } },
  { name: 'Matra', tier: 'rare', aliases: ['Matra Sports'], models: { rare: '530, Bagheera, Djet, Murena, Rancho' } },
  { name: 'Panhard', tier: 'rare', models: { rare: '24, Dyna Z, PL 17' } },
  {
    name: 'Peugeot',
    tier: 'common',
    models: {
      common: `106, 107, 108, 205, 206, 206+, 207, 208, 305, 306, 307, 308, 309, 405, 406, 407, 408, 508, 605, 607,
        806, 807, 1007, 2008, 3008, 4007, 5008, Bipper, Boxer, Expert, iOn, Partner, Rifter, Traveller`,
      uncommon: '104, 203, 204, 304, 403, 404, 504, 505, 604, RCZ',
    },
    trims: {
      '106': { uncommon: 'GTi, Rallye' },
      '205': { uncommon: 'GTi, CTi, Rallye', legendary: 'Turbo 16, T16' },
      '208': { uncommon: 'GTi' },
      '308': { uncommon: 'GTi' },
      '504': { rare: 'Coupé, Cabriolet' },
    },
  },
  {
    name: 'Renault',
    tier: 'common',
    models: {
      common: `4|R4, 5|R5, 9, 11, 19, 21, Arkana, Austral, Captur, Clio, Espace, Fluence, Kadjar, Kangoo, Koleos,
        Laguna, Master, Mégane, Modus, Rafale, Safrane, Scénic, Symbioz, Talisman, Trafic, Twingo, Twizy, Zoe`,
      uncommon: '4CV, 6, 8, 12, 16, 25, Avantime, Dauphine, Estafette, Fuego, Vel Satis, Wind',
      rare: 'Caravelle, Floride, Sport Spider',
    },
    trims: {
      '5': { uncommon: 'GT Turbo, Alpine', epic: 'Turbo, Turbo 2, Turbo 3E' },
      '8': { rare: 'Gordini' },
      Clio: { uncommon: 'RS', rare: 'Williams', epic: 'V6' },
      Mégane: { uncommon: 'RS, RS Trophy', rare: 'RS Trophy-R, R26.R' },
      Twingo: { uncommon: 'RS' },
    },
  },
  { name: 'Simca', tier: 'uncommon', models: { uncommon: '1000, 1100, 1301, Aronde' } },
  { name: 'Talbot', tier: 'uncommon', models: { uncommon: 'Horizon, Samba' } },
  { name: 'Venturi', tier: 'epic', models: { epic: '400 GT, Atlantique' } },
];
