import { capitalizeFirstLetter } from '@/utils/formatText';

const HYBRID_SIGN = '×';
/** Far above any real name with its authors. It bounds the work for a cell of other text. */
const MAX_CITATION_LENGTH = 500;

/** By spelling without its dot. */
const RANKS = new Map(
  Object.entries({
    'subsp.': ['subsp', 'ssp', 'subspecies'],
    'var.': ['var', 'variety'],
    'subvar.': ['subvar'],
    'convar.': ['convar'],
    'f.': ['f', 'fo', 'fma', 'form', 'forma'],
    'subf.': ['subf', 'subforma'],
    'nothosubsp.': ['nothosubsp', 'nothossp'],
    'nothovar.': ['nothovar'],
    'nothof.': ['nothof'],
  }).flatMap(([rank, spellings]) => spellings.map((spelling) => [spelling, rank] as const))
);

/** A quoted cultivar, a hybrid sign or a word. */
const TOKEN_PATTERN = /['‘"“]\S.*?['’"”](?=[\s,]|$)|×|[^\s×,]+/g;
/** Text in brackets, or a question mark. */
const REMARK_PATTERN = /\([^()]*\)|\[[^[\]]*\]|\?/g;
/** A marker without its space: "var.alba", "sp2". */
const UNSPACED_MARKER_PATTERN = / ((subsp|ssp|var|aff|cf)\.(?=\w)|sp\.?(?=\d))/g;
const CULTIVAR_PATTERN = /^['‘"“].+['’"”]$/;
const GENUS_PATTERN = /^[A-Z](\.|[a-zë-]+)$/;
const EPITHET_PATTERN = /^[a-z]'?[a-zß-öø-ÿ]+(\.?-[a-zß-öø-ÿ]+)*$/;
const QUALIFIER_PATTERN = /^(aff|cf|nr)\.?$/;
const UNNAMED_SPECIES_PATTERN = /^spp?\.?$/;
/** After these come capitalised words that are part of the name: "Carex sect. Ovales". */
const NAMED_GROUP_PATTERN = /^(subg|subgen|sect|subsect|ser|cv)\.$/;
/** An aggregate, or a letter that marks an informal variant. */
const SUFFIX_PATTERN = /^(agg\.?|aggr\.|complex|group|s\.l\.|s\.str\.|[a-d])$/;
/** Tells "Unknown grass 1" from "Unknown grass 2". A year has four digits. */
const SERIAL_NUMBER_PATTERN = /^#?\d{1,3}$/;
/** Lower-case words that belong to an author citation or a nomenclatural note. */
const CITATION_WORD_PATTERN =
  /^(ex|et|in|and|non|nec|nomen|pro|sensu|hort|auct|emend|fil|filius|bis|d[aeiou]|de[lnrs]|della|dos|l[ae]|te[nr]|v[ao]n|zur?)$/;

interface NameState {
  words: string[];
  /** True after an author, where only a rank or a hybrid sign can introduce another epithet. */
  isInCitation: boolean;
}

function isEpithet(token = ''): boolean {
  return EPITHET_PATTERN.test(token) && !CITATION_WORD_PATTERN.test(token) && !RANKS.has(token);
}

function getRank(token: string): string | undefined {
  return RANKS.get(token.toLowerCase().replace(/\.$/, ''));
}

function isHybridSign(token = ''): boolean {
  return token === HYBRID_SIGN || token === 'x' || token === 'X';
}

/** Reads the first word after ×, = or /: an epithet, or the genus of "A. rubra". */
function readOperand([first = '', second]: string[]): string[] {
  const isFollowedByEpithet = second === undefined || isEpithet(second) || isHybridSign(second);
  return isEpithet(first) || (GENUS_PATTERN.test(first) && isFollowedByEpithet) ? [first] : [];
}

/** Old labels capitalise epithets. "f." is also filius, and "F." an initial, so there case decides. */
function readRankedEpithet(rank: string, rankToken: string, nextToken: string): string[] {
  if (rank === 'f.') {
    return rankToken !== 'F.' && isEpithet(nextToken) ? [rank, nextToken] : [];
  }
  const epithet = nextToken.toLowerCase();
  return isEpithet(epithet) ? [rank, epithet] : [];
}

/** Returns one word for each leading token that belongs to the name, or none for an author. */
function readNamePart([token = '', ...rest]: string[], { words, isInCitation }: NameState) {
  const [nextToken = ''] = rest;
  const rank = getRank(token);
  if (rank) {
    return readRankedEpithet(rank, token, nextToken);
  }
  if (nextToken === 'Group' && GENUS_PATTERN.test(token)) {
    return [token, nextToken];
  }
  if (isHybridSign(token) && CULTIVAR_PATTERN.test(nextToken)) {
    return [HYBRID_SIGN];
  }
  if (isHybridSign(token) || token === '/' || (token === '=' && words.includes(HYBRID_SIGN))) {
    const operand = readOperand(rest);
    return operand.length > 0 ? [isHybridSign(token) ? HYBRID_SIGN : token, ...operand] : [];
  }
  if (CULTIVAR_PATTERN.test(token)) {
    return [`'${token.slice(1, -1)}'`];
  }
  if (QUALIFIER_PATTERN.test(token)) {
    return [token.replace(/\.?$/, '.')];
  }
  if (UNNAMED_SPECIES_PATTERN.test(token)) {
    // The rest of "Carex sp. 2" tells unnamed species apart. After an epithet, it is "sp. nov.".
    return words.some(isEpithet) ? [] : [token.replace(/\.?$/, '.'), ...rest];
  }
  if (NAMED_GROUP_PATTERN.test(token)) {
    return [token, ...(token === 'cv.' ? rest : rest.slice(0, 1))];
  }
  const isEpithetOrNumber = isEpithet(token) || SERIAL_NUMBER_PATTERN.test(token);
  return SUFFIX_PATTERN.test(token) || (!isInCitation && isEpithetOrNumber) ? [token] : [];
}

function splitIntoTokens(name: string): string[] {
  const text = name === name.toUpperCase() ? name.toLowerCase() : name;
  const spacedText = text.replace(REMARK_PATTERN, ' ').replace(UNSPACED_MARKER_PATTERN, '$& ');
  return spacedText.match(TOKEN_PATTERN) ?? [];
}

/**
 * Drops authors, years and nomenclatural notes, and keeps ranks, hybrids, cultivars and
 * qualifiers. Text that cannot be a Latin name is returned unchanged.
 */
export function normalizeScientificName(name: string): string {
  if (name.length > MAX_CITATION_LENGTH || !/^\s*[A-Za-z×]/.test(name)) {
    return name;
  }
  const tokens = splitIntoTokens(name.normalize('NFC'));
  const state: NameState = { words: [], isInCitation: false };
  const [firstToken = ''] = tokens;
  if (tokens.length > 1 && (isHybridSign(firstToken) || QUALIFIER_PATTERN.test(firstToken))) {
    state.words.push(isHybridSign(firstToken) ? HYBRID_SIGN : firstToken);
    tokens.shift();
  }
  state.words.push(capitalizeFirstLetter(tokens.shift() ?? ''));
  while (tokens.length > 0) {
    const partWords = readNamePart(tokens, state);
    state.words.push(...partWords);
    state.isInCitation = partWords.length === 0;
    tokens.splice(0, Math.max(partWords.length, 1));
  }
  return state.words.join(' ');
}
