import { LIMITS, toStrokesSvg } from '@social-care-shift/core';
import simplify from 'simplify-js';

export interface Point {
  x: number;
  y: number;
}

/** All that was drawn, as the data of one SVG path. Empty until there is a stroke. */
export type Ink = string;
export const NO_INK: Ink = '';

/** Ink lives in this box whatever the pad's size, so turning the phone changes nothing. */
export const INK_BOX = { width: 600, height: 350 };

const SHORTEST_STROKE = 8;
const TOLERANCE = 0.7;
const CORNER_RADIUS = 7;
const CAPACITY = LIMITS.strokesSvgLength - toStrokesSvg(INK_BOX, NO_INK).length;

/** Adds what the pen drew. A tap counts only beside a stroke, where it is the dot on an i. */
export function addToInk(ink: Ink, points: Point[]): Ink {
  if (ink === NO_INK && !hasMoved(points)) return ink;
  const added = ink + toPath(points);
  return added.length > CAPACITY ? ink : added;
}

export function hasMoved(points: Point[]): boolean {
  const [first] = points;
  return !!first && points.some((point) => distance(first, point) >= SHORTEST_STROKE);
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Keeps the points that shape the line, and rounds each corner just enough to look written. */
export function toPath(points: Point[]): string {
  const [first, ...corners] = simplify(points, TOLERANCE, true);
  if (!first) return '';
  const last = corners.pop() ?? first;

  let at = snap(first);
  let path = command('M', { x: 0, y: 0 }, [at]);
  corners.forEach((corner, index) => {
    const entry = towards(corner, corners[index - 1] ?? first);
    const exit = towards(corner, corners[index + 1] ?? last);
    if (distance(at, entry) >= 1) {
      path += command('l', at, [entry]);
      at = entry;
    }
    path += command('q', at, [snap(corner), exit]);
    at = exit;
  });
  // A line of no length would leave a dot invisible in some viewers.
  return path + (distance(at, snap(last)) > 0 ? command('l', at, [snap(last)]) : 'l.1 0');
}

function towards(corner: Point, neighbour: Point): Point {
  const share = Math.min(0.5, CORNER_RADIUS / distance(corner, neighbour));
  return snap({
    x: corner.x + (neighbour.x - corner.x) * share,
    y: corner.y + (neighbour.y - corner.y) * share,
  });
}

/** Halves are exact in binary, so relative steps add up without drift. */
function snap({ x, y }: Point): Point {
  return { x: Math.round(x * 2) / 2, y: Math.round(y * 2) / 2 };
}

function command(letter: string, origin: Point, points: Point[]): string {
  const numbers = points.flatMap(({ x, y }) => [x - origin.x, y - origin.y]);
  return letter + numbers.join(' ').replace(/ -/g, '-');
}
