export const LISTS = [
  'employees',
  'clients',
  'catalogue',
  'tours',
  'assignments',
  'tasks',
  'threads',
] as const;
export type List = (typeof LISTS)[number];

/** The lists that can come as CSV, and how a file's name tells each. */
const IN_FILE_NAME = {
  employees: /employee|mitarbeiter/i,
  clients: /client|klient/i,
  catalogue: /catalog|katalog/i,
  assignments: /assignment|eins(a|ä|ae)tz/i,
};
export type CsvList = keyof typeof IN_FILE_NAME;
export const CSV_LISTS = Object.keys(IN_FILE_NAME) as CsvList[];

export function listNamedBy(path: string): CsvList | undefined {
  const name = path.normalize().split(/[\\/]/).pop() ?? '';
  const [list, another] = CSV_LISTS.filter((each) => IN_FILE_NAME[each].test(name));
  return another ? undefined : list;
}

export function perList<Value>(valueFor: (list: List) => Value): Record<List, Value> {
  return Object.fromEntries(LISTS.map((list) => [list, valueFor(list)])) as Record<List, Value>;
}
