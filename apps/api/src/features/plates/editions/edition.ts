/** The years are those of first admission. Power is that of the combustion engine. */
export type Edition = [name: string, firstYear: number, lastYear: number, powerKw: number, displacementCc: number];

/** Editions by catalog model id. Editions that share their figures are all listed, so that neither is guessed. */
export type EditionTable = Record<string, Edition[]>;
