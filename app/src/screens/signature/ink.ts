import { LIMITS, toStrokesSvg } from '@social-care-shift/core';
import simplify from 'simplify-js';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** All that was drawn. Its box is fixed by the first stroke, so turning the phone changes nothing. */
export interface Ink {
  box: Size;
  path: string;
}

/** Dark ink on white paper in both themes, as the office will print it. */
export const PAPER = { ground: '#ffffff', line: '#cbd5e1', hint: '#475569' };
export const SHORTEST_STROKE = 8;

const BOX_WIDTH = 600;
const BOX_HEIGHTS = { min: 240, max: 480 };
/** A third of the line's width. */
const TOLERANCE = 1;
const CORNER_RADIUS = 7;

/** The box for a blank pad: as near to the pad's shape as still prints well. */
export function boxFor(pad: Size): Size {
  const height = Math.round((BOX_WIDTH * pad.height) / pad.width);
  return { width: BOX_WIDTH, height: Math.min(Math.max(height, BOX_HEIGHTS.min), BOX_HEIGHTS.max) };
}

/** Adds as much of a stroke as fits. A tap counts only beside a stroke, as the dot on an i. */
export function addToInk(ink: Ink | undefined, box: Size, pieces: Point[][]): Ink | undefined {
  if (!ink && !hasMoved(pieces.flat())) return undefined;
  return pieces.reduce(
    (drawn, points) => {
      const added = { box, path: drawn.path + toPath(points) };
      return svgOf(added).length > LIMITS.strokesSvgLength ? drawn : added;
    },
    ink ?? { box, path: '' },
  );
}

export function svgOf({ box, path }: Ink): string {
  return toStrokesSvg(box, path);
}

function hasMoved(points: Point[]): boolean {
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

/** Whole numbers are short, and as relative steps they add up without drift. */
function snap({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}

function command(letter: string, origin: Point, points: Point[]): string {
  const numbers = points.flatMap(({ x, y }) => [x - origin.x, y - origin.y]);
  return letter + numbers.join(' ').replace(/ -/g, '-');
}
