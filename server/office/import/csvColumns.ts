import { UnreadableLine, type Line } from './csvTable';
import type { CsvList } from './listNames';
import { fieldsOf } from './schema';
import { plainName, unknownName } from './unknownNames';

/** Each column, with the other names that it goes by. */
const OF_ASSIGNMENTS: Record<string, string[]> = {
  id: ['Nr', 'Nummer'],
  date: ['Datum'],
  start: ['Beginn', 'Anfang', 'von'],
  end: ['Ende', 'bis'],
  client: ['Klient', 'Klientin', 'Kunde', 'Patient', 'clientId'],
  carer: ['Mitarbeiter', 'Mitarbeiterin', 'Pflegekraft', 'ownerEmployeeId'],
  services: ['Leistungen', 'Leistung', 'plannedServices'],
  tour: [],
  notes: ['Hinweise', 'Hinweis', 'Notizen', 'Notiz', 'Bemerkungen', 'Bemerkung'],
  cancelled: ['storniert', 'abgesagt', 'canceled'],
  reassign: [],
};
const NEEDED_OF_ASSIGNMENTS = ['id', 'date', 'start', 'end', 'client', 'carer', 'services'];

/** The columns of a list in CSV. Except for assignments, they are its JSON fields. */
export class Columns {
  private readonly spellings: [spelling: string, column: string][];
  private readonly byPlainName: Map<string, string>;
  private readonly needed: string[];

  constructor(list: CsvList) {
    const { all, needed } =
      list === 'assignments'
        ? { all: Object.keys(OF_ASSIGNMENTS), needed: NEEDED_OF_ASSIGNMENTS }
        : fieldsOf(list);
    this.needed = needed;
    this.spellings = all.flatMap((column) =>
      [column, ...(OF_ASSIGNMENTS[column] ?? [])].map((name): [string, string] => [name, column]),
    );
    this.byPlainName = new Map(this.spellings.map(([name, column]) => [plainName(name), column]));
  }

  knows = (title: string): boolean => this.byPlainName.has(plainName(title));

  explainUnknown(title: string): string {
    return unknownName(
      'column',
      title,
      this.spellings.map(([name]) => name),
    );
  }

  /** Of the first lines, the one with the most column names. What stands above it is a title. */
  headerAmong(lines: Line[]): Line {
    const scores = lines.slice(0, 100).map(({ cells }) => cells.filter(this.knows).length);
    const header = lines[scores.indexOf(Math.max(1, ...scores))];
    if (header) return header;
    throw new UnreadableLine(1, `There is no header. It needs: ${this.needed.join(', ')}.`);
  }

  positionsIn({ number, cells }: Line): Map<string, number> {
    const positions = new Map<string, number>();
    for (const [position, title] of cells.entries()) {
      const column = this.byPlainName.get(plainName(title));
      if (!column) continue;
      const twin = cells[positions.get(column) ?? -1];
      if (twin) throw new UnreadableLine(number, `"${twin}" and "${title}" both mean ${column}.`);
      positions.set(column, position);
    }
    const onlyCancels = positions.size === 2 && positions.has('id') && positions.has('cancelled');
    const lacking = this.needed.filter((column) => !positions.has(column));
    if (onlyCancels || lacking.length === 0) return positions;
    throw new UnreadableLine(number, `The header lacks: ${lacking.join(', ')}.`);
  }
}
