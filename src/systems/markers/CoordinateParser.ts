import { collapseWhitespace } from '@/utils/formatText';

export type Axis = 'lat' | 'lon';

const MAX_TEXT_LENGTH = 100;
const NUMBER = '(\\d+(?:[.,]\\d+)?|\\.\\d+)(?![\\d.,])';
const ANGLE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?) ?${NUMBER} ?°?(?: ?${NUMBER} ?'?(?: ?${NUMBER} ?"?)?)? ?([NSEW]?)$`
);
const HEMISPHERES: Record<Axis, string[]> = { lat: ['', 'N', 'S'], lon: ['', 'E', 'W'] };

interface Angle {
  degrees: number;
  /** N, S, E, W or empty. */
  hemisphere: string;
  /** 1 for decimal degrees, up to 3 for degrees, minutes and seconds. */
  componentCount: number;
}

/** Replaces the typographic marks of web pages and of iOS smart punctuation. */
function normalizeSymbols(text: string): string {
  return collapseWhitespace(text)
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"');
}

function areComponentsValid(components: number[]): boolean {
  const isOnlyLastFractional = components.slice(0, -1).every(Number.isInteger);
  return isOnlyLastFractional && components.slice(1).every((component) => component < 60);
}

function parseAngle(text: string): Angle | null {
  const match = text.length <= MAX_TEXT_LENGTH && ANGLE_PATTERN.exec(normalizeSymbols(text));
  if (!match) {
    return null;
  }
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = `${prefix}${suffix}`;
  const components = [degreesText, minutesText, secondsText]
    .filter((component) => component !== undefined)
    .map((component) => Number(component.replace(',', '.')));
  const isContradictory = hemisphere.length > 1 || (sign === '-' && /[NE]/.test(hemisphere));
  if (isContradictory || !areComponentsValid(components)) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || /[SW]/.test(hemisphere);
  return {
    degrees: isNegative ? -magnitude : magnitude,
    hemisphere,
    componentCount: components.length,
  };
}

/**
 * Reads decimal degrees (with a point or a comma) or degrees, minutes and seconds, with a sign or
 * a hemisphere letter of `axis`. Returns null for any other text. The range is not checked.
 */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const angle = parseAngle(text);
  return angle && HEMISPHERES[axis].includes(angle.hemisphere) ? angle.degrees : null;
}

function isCoordinatePair({ lat, lon }: Record<Axis, string>): boolean {
  return (
    parseCoordinate(lat, 'lat') !== null &&
    parseCoordinate(lon, 'lon') !== null &&
    parseAngle(lat)?.componentCount === parseAngle(lon)?.componentCount
  );
}

/**
 * Splits text such as "45.7163, -121.7017". Latitude comes first unless hemisphere letters say
 * otherwise. Returns null for one coordinate, such as "45,7", and for an ambiguous pair.
 */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  if (text.length > MAX_TEXT_LENGTH || parseAngle(text)) {
    return null;
  }
  const pairText = text.replace(/[()]/g, '').trim();
  const [pair, otherPair] = [...pairText.matchAll(/[\s,;/]+/g)]
    .map((separator) => {
      const firstText = pairText.slice(0, separator.index);
      const secondText = pairText.slice(separator.index + separator[0].length);
      const isReversed = /[EW]/i.test(firstText);
      return isReversed ? { lat: secondText, lon: firstText } : { lat: firstText, lon: secondText };
    })
    .filter(isCoordinatePair);
  return pair && !otherPair ? pair : null;
}
