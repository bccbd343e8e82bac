import { capitalizeFirstLetter } from '@/utils/formatText';
import { createRandom } from '../createRandom';

const SYLLABLES =
  'a al an aqui ar bel bra ca cam car cha cla cor cy del di do e el er fe flo for ga gla hel hy i jun ka la le li lu ma me mi mon ne ni o or pe pha pi po pri quer ra rho ro sa se si so ste ta the tri u va ve vi xe zi'.split(
    ' '
  );
const GENUS_ENDINGS = ['ia', 'um', 'us', 'a', 'is', 'on', 'ella', 'opsis'];
const EPITHET_ENDINGS = ['ata', 'ensis', 'folia', 'ica', 'oides', 'osa', 'iana', 'flora'];
const ADJECTIVES =
  'alpine broadleaf common creeping dwarf hairy marsh mountain pale purple sticky western white woolly yellow'.split(
    ' '
  );
const NOUNS =
  'aster buttercup clover columbine daisy fern lily lupine orchid poppy rose sedge thistle vetch violet willow'.split(
    ' '
  );
const SPECIES_PER_GENUS = 8;
const FAMILY_COUNT = 180;

/** Generates `count` invented plants with distinct scientific names, grouped into genera. */
export function generatePlantNames(count: number, seed = 1) {
  const getRandom = createRandom(seed);
  const pickWord = (words: string[]) => String(words[Math.floor(getRandom(0, words.length))]);
  const generateWord = (endings: string[]) =>
    pickWord(SYLLABLES) + pickWord(SYLLABLES) + pickWord(SYLLABLES) + pickWord(endings);
  const generateNames = (length: number, endings: string[]) =>
    Array.from({ length }, () => capitalizeFirstLetter(generateWord(endings)));

  const genera = generateNames(Math.ceil(count / SPECIES_PER_GENUS), GENUS_ENDINGS);
  const families = generateNames(FAMILY_COUNT, ['aceae']);
  const scientificNames = new Set<string>();
  while (scientificNames.size < count) {
    scientificNames.add(`${pickWord(genera)} ${generateWord(EPITHET_ENDINGS)}`);
  }
  return [...scientificNames].map((scientificName) => ({
    scientificName,
    commonNames: [`${pickWord(ADJECTIVES)} ${pickWord(NOUNS)}`],
    family: pickWord(families),
  }));
}
