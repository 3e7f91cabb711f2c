import { LIMITS, SECOND, type Snapshot } from '@social-care-shift/core';

/** In characters of JSON, none of which takes more than three bytes. */
const LARGEST = LIMITS.batchBodyBytes / 3;

/** Twice this is still well inside a request's timeout. */
const QUICK = 5 * SECOND;

/** Learns how much the link carries in one request, so that a large batch starves no weak one. */
export class Batching {
  private allowed = LARGEST;
  /** What the last request carried, if it got through. */
  private proven = 0;

  /** As many of the first items as fit, and at least one. */
  take<Item extends Snapshot>(due: Item[]): Item[] {
    const batch: Item[] = [];
    let room = this.allowed;
    for (const item of due.slice(0, LIMITS.itemsPerBatch)) {
      room -= lengthOf([item]);
      if (room < 0 && batch.length > 0) break;
      batch.push(item);
    }
    return batch;
  }

  succeeded(batch: Snapshot[], millis: number): void {
    const length = (this.proven = lengthOf(batch));
    this.allowed = Math.min(millis < QUICK ? 2 * Math.max(this.allowed, length) : length, LARGEST);
  }

  /** Goes back to what has just worked, or else to one item, whose failure is then its own. */
  failed(batch: Snapshot[]): void {
    if (batch.length > 1) this.allowed = this.proven < lengthOf(batch) ? this.proven : 0;
    this.proven = 0;
  }
}

function lengthOf(items: Snapshot[]): number {
  return items.reduce((sum, item) => sum + JSON.stringify(item).length, 0);
}
