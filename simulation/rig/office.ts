import { MINUTE, type AssignmentPayload } from '@social-care-shift/core';
import { parse } from 'csv-parse/sync';
import type { FeedEvent, FeedPage } from '../../server/office/feed/schema';
import type { Flag } from '../../server/outbox/flags';
import type { GatewayProcess } from './gateway';
import { PASSWORD, plannedVisit, type CarerId, type PlannedVisit } from './plan';

export interface OfficeRecord {
  employeeId: string;
  payload: AssignmentPayload;
  flags: Flag[];
}

export type Row = Partial<Record<string, string>>;

/** The back-office system. It uses the public routes alone. */
export class Office {
  readonly visits = new Map<string, PlannedVisit>();
  /** False from a restore until the plan has been sent again. */
  isPlanComplete = true;
  private readonly tasks: object[] = [];

  constructor(
    private readonly gateway: GatewayProcess,
    private readonly key: string,
  ) {}

  async import(plan: object): Promise<void> {
    await this.call('/office/import', plan);
  }

  /** Plans visits half an hour apart, and resolves to their ids. */
  async plan(owner: CarerId, count: number, from = Date.now()): Promise<string[]> {
    const assignments = Array.from({ length: count }, (_, index) =>
      plannedVisit(this.visits.size + index + 1, owner, from + index * 30 * MINUTE),
    );
    for (const visit of assignments) this.visits.set(visit.id, visit);
    await this.import({ assignments });
    return assignments.map(({ id }) => id);
  }

  async change(id: string, change: Partial<PlannedVisit>): Promise<void> {
    await this.import({ assignments: [Object.assign(this.visits.get(id) ?? {}, change)] });
  }

  async assignTask(employeeId: CarerId): Promise<void> {
    const task = {
      id: `task-${this.tasks.length + 1}`,
      employeeId,
      title: 'Collect the prescription',
    };
    this.tasks.push(task);
    await this.import({ tasks: [task] });
  }

  async sendPlanAgain(): Promise<void> {
    await this.import({ assignments: [...this.visits.values()], tasks: this.tasks });
    this.isPlanComplete = true;
  }

  /** Setting a password ends the employee's sessions. */
  async endSessions(employeeId: CarerId): Promise<void> {
    await this.call(`/office/employees/${employeeId}/password`, { password: PASSWORD });
  }

  async feed(after = ''): Promise<FeedEvent[]> {
    const page = await this.call(`/office/feed?limit=1000&after=${after}`);
    const { events, cursor } = JSON.parse(page) as FeedPage;
    return events.length > 0 ? [...events, ...(await this.feed(cursor))] : [];
  }

  /** None, if the gateway does not know the visit. */
  async records(visitId: string): Promise<OfficeRecord[]> {
    const reply = await this.call(`/office/assignments/${visitId}`, undefined, [200, 404]);
    return (JSON.parse(reply) as { records?: OfficeRecord[] }).records ?? [];
  }

  page(visitId: string): Promise<string> {
    return this.call(`/office/assignments/${visitId}/record?lang=en`);
  }

  async export(name: string): Promise<Row[]> {
    const text = await this.call(`/office/export/${name}.csv`);
    return parse<Row>(text, { bom: true, columns: true, delimiter: ';' });
  }

  private async call(url: string, payload?: object, expected = [200]): Promise<string> {
    const { status, body } = await this.gateway.answer({
      method: payload ? 'POST' : 'GET',
      url,
      payload,
      headers: { authorization: `Bearer ${this.key}` },
    });
    if (!expected.includes(status)) throw new Error(`${url} answered ${status}: ${body}`);
    return body;
  }
}
