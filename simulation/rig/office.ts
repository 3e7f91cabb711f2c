import { MINUTE, type AssignmentPayload } from '@social-care-shift/core';
import type { FeedEvent, FeedPage } from '../../server/office/feed/schema';
import type { Flag } from '../../server/outbox/flags';
import type { GatewayProcess } from './gateway';
import { PASSWORD, plannedVisit, type CarerId, type PlannedVisit } from './plan';

export interface OfficeRecord {
  employeeId: string;
  payload: AssignmentPayload;
  flags: Flag[];
}

/** The back-office system. It uses the public routes alone. */
export class Office {
  readonly visits = new Map<string, PlannedVisit>();
  private taskCount = 0;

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
    const id = `task-${++this.taskCount}`;
    await this.import({ tasks: [{ id, employeeId, title: 'Collect the prescription' }] });
  }

  /** Setting a password ends the employee's sessions. */
  async endSessions(employeeId: CarerId): Promise<void> {
    await this.call(`/office/employees/${employeeId}/password`, { password: PASSWORD });
  }

  async feed(after = ''): Promise<FeedEvent[]> {
    const { events, cursor } = await this.call<FeedPage>(`/office/feed?limit=1000&after=${after}`);
    return events.length > 0 ? [...events, ...(await this.feed(cursor))] : [];
  }

  async records(visitId: string): Promise<OfficeRecord[]> {
    return (await this.call<{ records: OfficeRecord[] }>(`/office/assignments/${visitId}`)).records;
  }

  private async call<Result>(url: string, payload?: object): Promise<Result> {
    const { status, body } = await this.gateway.answer({
      method: payload ? 'POST' : 'GET',
      url,
      payload,
      headers: { authorization: `Bearer ${this.key}` },
    });
    if (status !== 200) throw new Error(`${url} answered ${status}: ${body}`);
    return JSON.parse(body) as Result;
  }
}
