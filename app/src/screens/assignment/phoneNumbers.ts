const AREA_CODE = /(?:(?:\+|00)\d{1,3} ?(?:\(0\) ?)?|\(?0)\d{1,5}\)?(?: ?[/-] ?| )?/;
const HOUR = /(?:[01]?\d|2[0-4])/;
/** Figures that follow a number and are no part of it. */
const OTHER_FIGURE = [
  /\d\d?[.:]\d\d?\b/, // 08:00, 6.1.
  new RegExp(`${HOUR.source}(?:-[\\d.:]+)? ?(?:uhr|h|pm|o.clock)\\b`), // 8 Uhr, 8-12 h
  /\d[ -]?(?:x|mal|times)\b/, // 2x
  /(?<=\d{6}\D+)0[1-9]\d(?: ?\d){5}/, // a second number
]
  .map(({ source }) => source)
  .join('|');
const GROUP = `(?!${OTHER_FIGURE})\\d+`;
/** It takes every group and has no condition at its end, which a shorter match could satisfy. */
const PHONE_NUMBER = new RegExp(
  `(?<!\\d[.,:]?)${AREA_CODE.source}${GROUP}(?:(?: ?- ?| )${GROUP})*`,
  'gi',
);
/** The number may go on, or its last group may belong to the text after it. */
const UNCLEAR_ENDS = [
  { end: /\d$/, after: /^(?:\w|[.:]\d| ?\/ ?[1-9])/ }, // 23125/123
  { end: new RegExp(` ${HOUR.source}$`), after: /^ (?:am\b(?! [A-Z])|(?:bis|to|-) ?\d)/ }, // 12 bis 18 Uhr
  { end: /(?!^)\d{6}-? [\d -]+$/, after: /^\.? ?[a-zäöü]/i }, // 0231 123456 - 3. Stock
];
const DATE = /^\d\d[/-]\d\d[/-]\d\d/;
const DIALLABLE = /^\+?\d{8,15}$/;

export interface PhoneNumber {
  /** As it is written in the text. */
  written: string;
  /** Digits alone, after a plus if there was one. */
  dialled: string;
}

/**
 * The numbers that a mobile phone can dial, which are those with an area code. Each comes once.
 * One whose end is unclear is left out, since no button is better than a wrong call.
 */
export function phoneNumbersIn(text: string): PhoneNumber[] {
  const plain = text.replace(/[^\S\n]+/g, ' ').replace(/[\u2010-\u2015]/g, '-');
  const numbers = new Map<string, PhoneNumber>();
  for (const { 0: match, index } of plain.matchAll(PHONE_NUMBER)) {
    const rest = plain.slice(index + match.length);
    if (UNCLEAR_ENDS.some(({ end, after }) => end.test(match) && after.test(rest))) continue;
    const written = match.includes(')') ? match : match.replace('(', '');
    const dialled = written.replace(/\(0\)|[^\d+]/g, '');
    if (DIALLABLE.test(dialled) && !DATE.test(written)) numbers.set(dialled, { written, dialled });
  }
  return [...numbers.values()];
}
