import sharp from 'sharp';

export type Rgb = [number, number, number];

/** Top left, top right, bottom left, bottom right. */
export const QUARTERS: Rgb[] = [
  [190, 60, 50],
  [60, 170, 70],
  [50, 80, 190],
  [128, 128, 128],
];

export function drawPng(width: number, height: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A picture that shows whether it was turned, mirrored or discolored. */
export function quartered(width: number, height: number): Promise<Buffer> {
  const quarters = QUARTERS.map(
    (rgb, index) =>
      `<rect x="${(index % 2) * 50}%" y="${index < 2 ? 0 : 50}%" width="51%" height="51%" fill="rgb(${rgb.join()})"/>`,
  );
  return drawPng(width, height, quarters.join(''));
}

export interface Pixels {
  width: number;
  height: number;
  at: (x: number, y: number) => Rgb;
  /** The box around all pixels of about this color, and their count. */
  find: (color: Rgb) => { left: number; top: number; right: number; bottom: number; count: number };
}

export const colorDistance = (one: Rgb, other: Rgb): number =>
  Math.max(Math.abs(one[0] - other[0]), Math.abs(one[1] - other[1]), Math.abs(one[2] - other[2]));

export async function pixelsOf(picture: Buffer): Promise<Pixels> {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function at(x: number, y: number): Rgb {
    const start = (y * width + x) * 3;
    return [data[start] ?? 0, data[start + 1] ?? 0, data[start + 2] ?? 0];
  }

  const find: Pixels['find'] = (color) => {
    const found = { left: width, top: height, right: 0, bottom: 0, count: 0 };
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (colorDistance(at(x, y), color) > 24) continue;
        found.left = Math.min(found.left, x);
        found.top = Math.min(found.top, y);
        found.right = Math.max(found.right, x + 1);
        found.bottom = y + 1;
        found.count++;
      }
    }
    return found;
  };

  return { width, height, at, find };
}
