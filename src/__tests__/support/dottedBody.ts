// A body drawn as one coloured dot for each landmark, and two models that find the dots in their
// input. The real models cannot be called synchronously outside a phone.
const DOT_RADIUS = 7;
const GREEN_STEP = 6;
const HIPS = 13;
const CROWN = 14;

/** In the landmark model's order, in a picture 480 pixels square. It leans, to be lopsided. */
export const DOTS = [
  [262, 95],
  [290, 140],
  [215, 135],
  [330, 175],
  [190, 190],
  [350, 130],
  [180, 240],
  [265, 250],
  [205, 245],
  [280, 315],
  [200, 320],
  [275, 390],
  [190, 385],
  [235, 248],
  [268, 65],
];

export const blankPicture = (width, height) => ({
  width,
  height,
  pixels: new Int32Array(width * height),
});

/** `sourceOf` gives the number of the pixel to copy to each place. */
function redraw({ pixels }, width, height, sourceOf) {
  const drawn = blankPicture(width, height);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++, to++) drawn.pixels[to] = pixels[sourceOf(x, y)];
  }
  return drawn;
}

/** One body for each shift to the right. Its number is in the blue of its dots. */
export function drawPeople(width, height, shifts) {
  const picture = blankPicture(width, height);
  shifts.forEach((shift, person) => {
    for (const [index, [x, y]] of DOTS.entries()) {
      const colour = 255 | ((index * GREEN_STEP) << 8) | (person << 16);
      for (let row = y - DOT_RADIUS; row < y + DOT_RADIUS; row++) {
        const middle = row * width + x + shift;
        picture.pixels.fill(colour, middle - DOT_RADIUS, middle + DOT_RADIUS);
      }
    }
  });
  return picture;
}

export const drawBody = (width, height) => drawPeople(width, height, [0]);

export function mirrored(picture) {
  const { width, height } = picture;
  return redraw(picture, width, height, (x, y) => y * width + width - 1 - x);
}

export function turnedClockwise(picture, degrees) {
  if (degrees % 360 === 0) return picture;
  const { width, height } = picture;
  const quarter = redraw(picture, height, width, (x, y) => (height - 1 - x) * width + y);
  return turnedClockwise(quarter, degrees - 90);
}

export function scaledTo(picture, { width, height }) {
  const nearest = (at) => (((at + 0.5) * picture.width) / width) | 0;
  return redraw(picture, width, height, (x, y) => nearest(y) * picture.width + nearest(x));
}

/** The centre of each dot of one person in a model's input: the one whose hips are most central. */
function findDots(buffer, side) {
  const pixels = new Int32Array(buffer);
  if (pixels.length !== side * side) throw new Error('The input has the wrong size.');
  const sums = new Map();
  for (let at = 0; at < pixels.length; at++) {
    if ((pixels[at] & 255) !== 255) continue;
    const [x, y, count] = sums.get(pixels[at]) ?? [0, 0, 0];
    sums.set(pixels[at], [x + (at % side) + 0.5, y + Math.floor(at / side) + 0.5, count + 1]);
  }
  const dots = [...sums].map(([colour, [x, y, count]]) => ({
    person: colour >> 16,
    index: ((colour >> 8) & 255) / GREEN_STEP,
    place: [x / count, y / count],
  }));
  const offCentre = ({ place: [x, y] }) => Math.hypot(x - side / 2, y - side / 2);
  const [hips] = dots
    .filter(({ index }) => index === HIPS)
    .sort((a, b) => offCentre(a) - offCentre(b));
  return new Map(
    dots.filter(({ person }) => person === hips?.person).map(({ index, place }) => [index, place])
  );
}

function detect([input]) {
  const dots = findDots(input, 224);
  const boxes = new Float32Array(2254 * 12);
  const logits = new Float32Array(2254).fill(-10);
  if (dots.has(HIPS)) {
    // The first anchor is at pixel (4, 4).
    const [hips, crown] = [HIPS, CROWN].map((index) => dots.get(index).map((at) => at - 4));
    boxes.set([...crown, 20, 20, ...hips, ...crown]);
    logits[0] = 10;
  }
  return [boxes.buffer, logits.buffer];
}

function findLandmarks([input]) {
  const dots = findDots(input, 256);
  const values = new Float32Array(DOTS.length * 5);
  const heatmap = new Float32Array(64 * 64 * DOTS.length).fill(-20);
  const world = new Float32Array(DOTS.length * 3);
  for (const [index, [x, y]] of dots) {
    world.set([(x - 128) / 100, (y - 128) / 100, 0], index * 3);
    values.set([x, y, 0, 10, 10], index * 5);
    heatmap[(Math.round(y / 4) * 64 + Math.round(x / 4)) * DOTS.length + index] = 10;
  }
  const found = Float32Array.of(dots.size === DOTS.length ? 1 : 0);
  return [values, found, heatmap, world].map(({ buffer }) => buffer);
}

export const DOT_MODELS = {
  detector: { side: 224, run: detect },
  landmarks: { side: 256, run: findLandmarks },
};
