/** Rewrites a trade name so that it starts with a catalog model. What follows the model becomes the trim. */
interface TradeNameRule {
  pattern: RegExp;
  replacement: string;
  /** Limits the rule to these years of first admission, for a name that two different cars have had. */
  years?: [first: number, last: number];
}

const RULES_BY_BRAND_ID: Record<string, TradeNameRule[]> = {
  'alfa-romeo': [{ pattern: /^GT ?1[36]00 JUNIOR/, replacement: 'GT JUNIOR' }],
  audi: [{ pattern: /^\d[A-Z] AUDI /, replacement: '' }],
  bmw: [
    { pattern: /^M?([1-8])[1-6]\d(?!\d)/, replacement: '$1 SERIES $&' },
    { pattern: /^[XZ] (REIHE|SERIES?)$/, replacement: '' },
    { pattern: /^I3S/, replacement: 'I3 S' },
  ],
  cadillac: [{ pattern: /^(COUPE|SEDAN) DE ?VILLE/, replacement: 'DEVILLE $1' }],
  citroen: [
    { pattern: /^(D ?S|D\d\d).*/, replacement: 'DS', years: [1955, 1976] },
    { pattern: /^(E|GRAND)[ -](C\d.*|BERLINGO|JUMPY|SPACETOURER)/, replacement: '$2' },
  ],
  delorean: [{ pattern: /^(DMC.*)?$/, replacement: 'DMC-12' }],
  fiat: [
    { pattern: /^NUOVA 500/, replacement: '500' },
    { pattern: /^500 ?L\b/, replacement: '500 LUSSO', years: [1957, 1977] },
  ],
  'mercedes-benz': [
    { pattern: /^(?:AMG )?([ABCEGRSTV]) ?\d{2,3}(?!\d)/, replacement: '$1-CLASS $&' },
    { pattern: /^AMG (?!GT)([A-Z]{2,3}) ?\d/, replacement: '$1 $&' },
    { pattern: /^E(VITO|SPRINTER|CITAN)/, replacement: '$1' },
    { pattern: /^\d{3} ?(S|SE|SEL|SEC|SD)\b/, replacement: 'S-CLASS $&' },
    { pattern: /^\d{3} ?(GE|GD)\b/, replacement: 'G-CLASS $&' },
    { pattern: /^(?!190|300)\d{3} ?SLC?\b/, replacement: 'SL $&' },
    { pattern: /^300 ?SL\b/, replacement: 'SL $&', years: [1965, Infinity] },
  ],
  mg: [{ pattern: /^(MG)?B ?GT/, replacement: 'MGB GT' }],
  mini: [
    { pattern: /^.*/, replacement: 'CLASSIC $&', years: [1959, 2000] },
    { pattern: /^(.+) (CLUBMAN|COUNTRYMAN|PACEMAN)/, replacement: '$2 $1' },
  ],
  opel: [{ pattern: /^([A-Z]{4,})-[A-DF-H]\b/, replacement: '$1' }],
  porsche: [
    { pattern: /^(930|964|993|996|997|991|992)\b/, replacement: '911 $1' },
    { pattern: /^(BOXTER|986)/, replacement: 'BOXSTER' },
  ],
  renault: [
    { pattern: /^(MEGANE|GRAND) SCENIC/, replacement: 'SCENIC' },
    { pattern: /^R ?(\d{1,2})\b/, replacement: '$1' },
  ],
  saab: [{ pattern: /^95\b/, replacement: '95 ESTATE', years: [1959, 1980] }],
  smart: [{ pattern: /^EQ (FORTWO|FORFOUR)/, replacement: '$1 EQ' }],
  toyota: [{ pattern: /^SUPRA/, replacement: 'GR SUPRA', years: [2019, Infinity] }],
  volkswagen: [
    { pattern: /^\d{6} (?=GOLF|POLO|PASSAT|JETTA|SCIROCCO)/, replacement: '' },
    { pattern: /^(1[135] ?\d{4}|1200|130[023])\b.*/, replacement: 'BEETLE' },
    { pattern: /^KOMBI/, replacement: 'TRANSPORTER KOMBI' },
  ],
  volvo: [
    { pattern: /^(?<series>14|24|74|94|96)[245]\b/, replacement: '$<series>0 $&' },
    { pattern: /^(P ?)?(12[123]|1[23]\d{3}|22[01])\b/, replacement: 'AMAZON $&' },
  ],
};

/** Applies the first rule of `brandId` that matches `tradeName`, which must not start with the brand's name. */
export function rewriteTradeName(brandId: string, tradeName: string, year: number | null): string {
  const rule = RULES_BY_BRAND_ID[brandId]?.find(
    ({ pattern, years }) =>
      pattern.test(tradeName) && (!years || (year !== null && year >= years[0] && year <= years[1])),
  );
  return rule ? tradeName.replace(rule.pattern, rule.replacement) : tradeName;
}
