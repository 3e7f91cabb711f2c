import { isStrokesSvg, LIMITS } from '@social-care-shift/core';
import fc from 'fast-check';
import { addToInk, boxFor, distance, svgOf, toPath, type Ink, type Point } from './ink';
import { createPen } from './pen';

const BOX = { width: 600, height: 350 };

function paper() {
  const sheet: { ink?: Ink; mostRedrawn: number } = { mostRedrawn: 0 };
  const pen = createPen(BOX, {
    onDraw: (points) => (sheet.mostRedrawn = Math.max(sheet.mostRedrawn, points.length)),
    onPiece: () => undefined,
    onWipe: () => undefined,
    onStroke: (pieces) => (sheet.ink = addToInk(sheet.ink, BOX, pieces)),
  });
  const draw = ([first, ...rest]: Point[]) => {
    pen.press('finger', first!);
    rest.forEach((point) => pen.move('finger', point));
    pen.lift('finger');
  };
  return { sheet, pen, draw, svg: () => svgOf(sheet.ink!) };
}

const at = (x: number, y: number) => ({ x, y });

/** Joined-up loops with a slight tremor, as a finger sampled 60 times a second leaves them. */
const handwriting = (count: number, loops: number) =>
  Array.from({ length: count }, (_, index) => {
    const angle = (index / count) * loops * 2 * Math.PI;
    const height = 45 + 25 * Math.sin(angle / 3);
    const x = 50 + (index / count) * 500 + 18 * Math.cos(angle) + 0.3 * Math.sin(index * 7);
    return at(x, 180 + height * Math.sin(angle) + 0.3 * Math.cos(index * 5));
  });

/** The points that a path passes through. */
function trace(path: string) {
  let pen = at(0, 0);
  return path.match(/[Mlq][^Mlq]+/g)!.map((step) => {
    const [x, y] = step
      .match(/-?[\d.]+/g)!
      .slice(-2)
      .map(Number);
    pen = step[0] === 'M' ? at(x!, y!) : at(pen.x + x!, pen.y + y!);
    return pen;
  });
}

test('a blank pad gets a box of its own shape, unless the keyboard has squeezed it', () => {
  expect(boxFor({ width: 500, height: 300 })).toEqual({ width: 600, height: 360 });
  expect(boxFor({ width: 500, height: 60 })).toEqual({ width: 600, height: 240 });
});

test('a tap, even a shaky one, is no stroke', () => {
  const { sheet, draw } = paper();
  draw([at(100, 100)]);
  draw([at(200, 100), at(202, 101), at(199, 103)]);
  expect(sheet.ink).toBeUndefined();
});

test('the dot on an i is kept once there is a stroke', () => {
  const { sheet, draw } = paper();
  draw([at(100, 100), at(100, 150)]);
  draw([at(100, 80)]);
  expect(sheet.ink?.path).toBe('M100 100l0 50M100 80l.1 0');
});

test('a pen that leaves the pad stays on its edge', () => {
  const { sheet, draw } = paper();
  draw([at(500, 100), at(900, 100)]);
  expect(sheet.ink?.path).toBe('M500 100l100 0');
});

test('a resting hand neither draws nor interrupts the writing finger', () => {
  const { sheet, pen } = paper();
  pen.press('hand', at(500, 300));
  pen.press('finger', at(100, 100));
  pen.move('finger', at(150, 100));
  pen.move('hand', at(450, 300));
  pen.press('thumb', at(20, 20));
  pen.lift('hand');
  pen.move('finger', at(200, 100));
  pen.lift('finger');
  expect(sheet.ink?.path).toBe('M100 100l100 0');
});

test('a hand that rolls as it settles gives way, and does not write as it slides along', () => {
  const { sheet, pen, draw } = paper();
  pen.press('hand', at(500, 300));
  pen.move('hand', at(480, 290));
  draw([at(100, 100), at(110, 100), at(200, 100)]);
  pen.move('hand', at(300, 300));
  draw([at(250, 100), at(250, 120)]);
  pen.lift('hand');
  expect(sheet.ink?.path).toBe('M100 100l100 0M250 100l0 20');
});

test('a hand that comes down just after the finger does not take its stroke', () => {
  const { sheet, pen } = paper();
  pen.press('finger', at(100, 100));
  pen.press('hand', at(500, 300));
  pen.move('finger', at(200, 100));
  pen.lift('finger');
  pen.lift('hand');
  expect(sheet.ink?.path).toBe('M100 100l100 0');
});

test('an interrupted stroke is kept, and the pen writes again afterwards', () => {
  const { sheet, pen, draw } = paper();
  pen.press('interrupted', at(100, 100));
  pen.move('interrupted', at(150, 100));
  pen.lift();
  draw([at(200, 100), at(200, 150)]);
  expect(sheet.ink?.path).toBe('M100 100l50 0M200 100l0 50');
});

test('a sharp corner stays sharp', () => {
  expect(toPath([at(0, 0), at(100, 0), at(100, 100)])).toBe('M0 0l93 0q7 0 7 7l0 93');
});

test('a usual signature takes 4 KB at most', () => {
  const { draw, svg } = paper();
  draw(handwriting(400, 12));
  expect(svg().length).toBeLessThanOrEqual(4096);
});

test('a signature of 2,000 points keeps its shape and redraws only a short piece', () => {
  const { sheet, draw } = paper();
  const points = handwriting(2000, 14);
  draw(points);

  const drawn = trace(sheet.ink!.path);
  const strays = drawn.filter((a) => points.every((b) => distance(a, b) > 3));
  expect(strays).toEqual([]);
  expect(distance(drawn.at(-1)!, points.at(-1)!)).toBeLessThan(1.5);
  expect(sheet.mostRedrawn).toBeLessThanOrEqual(64);
});

test('endless scribbling fills the pad but never passes the limit', () => {
  const { draw, svg } = paper();
  draw(Array.from({ length: 20_000 }, (_, index) => at((index * 97) % 600, (index * 61) % 350)));
  expect(svg().length).toBeGreaterThan(LIMITS.strokesSvgLength * 0.9);
  expect(svg().length).toBeLessThanOrEqual(LIMITS.strokesSvgLength);
});

test('whatever is drawn has the form that the gateway accepts', () => {
  const coordinate = fc.double({ min: -50, max: 700, noNaN: true });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(stroke), (strokes) => {
      const { draw, svg } = paper();
      [[at(10, 10), at(50, 50)], ...strokes].forEach(draw);
      expect(isStrokesSvg(svg())).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});
