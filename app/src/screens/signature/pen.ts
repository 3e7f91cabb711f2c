import { distance, hasMoved, type Point, type Size } from './ink';

/** A long stroke is drawn in pieces, so that a frame never redraws more than this. */
const POINTS_PER_PIECE = 64;
const SHORTEST_STEP = 1;

export interface PenListener {
  /** The piece under the pen has changed. It is empty once the pen is lifted. */
  onDraw(points: Point[]): void;
  /** A piece is full, and the stroke goes on. */
  onPiece(points: Point[]): void;
  onStroke(pieces: Point[][]): void;
}

export interface Pen {
  press(touchId: string, point: Point): void;
  move(touchId: string, point: Point): void;
  /** Without a touch, whichever is down: the system has taken the gesture away. */
  lift(touchId?: string): void;
}

/** Follows one touch at a time. Points are in the coordinates of `box`. */
export function createPen(box: Size, { onDraw, onPiece, onStroke }: PenListener): Pen {
  let stroke: { touchId: string; pieces: Point[][]; points: Point[]; writing: boolean } | undefined;

  return {
    press(touchId, point) {
      // A resting hand gives way to the finger that writes, but never the other way round.
      if (stroke?.writing || distance(point, clampTo(box, point)) > 0) return;
      stroke = { touchId, pieces: [], points: [point], writing: false };
      onDraw(stroke.points);
    },

    move(touchId, target) {
      if (stroke?.touchId !== touchId) return;
      const point = clampTo(box, target);
      const previous = stroke.points[stroke.points.length - 1];
      if (previous && distance(previous, point) < SHORTEST_STEP) return;

      stroke.points = [...stroke.points, point];
      stroke.writing ||= hasMoved(stroke.points);
      if (stroke.points.length >= POINTS_PER_PIECE) {
        onPiece(stroke.points);
        stroke.pieces.push(stroke.points);
        stroke.points = [point];
      }
      onDraw(stroke.points);
    },

    lift(touchId = stroke?.touchId) {
      if (!stroke || stroke.touchId !== touchId) return;
      onStroke([...stroke.pieces, stroke.points]);
      stroke = undefined;
      onDraw([]);
    },
  };
}

function clampTo(box: Size, { x, y }: Point): Point {
  return {
    x: Math.min(Math.max(x, 0), box.width),
    y: Math.min(Math.max(y, 0), box.height),
  };
}
