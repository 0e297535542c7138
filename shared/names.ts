const ABBREVIATIONS = /^(HUF|LLP|NRI)$/;

/** Registrars write names in capitals, which would shout on every screen and in every email. */
export const toNameCase = (name: string): string =>
  /\p{Ll}/u.test(name)
    ? name
    : name.replace(/\p{L}+/gu, (word) => (ABBREVIATIONS.test(word) ? word : word[0] + word.slice(1).toLowerCase()));
