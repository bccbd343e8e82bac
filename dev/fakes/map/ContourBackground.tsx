import { useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { getWorldSize, projectCoordinates } from '@/systems/markers/MapProjection';
import { usePalette } from '@/theme/ThemeProvider';
import type { MapCamera } from '@/types/services/MapView';

const TILE_SIZE = 512;
const LINE_SPACING = 32;
const SEGMENT_LENGTH = 8;

/** The waves repeat with the tile on both axes, so that neighbouring tiles join. */
function buildContourPath(): string {
  const commands = [];
  for (let y = -2 * LINE_SPACING; y <= TILE_SIZE + 2 * LINE_SPACING; y += LINE_SPACING) {
    for (let x = 0; x <= TILE_SIZE; x += SEGMENT_LENGTH) {
      const xAngle = (2 * Math.PI * x) / TILE_SIZE;
      const yAngle = (2 * Math.PI * y) / TILE_SIZE;
      const offset = 36 * Math.sin(xAngle + yAngle) + 16 * Math.cos(2 * xAngle - yAngle);
      commands.push(`${x === 0 ? 'M' : 'L'}${x} ${(y + offset).toFixed(1)}`);
    }
  }
  return commands.join('');
}

const CONTOUR_PATH = buildContourPath();

/** Stands in for map tiles, and moves with the camera. */
export function ContourBackground({ camera }: { camera: MapCamera }) {
  const palette = usePalette();
  const patternId = useId();
  const { x, y } = projectCoordinates(camera);
  const worldSize = getWorldSize(camera.zoom);
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={(-x * worldSize) % TILE_SIZE}
          y={(-y * worldSize) % TILE_SIZE}
          width={TILE_SIZE}
          height={TILE_SIZE}
        >
          <Path d={CONTOUR_PATH} fill="none" stroke={palette.accent} strokeOpacity={0.2} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
