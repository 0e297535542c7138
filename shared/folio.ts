/** The same for every way of writing one folio: registrars space it and add `/0`, and spreadsheets drop leading zeros. */
export const folioKey = (folio: string | null | undefined): string =>
  (folio ?? '')
    .toUpperCase()
    .replace(/\s|\/\s*0+\s*$/g, '')
    .replace(/\b0+(?=\d)/g, '');

/** The number before the slash, which every way of writing a folio shares. */
export const folioStem = (folio: string): string => folioKey(folio).split('/')[0]?.replace(/^0+/, '') ?? '';
