import type { BrandDefinition } from '../brandDefinition';

export const OTHER_EUROPEAN_BRANDS: BrandDefinition[] = [
  { name: 'Adria', tier: 'common', aliases: ['Adria Mobil'], models: { common: 'Compact, Coral, Matrix, Twin' } },
  { name: 'Burton', tier: 'uncommon', models: { uncommon: 'Sport' } },
  {
    name: 'Cupra',
    tier: 'common',
    models: { common: 'Ateca, Born, Formentor, Leon, Raval, Tavascan, Terramar' },
    trims: { Formentor: { rare: 'VZ5' } },
  },
  {
    name: 'Dacia',
    tier: 'common',
    models: { common: 'Bigster, Dokker, Duster, Jogger, Lodgy, Logan, Sandero, Spring' },
  },
  { name: 'DAF', tier: 'uncommon', models: { uncommon: '33, 44, 46, 55, 66, 600, Daffodil' } },
  { name: 'Donkervoort', tier: 'epic', models: { epic: 'D8, D8 GTO, F22, P24 RS, S7, S8' } },
  { name: 'Hispano-Suiza', tier: 'legendary', models: { legendary: 'Carmen, H6' } },
  {
    name: 'Koenigsegg',
    tier: 'legendary',
    models: { legendary: 'Agera, CC8S, CC850, CCR, CCX, Gemera, Jesko, One:1, Regera' },
  },
  { name: 'KTM', tier: 'epic', models: { epic: 'X-Bow' } },
  {
    name: 'Lada',
    tier: 'uncommon',
    aliases: ['Lada-VAZ', 'VAZ'],
    models: { uncommon: '2101, 2105, 2107, Niva, Samara' },
  },
  { name: 'Nekaf', tier: 'uncommon', models: { uncommon: 'M38A1' } },
  {
    name: 'Polestar',
    tier: 'common',
    models: { common: 'Polestar 2|2, Polestar 3|3, Polestar 4|4', uncommon: 'Polestar 5|5', epic: 'Polestar 1|1' },
  },
  { name: 'Praga', tier: 'legendary', models: { legendary: 'Bohema, R1' } },
  { name: 'Puch', tier: 'uncommon', aliases: ['Steyr-Puch'], models: { uncommon: '500, G, Haflinger, Pinzgauer' } },
  { name: 'Rimac', tier: 'legendary', models: { legendary: 'Concept One, Nevera' } },
  {
    name: 'Saab',
    tier: 'common',
    models: { common: '9-3, 9-5, 900, 9000', uncommon: '9-7X, 90, 95 Estate, 96, 99', rare: '9-4X, Sonett' },
    trims: { '9-3': { uncommon: 'Aero', rare: 'Viggen, Turbo X' }, '900': { uncommon: 'Turbo, Cabriolet' } },
  },
  {
    name: 'SEAT',
    tier: 'common',
    models: {
      common: 'Alhambra, Altea, Arona, Arosa, Ateca, Córdoba, Exeo, Ibiza, Leon, Marbella, Mii, Tarraco, Toledo',
    },
    trims: { Leon: { uncommon: 'Cupra' } },
  },
  {
    name: 'Škoda',
    tier: 'common',
    models: {
      common: `Citigo, Elroq, Enyaq, Fabia, Favorit, Felicia, Kamiq, Karoq, Kodiaq, Octavia, Rapid, Roomster, Scala,
        Superb, Yeti`,
      uncommon: '110 R, 120, 1000 MB',
    },
  },
  { name: 'Spyker', tier: 'epic', models: { epic: 'C8', legendary: 'C12' } },
  { name: 'Tatra', tier: 'rare', models: { rare: '603, 613, T87' } },
  { name: 'Togg', tier: 'uncommon', models: { uncommon: 'T10F, T10X' } },
  { name: 'UAZ', tier: 'uncommon', models: { uncommon: '452|Bukhanka, 469' } },
  {
    name: 'Volvo',
    tier: 'common',
    models: {
      common: `240, 340, 360, 440, 460, 740, 850, 940, 960, C30, C40, C70, EC40, ES90, EX30, EX40, EX60, EX90, S40,
        S60, S70, S80, S90, V40, V50, V60, V70, V90, XC40, XC60, XC70, XC90`,
      uncommon: '66, 140, 164, 260, 480, 760, 780, Amazon, Duett, PV444, PV544',
      rare: '262C, P1800',
    },
    trims: {
      '850': { uncommon: 'T-5', rare: 'R, T-5R' },
      S60: { uncommon: 'R, Polestar' },
      V60: { uncommon: 'Polestar' },
      V70: { uncommon: 'R' },
    },
  },
  { name: 'Zastava', tier: 'uncommon', aliases: ['Yugo'], models: { uncommon: '750, Koral' } },
  { name: 'Zenvo', tier: 'legendary', models: { legendary: 'Aurora, ST1, TSR-S' } },
];
