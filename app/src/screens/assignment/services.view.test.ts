import type { ServiceRecord } from '@social-care-shift/core';
import { i18n } from '../../i18n';
import { describeQuantity, hasStepper, checklistLines, stepsFrom } from './services.view';

const WASH = { code: 'LK 2', label: 'Partial wash', unit: 'flat', maxQuantity: 1 } as const;
const INSULIN = { code: '032301', label: 'Insulin', unit: 'count', maxQuantity: 3 } as const;
const COMPANY = { code: 'LK 31', label: 'Company', unit: 'minutes', maxQuantity: 42 } as const;
const CATALOGUE = [WASH, INSULIN, COMPANY];

const recorded = (code: string, quantity: number) => ({ code, quantity }) as ServiceRecord;

afterEach(() => i18n.changeLanguage('en'));

test('planned services come first and unticked, and unplanned ones follow', () => {
  const planned = [
    { code: '032301', quantity: 1 },
    { code: 'LK 31', quantity: 15 },
  ];
  expect(checklistLines(planned, [recorded('LK 2', 1), recorded('032301', 2)], CATALOGUE)).toEqual([
    { item: INSULIN, detail: '032301 · max. 3', quantity: 2, whenTicked: 1 },
    { item: COMPANY, detail: 'LK 31 · 15 min planned', quantity: undefined, whenTicked: 15 },
    { item: WASH, detail: 'LK 2 · flat · unplanned', quantity: 1, whenTicked: 1 },
  ]);
});

test('a code that the catalogue lacks is shown by its code', () => {
  const [line] = checklistLines([{ code: 'LK 99', quantity: 2 }], [], CATALOGUE);
  expect(line).toMatchObject({ item: { label: 'LK 99' }, whenTicked: 2 });
});

test('a code that is planned twice has one line', () => {
  const twice = { code: 'LK 2', quantity: 1 };
  expect(checklistLines([twice, twice], [], CATALOGUE)).toHaveLength(1);
});

test.each([
  [INSULIN, 1, undefined, 2],
  [INSULIN, 3, 2, undefined],
  [INSULIN, 7, 3, undefined],
  [COMPANY, 5, undefined, 10],
  [COMPANY, 12.5, 10, 15],
  [COMPANY, 40, 35, 42],
  [COMPANY, 42, 40, undefined],
])('%#: the stepper stays above 0 and within the maximum', (item, quantity, less, more) => {
  expect(stepsFrom(item, quantity)).toEqual({ less, more });
});

test('only a quantity that can vary has a stepper', () => {
  const items = [WASH, { ...INSULIN, maxQuantity: 1 }, INSULIN, COMPANY];
  expect(items.map(hasStepper)).toEqual([false, false, true, true]);
});

test('a flat service planned twice says so, and can be lowered', () => {
  const item = { ...WASH, maxQuantity: 2 };
  expect(checklistLines([{ code: 'LK 2', quantity: 2 }], [], [item])).toMatchObject([
    { detail: 'LK 2 · flat · 2 × planned', whenTicked: 2 },
  ]);
  expect(hasStepper(item)).toBe(true);
  expect(stepsFrom(item, 2)).toEqual({ less: 1, more: undefined });
});

test('a tick keeps its unit when plan and catalogue change theirs', () => {
  const errand = { ...COMPANY, label: 'Errand', unit: 'count' } as const;
  const tick = { ...recorded('LK 31', 15), label: 'Company', unit: 'minutes' } as const;
  expect(checklistLines([{ ...errand, quantity: 2 }], [tick], [errand])).toMatchObject([
    { item: { label: 'Company', unit: 'minutes' }, detail: 'LK 31 · max. 15 min', quantity: 15 },
  ]);
});

test('a planned service that the catalogue no longer offers has its label and unit', () => {
  const planned = { code: 'X1', quantity: 45, label: 'Walk', unit: 'minutes' } as const;
  expect(checklistLines([planned], [], CATALOGUE)).toMatchObject([
    { item: { label: 'Walk', unit: 'minutes' }, detail: 'X1 · 45 min planned', whenTicked: 45 },
  ]);
});

test('German writes a decimal comma', async () => {
  await i18n.changeLanguage('de');
  expect(describeQuantity(COMPANY, 12.5)).toBe('12,5 min');
});
