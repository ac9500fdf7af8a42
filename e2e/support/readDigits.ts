import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { pixelsOf, type Pixels } from '../../dev/testing/pictures';

const FONT = '@expo-google-fonts/figtree/900Black/Figtree_900Black.ttf';
const LEAST_HEIGHT_PX = 48;
const GRID = 16;

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

function stretches(from, to, isInked) {
  const edges = range(from, to).filter((at) => isInked(at) !== isInked(at - 1));
  return edges.flatMap((edge, index) => (index % 2 === 1 ? [[edges[index - 1], edge]] : []));
}

/** The large dark shapes in the box, line by line, each sampled on a grid. */
function shapesIn({ at }: Pixels, box) {
  const isInk = (x, y) => at(Math.floor(x), Math.floor(y))[0] < 128;
  const lines = stretches(box.top, box.bottom, (y) =>
    range(box.left, box.right).some((x) => isInk(x, y)),
  );
  return lines.map((line) =>
    stretches(box.left, box.right, (x) => range(...line).some((y) => isInk(x, y))).flatMap(
      ([left, right]) => {
        const rows = range(...line).filter((y) => range(left, right).some((x) => isInk(x, y)));
        if (rows.length < LEAST_HEIGHT_PX || rows.length > 2 * LEAST_HEIGHT_PX) return [];
        const steps = range(0, GRID).map((step) => (step + 0.5) / GRID);
        return [
          steps.flatMap((down) =>
            steps.map((across) =>
              isInk(left + across * (right - left), rows[0] + down * rows.length),
            ),
          ),
        ];
      },
    ),
  );
}

async function digitShapes() {
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT), 'figures');
  const canvas = createCanvas(900, 120);
  const pen = Object.assign(canvas.getContext('2d'), { font: '78px figures', fillStyle: 'white' });
  pen.fillRect(0, 0, 900, 120);
  pen.fillStyle = 'black';
  pen.fillText(range(0, 10).join(' '), 10, 90);
  const box = { left: 1, top: 1, right: 900, bottom: 120 };
  return shapesIn(await pixelsOf(canvas.toBuffer('image/png')), box)[0];
}

/** Reads a card's figures off its pixels: the digits of each line, without their punctuation. */
export async function readDigits(card: Pixels, box) {
  const digits = await digitShapes();
  function read(shape) {
    const misses = digits.map((digit) => digit.filter((isInk, at) => isInk !== shape[at]).length);
    return misses.indexOf(Math.min(...misses));
  }
  return shapesIn(card, box)
    .map((line) => line.map(read).join(''))
    .filter(Boolean);
}
