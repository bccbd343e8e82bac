// Plants with many flowers along an upright stem.
import type { GetRandom } from '../createRandom';
import { drawPetals } from './openFlowers';
import {
  type Blade,
  drawBlade,
  drawLeaf,
  drawLine,
  drawShadedPath,
  drawSphere,
  drawStalk,
  drawStamen,
  drawWhorl,
  repeatShape,
  transformShape,
} from './shapes';

const GOLDEN_ANGLE_RADIANS = 2.39996;
const SPIKE_POSITIONS = [
  { x: -400, y: -170, scale: 0.66, angle: -8 },
  { x: 410, y: -280, scale: 0.72, angle: 9 },
  { x: 10, y: -470, scale: 1, angle: 2 },
];

interface Spike {
  flowerCount: number;
  length: number;
  radius: number;
  budColors: string[];
  leaf: string;
  /** `side` is the flower's horizontal position in [-1, 1]. */
  drawFlower(side: number): string;
}

/** Draws one spike downward from its tip, with the flowers at the back first. */
function drawSpike({ flowerCount, length, radius, budColors, drawFlower }: Spike): string {
  const bud = drawBlade({ length: 70, width: 30, colors: budColors });
  const buds = repeatShape(16, (index) => {
    const angle = Math.sin(index * GOLDEN_ANGLE_RADIANS) * (16 + index * 3.5);
    return transformShape(bud, { y: 30 + index * 10, angle, scale: 0.6 + index * 0.04 });
  });
  const flowers = Array.from({ length: flowerCount }, (_, index) => {
    const position = index / flowerCount;
    const side = Math.sin(index * GOLDEN_ANGLE_RADIANS);
    const depth = Math.cos(index * GOLDEN_ANGLE_RADIANS);
    const scale = 0.55 + 0.55 * position ** 0.6;
    const x = side * radius * scale;
    const y = 170 + position * length;
    const pedicel = drawLine(`M0 ${y + 30} L${x} ${y}`, '#5c8440', 4);
    const flower = transformShape(drawFlower(side), { x, y, scale });
    return {
      depth,
      shape: `<g style="filter: brightness(${0.88 + depth * 0.16})">${pedicel}${flower}</g>`,
    };
  });
  flowers.sort((left, right) => left.depth - right.depth);
  return drawStalk('M0 30V1700', 13) + buds + flowers.map((flower) => flower.shape).join('');
}

function drawSpikes(getRandom: GetRandom, spike: Spike): string {
  const leaves = repeatShape(7, (index) =>
    transformShape(spike.leaf, {
      x: index * 175 - 520,
      y: getRandom(560, 690),
      angle: getRandom(-35, 35),
    })
  );
  return (
    leaves + SPIKE_POSITIONS.map((position) => transformShape(drawSpike(spike), position)).join('')
  );
}

export function drawLupinus(getRandom: GetRandom): string {
  const banner = drawBlade({
    length: 66,
    width: 74,
    tip: 'notched',
    colors: ['#fff6c9', '#ffffff', '#8f86ee', '#5a4fd1'],
  });
  const wings = drawBlade({
    length: 92,
    width: 66,
    tip: 'round',
    colors: ['#35299e', '#5b55dd', '#938ff7'],
  });
  return drawSpikes(getRandom, {
    flowerCount: 62,
    length: 640,
    radius: 105,
    budColors: ['#7ea35c', '#a79be0'],
    leaf: drawWhorl(9, () => drawLeaf(200, 52)),
    drawFlower: (side) =>
      transformShape(banner, { angle: side * 20 }) +
      transformShape(wings, { y: -8, angle: 180 - side * 72 }),
  });
}

export function drawCamassia(getRandom: GetRandom): string {
  const tepal: Blade = { length: 150, width: 40, colors: ['#dcd9ff', '#6f74e8', '#8f8ff5'] };
  return drawSpikes(getRandom, {
    flowerCount: 14,
    length: 620,
    radius: 150,
    budColors: ['#4f8f78', '#6a6fd9'],
    leaf: drawLeaf(620, 44, 0.2),
    drawFlower: (side) =>
      drawPetals(getRandom, 6, tepal, side * 40) +
      drawWhorl(6, () => drawStamen(74, '#c9c6ff', '#ffd92e'), side * 40 + 24) +
      drawSphere(14, ['#d6ee8f', '#5c9438']),
  });
}

export function drawChamaenerion(getRandom: GetRandom): string {
  const sepal: Blade = { length: 92, width: 16, colors: ['#7d1450', '#b82470'] };
  const petal: Blade = {
    length: 96,
    width: 74,
    tip: 'round',
    colors: ['#b01c78', '#ea55b5', '#f78fd2'],
  };
  return drawSpikes(getRandom, {
    flowerCount: 26,
    length: 640,
    radius: 175,
    budColors: ['#7d2a52', '#d1439a'],
    leaf: drawLeaf(420, 76, 0.14),
    drawFlower: (side) =>
      drawPetals(getRandom, 4, sepal, side * 20) +
      drawPetals(getRandom, 4, petal, side * 20 + 45) +
      drawWhorl(8, () => drawStamen(getRandom(32, 52), '#ffffff', '#a8527d')),
  });
}

export function drawCastilleja(getRandom: GetRandom): string {
  const lobe = drawBlade({
    length: 250,
    width: 62,
    colors: ['#4c6b2a', '#b8301c', '#f0381f', '#ff7247'],
  });
  const bract =
    [-15, 15].map((angle) => transformShape(lobe, { angle, scale: 0.84 })).join('') + lobe;
  const corolla = drawBlade({ length: 300, width: 20, colors: ['#7ea333', '#d9dc57'] });
  return drawSpikes(getRandom, {
    flowerCount: 30,
    length: 520,
    radius: 22,
    budColors: ['#c22a18', '#ff6238'],
    leaf: drawLeaf(400, 74, 0.12),
    drawFlower: (side) => transformShape(corolla + bract, { angle: side * 48 }),
  });
}

export function drawDigitalis(getRandom: GetRandom): string {
  const tube = drawShadedPath('M-16 0 C-52 50 -50 120 -56 170 H56 C50 120 52 50 16 0Z', [
    '#c93f9c',
    '#e276bf',
    '#f2b5dc',
  ]);
  function drawMouth() {
    const spots = repeatShape(
      16,
      () =>
        `<circle cx="${getRandom(-32, 32)}" cy="${getRandom(0, 42)}" r="${getRandom(3.5, 6)}" fill="#6b0f3d" stroke="#fff0f7" stroke-width="2.5"/>`
    );
    return transformShape(drawSphere(60, ['#5c0d40', '#c94f9f', '#f7c2e3']) + spots, {
      y: 172,
      tilt: 0.8,
    });
  }
  const calyx = [150, 180, 210]
    .map((angle) => transformShape(drawLeaf(52, 28), { angle }))
    .join('');
  return drawSpikes(getRandom, {
    flowerCount: 22,
    length: 560,
    radius: 50,
    budColors: ['#7ea35c', '#f0dcc9'],
    leaf: drawLeaf(400, 190),
    drawFlower: (side) => transformShape(tube + drawMouth() + calyx, { angle: -side * 40 }),
  });
}
