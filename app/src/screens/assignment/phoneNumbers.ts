const AREA_CODE = /(?:(?:\+|00)\d{1,3} ?(?:\(0\) ?)?|\(?0)\d{1,5}\)?(?: ?[/-] ?| )?/;
/** One run of digits or a few short groups, so that "10 Uhr" after a whole number stays out of it. */
const SUBSCRIBER =
  /(?:\d{6,}|\d{5}(?: \d{3,4})?|\d{1,4}(?:[ -]\d{2,3}\b){0,3}(?:[ -]\d{4,7})?)(?:-\d{1,4})?/;
const PHONE_NUMBER = new RegExp(
  `(?<!\\d[.,:]?)${AREA_CODE.source}${SUBSCRIBER.source}(?!\\w|[.:]\\d)`,
  'g',
);
const DATE = /^\d\d[/-]\d\d[/-]\d\d/;
const FEWEST_DIGITS = 8;

export interface PhoneNumber {
  /** As it is written in the text. */
  written: string;
  /** Digits alone, after a plus if there was one. */
  dialled: string;
}

/** The numbers that a mobile phone can dial, which are those with an area code. Each comes once. */
export function phoneNumbersIn(text: string): PhoneNumber[] {
  const plain = text.replace(/[^\S\n]+/g, ' ').replace(/[\u2010-\u2015]/g, '-');
  const numbers = new Map<string, PhoneNumber>();
  for (const match of plain.match(PHONE_NUMBER) ?? []) {
    const written = match.includes(')') ? match : match.replace('(', '');
    const dialled = written.replace(/\(0\)|[^\d+]/g, '');
    if (dialled.length >= FEWEST_DIGITS && !DATE.test(written))
      numbers.set(dialled, { written, dialled });
  }
  return [...numbers.values()];
}
