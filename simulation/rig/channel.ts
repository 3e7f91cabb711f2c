import { SECOND } from '@social-care-shift/core';
import { never, sleep } from './time';

const TICK = 50;

/** One direction of a link. All that is under way shares its speed. */
export class Channel {
  bitsPerSecond = Infinity;
  /** The bytes that it was given so far. */
  load = 0;
  private transfers = 0;

  /** What is cut off before its last byte never arrives. */
  async carry(bytes: number, isCutOff: () => boolean): Promise<void> {
    this.load += bytes;
    if (this.bitsPerSecond === Infinity) return;
    let bits = bytes * 8;
    this.transfers++;
    while (bits > 0 && !isCutOff()) {
      await sleep(TICK);
      bits -= (this.bitsPerSecond * TICK) / SECOND / this.transfers;
    }
    this.transfers--;
    if (bits > 0) await never();
  }
}

/** As HTTP/1.1 writes them, with a first line of usual length. */
export function bytesOfHeaders(headers: object = {}): number {
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
  return 30 + lines.join('').length;
}
