import type { CellReader } from '@/systems/import/table/CellReader';
import { capitalizeFirstLetter } from '@/utils/formatText';

/** A cultivar is written in single quotes. */
function formatCultivar(cultivar: string): string {
  return cultivar === '' || /^['‘"“]/.test(cultivar) ? cultivar : `'${cultivar}'`;
}

/** Adds `rank` before a bare epithet. A cell such as "ssp. alba" has its own. */
function formatRankedEpithet(rank: string, epithet: string): string {
  return epithet === '' || epithet.includes('. ') ? epithet : `${rank} ${epithet}`;
}

/** Gardeners put cultivars, which are capitalised, in a Variety column. */
function formatVariety(variety: string): string {
  return /^[a-z]/.test(variety) ? formatRankedEpithet('var.', variety) : formatCultivar(variety);
}

/** True for "Acer rubrum" and "Acer" beside the genus Acer, and for any other binomial. */
function isFullName(species: string, genus: string): boolean {
  const firstWord = species.replace(/^[×x]\s+|^×/, '').split(/\s/, 1)[0] ?? '';
  return firstWord.toLowerCase() === genus.toLowerCase() || /^[A-Z][a-z]+ [a-z]{3}/.test(species);
}

/** Reads the name column or, in a table without one, joins the genus to its epithets. */
export function readScientificName(cells: CellReader): string {
  if (cells.hasColumn('scientificName')) {
    return cells.getText('scientificName');
  }
  const species = cells.getText('species') || cells.getText('specificEpithet');
  const genus = cells.getText('genus');
  if (genus === '' || isFullName(species, genus)) {
    return species;
  }
  const parts = [
    genus,
    species.startsWith(`${genus[0]}.`) ? species.slice(2).trim() : species,
    formatRankedEpithet('subsp.', cells.getText('subspecies')),
    formatVariety(cells.getText('variety')),
    formatRankedEpithet('f.', cells.getText('forma')),
    formatRankedEpithet(
      cells.getText('infraspecificRank').toLowerCase(),
      cells.getText('infraspecificEpithet')
    ),
    formatCultivar(cells.getText('cultivar')),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Turns "acer saccharum marshall" into "acer saccharum Marshall". Abbreviations stay. */
function capitalizeAuthors(name: string, epithets: string[]): string {
  return name
    .split(' ')
    .map((word, index, words) => {
      const previousWord = words[index - 1] ?? word;
      const followsEpithet = epithets.includes(previousWord) || previousWord.endsWith(')');
      const isAuthor = followsEpithet && !epithets.includes(word) && /^[^.]{4,}$/.test(word);
      return isAuthor ? capitalizeFirstLetter(word) : word;
    })
    .join(' ');
}

/**
 * Only case tells an epithet from an author. The epithet columns restore it in "Opuntia Camanchica"
 * and in the lower-case names of iDigBio.
 */
export function readNameWithCorrectedCase(cells: CellReader): string {
  const name = readScientificName(cells);
  const epithet = cells.getText('specificEpithet').toLowerCase();
  if (!name.includes(epithet)) {
    return name.replace(` ${capitalizeFirstLetter(epithet)}`, ` ${epithet}`);
  }
  return cells.hasColumn('infraspecificEpithet') && /^[a-z]/.test(name)
    ? capitalizeAuthors(name, [epithet, cells.getText('infraspecificEpithet')])
    : name;
}
