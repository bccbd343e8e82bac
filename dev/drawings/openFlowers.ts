// Plants with a few large flowers. The picture spans -600 to 600 on both axes.
import type { GetRandom } from '../createRandom';
import {
  type Blade,
  drawBlade,
  drawDisc,
  drawLeaf,
  drawLine,
  drawSphere,
  drawStamen,
  drawStem,
  drawWhorl,
  repeatShape,
  transformShape,
} from './shapes';

const FLOWER_POSITIONS = [
  { x: 370, y: -330, scale: 0.5, angle: 28, tilt: 0.8 },
  { x: -380, y: 210, scale: 0.58, angle: -30, tilt: 0.85 },
  { x: 30, y: -60, scale: 1, angle: 8, tilt: 0.94 },
];

/** Draws a whorl in which no two petals are quite alike. */
export function drawPetals(getRandom: GetRandom, count: number, petal: Blade, startAngle = 0) {
  function drawPetal() {
    const length = petal.length * getRandom(0.92, 1.05);
    const blade = drawBlade({ ...petal, length, bend: getRandom(-0.06, 0.06) });
    return transformShape(blade, { angle: getRandom(-3, 3) });
  }
  return drawWhorl(count, drawPetal, startAngle);
}

function drawFloweringStems(getRandom: GetRandom, leaf: string, drawFlower: () => string): string {
  const stems = FLOWER_POSITIONS.map(({ x, y, scale }) => drawStem(x * 0.3, x, y, 8 + 9 * scale));
  const leaves = repeatShape(8, (index) =>
    transformShape(leaf, {
      x: index * 70 - 220,
      y: 680,
      angle: index * 17 - 56 + getRandom(-9, 9),
      scale: getRandom(0.8, 1.2),
    })
  );
  const flowers = FLOWER_POSITIONS.map((position) => transformShape(drawFlower(), position));
  return stems.join('') + leaves + flowers.join('');
}

function drawCompoundLeaf(leafletLength: number, leafletWidth: number, pairCount: number): string {
  const leaflet = drawLeaf(leafletLength, leafletWidth);
  const pairs = repeatShape(pairCount * 2, (index) => {
    const y = -320 + (Math.floor(index / 2) * 300) / pairCount;
    return transformShape(leaflet, { y, angle: index % 2 ? 52 : -52 });
  });
  return drawLine('M0 0V-340', '#4f8238', 6) + pairs + transformShape(leaflet, { y: -330 });
}

export function drawRudbeckia(getRandom: GetRandom): string {
  const ray: Blade = {
    length: 340,
    width: 84,
    tip: 'round',
    colors: ['#8f3a00', '#f09a05', '#ffc61a', '#ffdb4d'],
  };
  return drawFloweringStems(
    getRandom,
    drawLeaf(430, 130),
    () =>
      drawPetals(getRandom, 8, ray, 22) +
      drawPetals(getRandom, 8, ray) +
      drawDisc(92, ['#5a3324', '#1c0d0a'], '#59301f')
  );
}

export function drawEchinacea(getRandom: GetRandom): string {
  const ray: Blade = {
    length: 365,
    width: 76,
    tip: 'notched',
    colors: ['#5e1140', '#c23d8c', '#e57fbd', '#f5b9dc'],
  };
  const cone = transformShape(drawDisc(112, ['#6b4a12', '#4a1408'], '#ea7a1c'), { y: -26 });
  return drawFloweringStems(getRandom, drawLeaf(440, 150), () => {
    const rays = drawPetals(getRandom, 9, ray, 20) + drawPetals(getRandom, 9, ray);
    return transformShape(rays, { y: 20, tilt: 0.8 }) + cone;
  });
}

export function drawErigeron(getRandom: GetRandom): string {
  const ray: Blade = {
    length: 320,
    width: 34,
    tip: 'round',
    colors: ['#ffffff', '#e4d6fa', '#b496ea', '#c9b0f5'],
  };
  return drawFloweringStems(
    getRandom,
    drawLeaf(420, 85),
    () =>
      drawPetals(getRandom, 26, ray, 7) +
      drawPetals(getRandom, 26, { ...ray, length: 295 }) +
      drawDisc(90, ['#e8c21a', '#c27d05'], '#ffd733')
  );
}

export function drawRosa(getRandom: GetRandom): string {
  const petal: Blade = {
    length: 320,
    width: 310,
    tip: 'notched',
    colors: ['#fff6d6', '#fbcfe0', '#f283b4', '#e95c9d'],
  };
  return drawFloweringStems(
    getRandom,
    drawCompoundLeaf(170, 105, 2),
    () =>
      drawPetals(getRandom, 5, petal) +
      drawWhorl(64, () => drawStamen(getRandom(52, 105), '#fbe9a0', '#f2b51d')) +
      drawDisc(36, ['#eef0a0', '#a8b545'], '#e0e07a')
  );
}

export function drawEschscholzia(getRandom: GetRandom): string {
  const petal: Blade = {
    length: 310,
    width: 440,
    tip: 'round',
    colors: ['#c43a00', '#f56d00', '#ff9a0d', '#ffbe33'],
  };
  return drawFloweringStems(
    getRandom,
    drawCompoundLeaf(140, 18, 6),
    () =>
      drawPetals(getRandom, 2, petal, 110) +
      drawPetals(getRandom, 2, { ...petal, length: 290, width: 400 }, 20) +
      drawWhorl(30, () => drawStamen(getRandom(38, 84), '#b84a00', '#ffcf33')) +
      drawSphere(16, ['#f7f08a', '#b5a82b'])
  );
}

export function drawViola(getRandom: GetRandom): string {
  const petal = drawBlade({
    length: 270,
    width: 200,
    tip: 'round',
    colors: ['#e0a500', '#ffd91f', '#ffec66'],
  });
  const nectarGuides = repeatShape(7, (index) => {
    const length = 150 - Math.abs(index - 3) * 18;
    return transformShape(drawLine(`M0 -28V${-length}`, '#4a1c33d9', 4.5), {
      angle: (index - 3) * 7.5,
    });
  });
  const flower = [
    transformShape(petal, { angle: -27 }),
    transformShape(petal, { angle: 27 }),
    transformShape(petal + transformShape(nectarGuides, { scale: 0.6 }), {
      angle: -102,
      scale: 0.92,
    }),
    transformShape(petal + transformShape(nectarGuides, { scale: 0.6 }), {
      angle: 102,
      scale: 0.92,
    }),
    transformShape(petal + nectarGuides, { angle: 180, scale: 1.15, tilt: 0.85 }),
    drawSphere(20, ['#f4f7b0', '#8fa82e']),
  ].join('');
  return drawFloweringStems(getRandom, drawLeaf(440, 370, 0.02), () => flower);
}

export function drawTrillium(getRandom: GetRandom): string {
  const sepal: Blade = { length: 290, width: 90, colors: ['#4c8a30', '#9ccb5c'] };
  const petal: Blade = {
    length: 370,
    width: 245,
    colors: ['#cfdcb0', '#f7f8f0', '#ffffff', '#f7eef4'],
  };
  const plant = [
    drawWhorl(3, () => drawLeaf(620, 500, 0.03), 62),
    drawPetals(getRandom, 3, sepal, 68),
    drawPetals(getRandom, 3, petal, 8),
    drawWhorl(6, () =>
      drawBlade({ length: 84, width: 20, tip: 'round', colors: ['#fff7c2', '#f5c20f'] })
    ),
    drawSphere(20, ['#ffffff', '#d9dc9a']),
  ].join('');
  return drawStem(40, 0, 0, 22) + transformShape(plant, { y: -30, tilt: 0.92 });
}
