import { distance, SHORTEST_STROKE, type Point, type Size } from './ink';

/** A long stroke is drawn in pieces, so that a frame never redraws more than this. */
const POINTS_PER_PIECE = 64;
const SHORTEST_STEP = 1;

export interface PenListener {
  /** The piece under the pen has changed. */
  onDraw(points: Point[]): void;
  /** A piece is full, and the stroke goes on. */
  onPiece(points: Point[]): void;
  /** What was drawn so far has become a stroke, or has turned out to be the hand's. */
  onWipe(): void;
  onStroke(pieces: Point[][]): void;
}

export interface Pen {
  press(touchId: string, point: Point): void;
  move(touchId: string, point: Point): void;
  /** Without a touch, all of them: the system has taken the gesture away. */
  lift(touchId?: string): void;
  isDown(): boolean;
}

interface Trace {
  start: Point;
  pieces: Point[][];
  points: Point[];
  /** How far it has been from its start. */
  reach: number;
}

/**
 * Of the touches on the paper, the one that has gone furthest writes, and the others are the hand
 * that rests beside it. Points are in the coordinates of `box`.
 */
export function createPen(box: Size, listener: PenListener): Pen {
  const traces = new Map<string, Trace>();
  let writer: Trace | undefined;

  function writeWith(trace: Trace): void {
    writer = trace;
    listener.onWipe();
    trace.pieces.forEach((piece) => listener.onPiece(piece));
    listener.onDraw(trace.points);
  }

  return {
    isDown: () => writer !== undefined,

    press(touchId, point) {
      if (distance(point, clampTo(box, point)) > 0) return;
      const trace = { start: point, pieces: [], points: [point], reach: 0 };
      traces.set(touchId, trace);
      if (!writer || writer.reach < SHORTEST_STROKE) writeWith(trace);
    },

    move(touchId, target) {
      const trace = traces.get(touchId);
      if (!trace || !writer) return;
      const point = clampTo(box, target);
      const previous = trace.points[trace.points.length - 1];
      if (previous && distance(previous, point) < SHORTEST_STEP) return;

      trace.reach = Math.max(trace.reach, distance(trace.start, point));
      if (trace.reach >= SHORTEST_STROKE && trace.reach > writer.reach) writeWith(trace);
      trace.points = [...trace.points, point];
      if (trace.points.length >= POINTS_PER_PIECE) {
        if (trace === writer) listener.onPiece(trace.points);
        trace.pieces.push(trace.points);
        trace.points = [point];
      }
      if (trace === writer) listener.onDraw(trace.points);
    },

    lift(touchId) {
      if (touchId !== undefined && traces.get(touchId) !== writer) {
        traces.delete(touchId);
      } else if (writer) {
        listener.onStroke([...writer.pieces, writer.points]);
        listener.onWipe();
        writer = undefined;
        // What is still down is the hand, however far it slides from now on.
        traces.clear();
      }
    },
  };
}

function clampTo(box: Size, { x, y }: Point): Point {
  return {
    x: Math.min(Math.max(x, 0), box.width),
    y: Math.min(Math.max(y, 0), box.height),
  };
}
