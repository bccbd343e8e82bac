// SVG fragments for the sample pictures. Each shape grows upward from the origin.

const GOLDEN_ANGLE_DEGREES = 137.508;

interface Transform {
  x?: number;
  y?: number;
  /** Degrees, clockwise. */
  angle?: number;
  scale?: number;
  /** Vertical scale, for a flower seen at an angle. */
  tilt?: number;
}

export interface Blade {
  length: number;
  width: number;
  /** Gradient stops from the base to the tip. */
  colors: string[];
  tip?: 'pointed' | 'round' | 'notched';
  /** Horizontal offset of the tip, as a fraction of the length. */
  bend?: number;
  veins?: 'parallel' | 'pinnate';
}

export function transformShape(shape: string, transform: Transform): string {
  const { x = 0, y = 0, angle = 0, scale = 1, tilt = 1 } = transform;
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale} ${scale * tilt})">${shape}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Arranges `count` shapes evenly around the origin. */
export function drawWhorl(count: number, drawShape: (index: number) => string, startAngle = 0) {
  return repeatShape(count, (index) =>
    transformShape(drawShape(index), { angle: startAngle + (360 * index) / count })
  );
}

function drawGradientStops(colors: string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
}

/** Fills `outline` with a bottom-to-top gradient, lit from the left, over a soft shadow. */
export function drawShadedPath(outline: string, colors: string[]): string {
  const id = `linear${colors.join('').replaceAll('#', '')}`;
  return `<linearGradient id="${id}" x1="0" y1="1" x2="0" y2="0">${drawGradientStops(colors)}</linearGradient>
    <path d="${outline}" fill="url(#${id})" style="filter: drop-shadow(0 0 7px #0a14084d)"/>
    <path d="${outline}" fill="url(#sideLight)" stroke="#ffffff26" stroke-width="1.2"/>`;
}

export function drawSphere(radius: number, colors: string[]): string {
  const id = `radial${colors.join('').replaceAll('#', '')}`;
  return `<radialGradient id="${id}" fx="0.35" fy="0.3">${drawGradientStops(colors)}</radialGradient>
    <circle r="${radius}" fill="url(#${id})"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function buildBladeOutline({ length, width, tip = 'pointed', bend = 0 }: Blade): string {
  const tipX = bend * length;
  const { lowerX, upperX, upperY, tipY } = {
    pointed: { lowerX: 0.75, upperX: 0.5, upperY: 0.68, tipY: 1 },
    round: { lowerX: 0.45, upperX: 0.85, upperY: 1, tipY: 1 },
    notched: { lowerX: 0.6, upperX: 0.72, upperY: 1.18, tipY: 0.93 },
  }[tip];
  return `M0 0 C${-lowerX * width} ${-0.25 * length} ${tipX / 2 - upperX * width} ${-upperY * length} ${tipX} ${-tipY * length}
    C${tipX / 2 + upperX * width} ${-upperY * length} ${lowerX * width} ${-0.25 * length} 0 0Z`;
}

function drawParallelVeins({ length, width, bend = 0, tip = 'pointed' }: Blade): string {
  const tipSpread = tip === 'pointed' ? 0.1 : 0.3;
  return repeatShape(9, (index) => {
    const side = (index - 4) / 4;
    const endX = bend * length * 0.7 + side * width * tipSpread;
    const endY = -length * (0.88 - 0.1 * side * side);
    const path = `M0 0 Q${side * width * 0.48} ${-length * 0.5} ${endX} ${endY}`;
    return drawLine(path, index % 2 ? '#ffffff24' : '#1e0a1c1a', Math.max(1, length / 150));
  });
}

function drawPinnateVeins({ length, width, bend = 0 }: Blade): string {
  const midrib = drawLine(
    `M0 0 Q0 ${-length / 2} ${bend * length * 0.9} ${-length * 0.95}`,
    '#dff5b066',
    3
  );
  const sideVeins = repeatShape(12, (index) => {
    const position = 0.1 + index * 0.05;
    const reach = (index % 2 ? 1 : -1) * width * 0.4 * Math.sin((position + 0.17) * Math.PI);
    const start = `M${bend * length * position ** 2} ${-length * position}`;
    return drawLine(
      `${start} q${reach * 0.7} ${-length * 0.04} ${reach} ${-length * 0.14}`,
      '#dff5b038',
      1.8
    );
  });
  return midrib + sideVeins;
}

/** Draws a petal or a leaf. */
export function drawBlade(blade: Blade): string {
  const veins = blade.veins === 'pinnate' ? drawPinnateVeins(blade) : drawParallelVeins(blade);
  return drawShadedPath(buildBladeOutline(blade), blade.colors) + veins;
}

export function drawLeaf(length: number, width: number, bend = 0.06): string {
  const veins = width > length / 6 ? 'pinnate' : 'parallel';
  return drawBlade({ length, width, bend, veins, colors: ['#1f4d24', '#3c7f35', '#74ad4c'] });
}

/** Draws a stem from below the picture's bottom edge, at `baseX`, to the point (x, y). */
export function drawStem(baseX: number, x: number, y: number, width = 13): string {
  return drawStalk(`M${baseX} 760 Q${(baseX + 3 * x) / 4} ${(y + 760) / 2} ${x} ${y}`, width);
}

export function drawStalk(path: string, width: number): string {
  const highlight = transformShape(drawLine(path, '#a5cc6ab3', width / 3), { x: -width / 6 });
  return drawLine(path, '#44722f', width) + highlight;
}

export function drawStamen(length: number, filamentColor: string, antherColor: string): string {
  return `${drawLine(`M0 0 Q${length / 12} ${-length / 2} 0 ${-length}`, filamentColor, 2 + length / 70)}
    <ellipse cy="${-length}" rx="${3 + length / 36}" ry="${4 + length / 16}" fill="${antherColor}" stroke="#00000030"/>`;
}

/** Draws the central disc of a composite flower, with its florets in spirals. */
export function drawDisc(radius: number, colors: string[], floretColor: string): string {
  const floretCount = 260;
  const florets = repeatShape(floretCount, (index) => {
    const distance = radius * 0.97 * Math.sqrt(index / floretCount);
    const floret = `<ellipse cy="${-distance}" rx="${radius / 34}" ry="${radius / 20}" fill="${floretColor}" stroke="#00000040"/>`;
    return transformShape(floret, { angle: index * GOLDEN_ANGLE_DEGREES });
  });
  const shading = drawSphere(radius * 1.03, ['#ffffff30', '#00000000', '#00000059']);
  return `<g style="filter: drop-shadow(0 8px 12px #00000080)">${drawSphere(radius, colors)}</g>${florets}${shading}`;
}
