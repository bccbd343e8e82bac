import { createRandom, type GetRandom } from '../createRandom';
import { drawLine, repeatShape, transformShape } from './shapes';

export interface Scene {
  drawPlant(getRandom: GetRandom): string;
  /** Background colours from the lit top to the shaded bottom. */
  backdrop: readonly [string, string, string];
  seed: number;
  width: number;
  height: number;
  isCloseUp: boolean;
}

function drawGrass(getRandom: GetRandom, colors: readonly string[]): string {
  return repeatShape(70, (index) => {
    const x = getRandom(-700, 700);
    const path = `M${x} 700 Q${x + getRandom(-40, 40)} 200 ${x + getRandom(-240, 240)} ${getRandom(-520, 260)}`;
    return drawLine(path, `${colors[index % colors.length]}99`, getRandom(8, 30));
  });
}

function drawHighlights(getRandom: GetRandom): string {
  return repeatShape(
    26,
    () =>
      `<circle cx="${getRandom(-620, 620)}" cy="${getRandom(-620, 120)}" r="${getRandom(18, 62)}" fill="#fdffd9" opacity="${getRandom(0.04, 0.2)}"/>`
  );
}

/** Draws a plant in focus before a blurred meadow of its own kind, as an SVG document. */
export function drawScene({ drawPlant, backdrop, seed, width, height, isCloseUp }: Scene): string {
  const getRandom = createRandom(seed);
  const plant = drawPlant(getRandom);
  const distantPlants = repeatShape(4, (index) =>
    transformShape(plant, {
      x: index * 370 - 560,
      y: getRandom(-380, 320),
      angle: getRandom(-18, 18),
      scale: getRandom(0.3, 0.44),
    })
  );
  const viewHeight = (1200 * height) / width;
  const cover = 'x="-600" y="-600" width="1200" height="1200"';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-600 ${-viewHeight / 2} 1200 ${viewHeight}">
    <linearGradient id="sideLight">
      <stop stop-color="#ffffff33"/><stop offset="0.45" stop-color="#ffffff00"/>
      <stop offset="0.55" stop-color="#14061400"/><stop offset="1" stop-color="#14061438"/>
    </linearGradient>
    <linearGradient id="backdrop" x2="0.35" y2="1">
      <stop stop-color="${backdrop[0]}"/><stop offset="0.5" stop-color="${backdrop[1]}"/><stop offset="1" stop-color="${backdrop[2]}"/>
    </linearGradient>
    <radialGradient id="vignette" r="0.75"><stop offset="0.55" stop-color="#04100600"/><stop offset="1" stop-color="#04100680"/></radialGradient>
    <rect ${cover} fill="url(#backdrop)"/>
    <g style="filter: blur(17px)"><g opacity="0.62">${distantPlants}</g>${drawGrass(getRandom, backdrop)}</g>
    <g style="filter: blur(4px)">${drawHighlights(getRandom)}</g>
    <g transform="${isCloseUp ? 'scale(-1.18 1.18) rotate(-9) translate(0 50)' : ''}">${plant}</g>
    <rect ${cover} fill="url(#vignette)"/>
  </svg>`;
}
