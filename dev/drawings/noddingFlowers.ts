// Plants whose flowers hang from arching stalks. Each flower hangs down from its origin.
import type { GetRandom } from '../createRandom';
import {
  drawBlade,
  drawLeaf,
  drawLine,
  drawShadedPath,
  drawSphere,
  drawStalk,
  drawStamen,
  repeatShape,
  transformShape,
} from './shapes';

const FLOWER_POSITIONS = [
  { x: 400, y: -330, scale: 0.52, angle: -14, baseX: 120 },
  { x: -390, y: 60, scale: 0.62, angle: 16, baseX: -60 },
  { x: -10, y: -150, scale: 1.08, angle: 6, baseX: 330 },
];

function drawArchingStems(getRandom: GetRandom, leaf: string, flower: string): string {
  const stalks = FLOWER_POSITIONS.map(({ x, y, scale, baseX }) => {
    const topY = y - 420 * scale;
    return drawStalk(
      `M${baseX - 60} 760 Q${baseX + 20} ${y + 300} ${baseX} ${y} C${baseX - 10} ${topY} ${x + 20} ${topY} ${x} ${y}`,
      5 + 6 * scale
    );
  });
  const leaves = repeatShape(7, (index) =>
    transformShape(leaf, {
      x: index * 150 - 430,
      y: getRandom(580, 690),
      angle: getRandom(-50, 50),
    })
  );
  const flowers = FLOWER_POSITIONS.map((position) => transformShape(flower, position));
  return stalks.join('') + leaves + flowers.join('');
}

function drawFan(angles: number[], drawShape: () => string): string {
  return angles.map((angle) => transformShape(drawShape(), { angle })).join('');
}

export function drawAquilegia(getRandom: GetRandom): string {
  const reds = ['#f0643c', '#dd2f24', '#a8141c'];
  const spur =
    drawShadedPath('M-40 60 C-34 -40 -12 -110 -8 -190 H8 C12 -110 34 -40 40 60Z', reds) +
    transformShape(drawSphere(16, ['#f0704a', '#9c1218']), { y: -194 });
  const stamens = repeatShape(20, () =>
    transformShape(drawStamen(getRandom(150, 230), '#f5e08a', '#f2bd1d'), {
      angle: getRandom(168, 192),
    })
  );
  const petals = drawFan([148, 212, 180], () =>
    drawBlade({ length: 120, width: 88, tip: 'round', colors: ['#f08a1c', '#ffd42e', '#fff07a'] })
  );
  const sepals = drawFan([78, -78, 116, -116], () =>
    drawBlade({ length: 270, width: 105, colors: ['#a8141c', '#e63a28', '#f7744a'] })
  );
  const flower =
    drawFan([-26, 26, -9, 9], () => spur) + transformShape(stamens + petals + sepals, { y: 50 });
  const leaf = drawFan([-42, 42, 0], () =>
    drawBlade({ length: 210, width: 150, tip: 'notched', colors: ['#25573a', '#5c9c62'] })
  );
  return drawArchingStems(getRandom, leaf, flower);
}

export function drawLilium(getRandom: GetRandom): string {
  const oranges = ['#ffd23d', '#fb9a12', '#e8600c'];
  function drawSpots(minX: number, maxX: number) {
    return repeatShape(
      22,
      () =>
        `<circle cx="${getRandom(minX, maxX)}" cy="${getRandom(62, 128)}" r="${getRandom(3, 6.5)}" fill="#5e1710d9"/>`
    );
  }
  const sideTepal =
    drawShadedPath('M0 130 C200 200 330 -10 130 -140 C200 -20 130 70 0 30Z', oranges) +
    drawSpots(40, 150);
  const innerTepal = transformShape(sideTepal, { scale: 0.66, tilt: 1.6 });
  const frontTepal =
    drawShadedPath('M0 160 C-120 150 -70 -20 0 -120 C70 -20 120 150 0 160Z', oranges) +
    drawSpots(-48, 48);
  const stamens = drawFan([158, 167, 176, 185, 194, 203], () =>
    drawStamen(getRandom(200, 230), '#e8eaa0', '#b8480f')
  );
  const half = sideTepal + innerTepal;
  const flower = `${transformShape(stamens, { y: 100 })}${half}<g transform="scale(-1 1)">${half}</g>${frontTepal}`;
  const leafWhorl = drawFan([-70, -35, 0, 35, 70], () => drawLeaf(260, 60));
  return drawArchingStems(getRandom, leafWhorl, flower);
}

export function drawCampanula(getRandom: GetRandom): string {
  const interior = drawShadedPath('M-150 250 L-85 345 L0 290 L85 345 L150 250Z', [
    '#6a62c9',
    '#2e2878',
  ]);
  const bell = drawShadedPath(
    'M0 0 C-130 0 -110 150 -140 225 Q-160 275 -205 295 Q-120 305 -78 250 Q-50 305 0 330 Q50 305 78 250 Q120 305 205 295 Q160 275 140 225 C110 150 130 0 0 0Z',
    ['#b9b4fa', '#8a86ec', '#5f5bcf']
  );
  const ribs = [-170, -78, 0, 78, 170].map((x) =>
    drawLine(
      `M0 6 C${x * 0.7} 30 ${x * 0.5} 190 ${x} ${x === 0 ? 320 : 225 + Math.abs(x) / 3}`,
      '#3f3a9e4d',
      3
    )
  );
  const style = transformShape(drawStamen(130, '#efeaff', '#fffbe8'), { y: 235, angle: 170 });
  const sepals = drawFan([112, 150, 210, 248], () => drawLeaf(100, 16));
  return drawArchingStems(
    getRandom,
    drawLeaf(480, 30, 0.2),
    interior + style + bell + ribs.join('') + sepals
  );
}
