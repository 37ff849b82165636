import type { BrandDefinition } from '../brandDefinition';

export const JAPANESE_BRANDS: BrandDefinition[] = [
  { name: 'Acura', tier: 'uncommon', models: { uncommon: 'Integra, MDX, RSX, TLX', epic: 'NSX' } },
  {
    name: 'Daihatsu',
    tier: 'common',
    models: {
      common: 'Charade, Cuore, Feroza, Gran Move, Materia, Move, Sirion, Terios, Trevis, YRV',
      uncommon: 'Copen',
    },
    trims: { Charade: { rare: 'GTti' } },
  },
  { name: 'Datsun', tier: 'uncommon', models: { uncommon: '120Y, 510, Cherry', rare: '240Z, 260Z, 280Z, 280ZX' } },
  {
    name: 'Honda',
    tier: 'common',
    models: {
      common: 'Accord, Civic, CR-V, CR-Z, e:Ny1, FR-V, HR-V, Insight, Jazz, Logo, Stream, ZR-V',
      uncommon: 'CRX, e, Integra, Legend, Prelude',
      rare: 'Beat, S660, S800, S2000',
      epic: 'NSX',
    },
    trims: { Civic: { uncommon: 'Type R' }, Integra: { rare: 'Type R' }, NSX: { legendary: 'Type R' } },
  },
  { name: 'Infiniti', tier: 'uncommon', models: { uncommon: 'FX, G37, Q30, Q50, Q60, Q70, QX30, QX70' } },
  { name: 'Isuzu', tier: 'common', models: { common: 'D-Max, Trooper', rare: '117 Coupé, Piazza, VehiCROSS' } },
  {
    name: 'Lexus',
    tier: 'common',
    models: {
      common: 'CT, ES, GS, IS, LBX, NX, RX, RZ, UX',
      uncommon: 'GX, LM, LS, LX, RC, SC',
      rare: 'GS F, IS F, LC, RC F',
      legendary: 'LFA',
    },
  },
  {
    name: 'Mazda',
    tier: 'common',
    models: {
      common: `Mazda2|2, Mazda3|3, Mazda5|5, Mazda6|6, Mazda6e|6e, 121, 323, 626, CX-3, CX-5, CX-6e, CX-7, CX-30, CX-60,
        CX-80, Demio, MPV, MX-30, Premacy, Tribute`,
      uncommon: '929, MX-3, MX-5|Miata, MX-6, RX-8, Xedos 6',
      rare: 'RX-3, RX-7',
      epic: 'Cosmo',
    },
    trims: { Mazda3: { uncommon: 'MPS' }, 'RX-7': { epic: 'Spirit R' } },
  },
  {
    name: 'Mitsubishi',
    tier: 'common',
    models: {
      common: `ASX, Carisma, Colt, Eclipse Cross, Galant, Grandis, i-MiEV, L200, Lancer, Outlander, Pajero,
        Space Star, Space Wagon`,
      uncommon: 'Delica, Eclipse, FTO, Starion',
      rare: '3000GT, Lancer Evolution|Lancer Evo',
    },
    trims: { 'Lancer Evolution': { epic: 'Tommi Mäkinen' } },
  },
  { name: 'Mitsuoka', tier: 'rare', models: { rare: 'Himiko, Orochi, Viewt' } },
  {
    name: 'Nissan',
    tier: 'common',
    models: {
      common: `Almera, Ariya, Cube, Juke, Leaf, Maxima, Micra, Murano, Navara, Note, NV200, Pathfinder, Patrol, Pixo,
        Primastar, Primera, Pulsar, Qashqai, Sunny, Terrano, Tiida, Townstar, X-Trail`,
      uncommon: '100NX, 200SX, 300ZX, 350Z, 370Z, Figaro, Stagea, Z',
      rare: 'GT-R, Silvia, Skyline',
    },
    trims: { '370Z': { rare: 'Nismo' }, 'GT-R': { epic: 'Nismo' }, Skyline: { epic: 'GT-R, GT-R V-Spec' } },
  },
  {
    name: 'Subaru',
    tier: 'common',
    models: {
      common: 'Crosstrek, Forester, Impreza, Justy, Legacy, Levorg, Outback, Solterra, Trezia, Tribeca, XV',
      uncommon: 'BRZ, SVX, WRX',
    },
    trims: {
      Impreza: { uncommon: 'WRX, GT Turbo', rare: 'STI, WRX STI', legendary: '22B, 22B STI' },
      WRX: { rare: 'STI' },
    },
  },
  {
    name: 'Suzuki',
    tier: 'common',
    models: {
      common: `Across, Alto, Baleno, Celerio, e Vitara, Grand Vitara, Ignis, Jimny, Kizashi, Liana, S-Cross, Samurai, Splash,
        Swace, Swift, SX4, Vitara, Wagon R|Wagon R+`,
      rare: 'Cappuccino, X-90',
    },
    trims: { Swift: { uncommon: 'Sport' } },
  },
  {
    name: 'Toyota',
    tier: 'common',
    models: {
      common: `Auris, Avensis, Aygo, Aygo X, bZ4X, C-HR, Camry, Carina, Corolla, Corolla Cross, Corolla Verso, HiAce,
        Highlander, Hilux, iQ, Paseo, Picnic, Previa, Prius, Prius+, Proace, RAV4, Starlet, Urban Cruiser, Verso,
        Verso-S, Yaris, Yaris Cross, Yaris Verso`,
      uncommon: `Celica, Crown, FJ Cruiser, GR Supra, GR Yaris, GR86, GT86, Land Cruiser, Mirai, MR2, Tacoma, Tundra`,
      rare: 'AE86, Century, Chaser, Sera, Soarer, Supra',
      legendary: '2000GT',
    },
    trims: {
      Celica: { rare: 'GT-Four' },
      Supra: { uncommon: 'GR', epic: 'RZ, Twin Turbo' },
      Yaris: { uncommon: 'GR', rare: 'GRMN' },
    },
  },
];
