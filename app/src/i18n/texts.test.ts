import * as groups from './texts';

/** Every text's key, with the placeholders that it holds. */
function outline(texts: object, path = ''): string[] {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== 'string') return outline(text, `${path}${key}.`);
    expect(text.trim()).not.toBe('');
    const placeholders = new Set(text.match(/{{.*?}}/g));
    return `${path}${key} ${[...placeholders].sort().join(' ')}`;
  });
}

describe.each(Object.entries(groups))('the %s texts', (_name, { en, de }) => {
  test('have the same keys and placeholders in German and English', () => {
    expect(outline(de).sort()).toEqual(outline(en).sort());
  });

  test('have a plural for each singular', () => {
    const keys = outline(en).map((line) => line.split(' ')[0]!);
    const stems = (form: string) =>
      keys.filter((key) => key.endsWith(form)).map((key) => key.slice(0, -form.length));
    expect(stems('_other')).toEqual(stems('_one'));
  });
});
