import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Engine, Notice } from './engine';
import type { Queries } from './tables';

interface Write {
  /** Does the work, and returns what tells the caller that it is committed. */
  run: (tx: Queries) => Promise<Answer>;
  reject: (error: unknown) => void;
}

type Answer = () => void;

/** A write failed in a way that ended the whole transaction, as a full disk does on SQLite. */
class TransactionLost extends Error {
  constructor(
    readonly culprit: Write,
    cause: unknown,
  ) {
    super('A write ended the transaction that it shared.', { cause });
  }
}

/**
 * Group commit: the writes that are waiting for an organisation share one transaction, and so one
 * flush. They wait here and not at the lock, where each would keep a connection from the readers.
 */
export class Writes {
  /** How many have failed, for whatever reason. */
  failures = 0;
  /** Of the organisations that are being written to. */
  private readonly queues = new Map<string, { waiting: Write[]; drained: Promise<void> }>();
  private readonly notices = new WeakMap<Queries, Notice[]>();

  constructor(private readonly engine: Engine) {}

  get isBusy(): boolean {
    return this.queues.size > 0;
  }

  add<Result>(orgId: string, work: (tx: Queries) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: Write['run'] = async (tx) => {
        const result = await work(tx);
        return () => resolve(result);
      };
      const fail = (error: unknown): void => {
        this.failures++;
        reject(error);
      };
      this.queueOf(orgId).push({ run, reject: fail });
    });
  }

  announce(tx: Queries, notice: Notice): void {
    const notices = this.notices.get(tx);
    if (!notices) throw new Error('Only a write can announce something.');
    notices.push(notice);
  }

  async finish(): Promise<void> {
    await Promise.all([...this.queues.values()].map(({ drained }) => drained));
  }

  private queueOf(orgId: string): Write[] {
    const queue = this.queues.get(orgId);
    if (queue) return queue.waiting;
    const waiting: Write[] = [];
    this.queues.set(orgId, { waiting, drained: this.drain(orgId, waiting) });
    return waiting;
  }

  private async drain(orgId: string, waiting: Write[]): Promise<void> {
    do {
      // Not a delay: it only lets the requests that have arrived already reach the queue.
      await setImmediate();
      await this.commit(orgId, waiting.splice(0));
    } while (waiting.length > 0);
    this.queues.delete(orgId);
  }

  /** Refusals too are answered after the commit, since they may rest on what another wrote. */
  private async commit(orgId: string, group: Write[]): Promise<void> {
    const answers: Answer[] = [];
    try {
      await this.engine.transact(`organisation ${orgId}`, async (tx, notices) => {
        this.notices.set(tx, notices);
        for (const write of group) {
          answers.push(await (group.length > 1 ? runApart(write, tx, notices) : write.run(tx)));
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      if (!(error instanceof TransactionLost)) return group.forEach(({ reject }) => reject(error));
      error.culprit.reject(error.cause);
      const others = group.filter((write) => write !== error.culprit);
      await this.commit(orgId, others);
    }
  }
}

/** If it fails, its changes and its notices are taken back, and nobody else's. */
async function runApart(write: Write, tx: Queries, notices: Notice[]): Promise<Answer> {
  const earlierNotices = notices.length;
  await sql`savepoint write`.execute(tx);
  const answer = await write.run(tx).catch(async (error: unknown) => {
    notices.length = earlierNotices;
    await sql`rollback to write`.execute(tx).catch(() => {
      throw new TransactionLost(write, error);
    });
    return () => write.reject(error);
  });
  await sql`release write`.execute(tx);
  return answer;
}
