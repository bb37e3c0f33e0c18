import {STATE_NAMES} from './stateNames.js';

/** Marks a term that holds a whole name or alias rather than one word. */
const NAME_MARKER = '=';
const MAXIMUM_TERM_LENGTH = 200;
const MAXIMUM_QUERY_WORD_COUNT = 12;

const FULL_WORD_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['univ', 'university'],
]);
const ABBREVIATION_BY_FULL_WORD = new Map(
  [...FULL_WORD_BY_ABBREVIATION].map(([short, full]) => [full, short]),
);
const OPTIONAL_WORDS = new Set(['the', 'of', 'and', 'at']);
/** Ends "Ohio State University-Main Campus" and "Kent State University at Kent". */
const FLAGSHIP_SUFFIX_PATTERN = / main campus$|(?<=^(\w+) .*) at \1$/;
/** Fans leave these out: "Texas A&M" means "Texas A&M University". */
const GENERIC_AFFIX_PATTERN =
  /^university of | (university|college|academy|high school|high)$/;

/** Lower-case words without accents or punctuation; "A & M" becomes "am". */
function splitIntoWords(text: string): string[] {
  // Most names are plain words, to which none of the rules below applies.
  if (/^[a-z0-9 ]*$/i.test(text) && !/ and /i.test(text)) {
    return text.toLowerCase().match(/\w+/g) ?? [];
  }
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}|['’‘`ʻʼ]/gu, '')
      .replace(
        /\b(?:[a-z]\.){2,}/g,
        initials => ` ${initials.replaceAll('.', '')} `,
      )
      .replace(/\b([a-z])(?: ?& ?| and )([a-z])\b/g, '$1$2')
      .replace(/&(?=.*\S)/g, ' and ')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function createPhrase(words: string[]): string {
  return words
    .map(word => FULL_WORD_BY_ABBREVIATION.get(word) ?? word)
    .join(' ')
    .replace(/^the /, '');
}

function quoteTerm(term: string): string {
  return `'${term.slice(0, MAXIMUM_TERM_LENGTH)}'`;
}

export function createSortName(name: string): string {
  return splitIntoWords(name).join(' ').slice(0, MAXIMUM_TERM_LENGTH);
}

/** Returns the `tsvector` literal that a school is found by. */
export function createSearchTerms(school: {
  name: string;
  aliases?: string[];
  city: string;
  state: string;
}): string {
  const {name, aliases = [], city, state} = school;
  // Loops, because flatMap is several times slower and this runs per imported row.
  const terms = new Set(
    splitIntoWords(`${city} ${state} ${STATE_NAMES[state] ?? ''}`),
  );
  for (const text of [name, ...aliases]) {
    const words = splitIntoWords(text);
    const phrase = createPhrase(words);
    const flagshipName = phrase.replace(FLAGSHIP_SUFFIX_PATTERN, '');
    words.forEach(word => terms.add(word));
    terms.add(NAME_MARKER + phrase);
    terms.add(NAME_MARKER + flagshipName);
    terms.add(NAME_MARKER + flagshipName.replace(GENERIC_AFFIX_PATTERN, ''));
  }
  for (const term of terms) {
    terms.add(
      FULL_WORD_BY_ABBREVIATION.get(term) ??
        ABBREVIATION_BY_FULL_WORD.get(term) ??
        term,
    );
  }
  return [...terms].map(quoteTerm).join(' ');
}

/** `tsquery` literals for one search, from the strictest to the loosest. */
export interface TermQueries {
  exactName: string;
  namePrefix: string;
  wholeWords: string;
  wordPrefixes: string;
}

/** Returns null if `query` has no letters or digits. */
export function createTermQueries(query: string): TermQueries | null {
  const words = splitIntoWords(query).slice(0, MAXIMUM_QUERY_WORD_COUNT);
  if (words.length === 0) {
    return null;
  }
  const requiredWords = words.filter(word => !OPTIONAL_WORDS.has(word));
  const terms = (requiredWords.length > 0 ? requiredWords : words).map(
    quoteTerm,
  );
  const nameTerm = quoteTerm(NAME_MARKER + createPhrase(words));
  return {
    exactName: nameTerm,
    namePrefix: `${nameTerm}:*`,
    wholeWords: terms.join(' & '),
    wordPrefixes: terms.map(term => `${term}:*`).join(' & '),
  };
}
