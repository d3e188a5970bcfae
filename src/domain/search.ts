import { compact, maxBy, uniq } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import memoizeOne from 'memoize-one';

export interface Named {
  name: string;
}

const NOT_A_LETTER = /[^\p{L}\p{N}]+|[ʼʻ]/u;
const BUCKET_LETTERS = 3;

/** Words, each split at its punctuation: "L'Homme Pressé" gives `[['l', 'homme'], ['presse']]`. */
const foldWords = (text: string): string[][] =>
  deburr(text.normalize('NFKD'))
    .toLowerCase()
    .split(/\s+/)
    .map((word) => word.split(NOT_A_LETTER).filter(Boolean))
    .filter((parts) => parts.length > 0);

/** One keystroke is put to the indexes of hundreds of crags. */
const foldQuery = memoizeOne(foldWords);

/** A name without its case, accents, ligatures, punctuation and spaces. */
export const foldName = (name: string): string => foldWords(name).flat().join('');

/** Everywhere a match may start: each part, and each punctuated word as a whole ("dont" in "Don't"). */
const startsOf = (words: string[][]) =>
  words.flatMap((parts) => (parts.length > 1 ? [...parts, parts.join('')] : parts));

const keyOf = (start: string) => start.slice(0, BUCKET_LETTERS);

/** By the first one, two and three letters of a start: the positions of the names that have it, ascending. */
function bucketsOf(startsByName: string[][]) {
  const buckets = new Map<string, number[]>();
  startsByName.forEach((starts, at) => {
    for (const start of starts) {
      for (let key = keyOf(start); key !== ''; key = key.slice(0, -1)) {
        const bucket = buckets.get(key);
        if (!bucket) buckets.set(key, [at]);
        else if (bucket[bucket.length - 1] !== at) bucket.push(at);
      }
    }
  });
  return (start = '') => buckets.get(keyOf(start)) ?? [];
}

/** Asked about ascending positions, it says which the bucket holds, in one pass over it. */
function walkerOf(bucket: number[]) {
  let next = 0;
  return (at: number) => {
    while (next < bucket.length - 1 && (bucket[next] ?? at) < at) next++;
    return bucket[next] === at;
  };
}

/** Tests a name's starts, each after a space, so that `includes(' ros')` means "a word starts with ros". */
function wordMatcher(parts: string[]) {
  const whole = ` ${parts.join('')}`;
  const each = parts.map((part) => ` ${part}`);
  return (spaced: string) =>
    spaced.includes(whole) || (each.length > 1 && each.every((part) => spaced.includes(part)));
}

/**
 * Indexes names for search from the start of any word. Results are best first: the exact name, names
 * that begin with the query, then the rest, shorter before longer.
 *
 * Full-text libraries score every hit, which for a half-typed "la" is slower than scanning. Names need
 * no scores: buckets hold them in result order, and only a name that is in every word's bucket is looked at.
 */
export function indexByName<Item extends Named>(items: readonly Item[]) {
  const names = items.map((item) => {
    const words = foldWords(item.name);
    return { item, folded: words.flat().join(''), starts: startsOf(words) };
  });
  names.sort((a, b) => a.folded.length - b.folded.length);
  const withWord = bucketsOf(names.map(({ starts }) => starts));
  const withBeginning = bucketsOf(names.map(({ folded }) => [folded]));
  const sorted = names.map(({ item }) => item);
  const folded = names.map((name) => name.folded);
  const spaced = names.map(({ starts }) => ['', ...starts].join(' '));

  return (query: string, limit = Infinity): Item[] => {
    const words = foldQuery(query);
    const [rarest, ...wider] = words.map(([first]) => withWord(first)).sort((a, b) => a.length - b.length);
    if (!rarest?.length) return [];
    const foldedQuery = words.flat().join('');
    const inEveryBucket = wider.reduce((kept, bucket) => kept.filter(walkerOf(bucket)), rarest);
    const mayLead = walkerOf(withBeginning(foldedQuery));
    // A bucket is proof enough of whatever is no longer than its key.
    const unproven = words.filter((word) => word.join('') !== keyOf(word[0] ?? '')).map(wordMatcher);
    const isShort = foldedQuery === keyOf(foldedQuery);

    const leading: Item[] = [];
    const others: Item[] = [];
    for (const at of inEveryBucket) {
      if (leading.length >= limit) break;
      const item = sorted[at];
      if (item === undefined || !unproven.every((isIn) => isIn(spaced[at] ?? ''))) continue;
      const leads = mayLead(at) && (isShort || folded[at]?.startsWith(foldedQuery));
      (leads ? leading : others).push(item);
    }
    return leading.concat(others).slice(0, limit);
  };
}

/** The order of `indexByName` as a number, for merging the results of several indexes. */
export const nameRank = (foldedName: string, foldedQuery: string): number =>
  foldedName.length + (foldedName.startsWith(foldedQuery) ? 0 : 500);

const SHORTEST_PREFIX = 2;
const LONGEST_PREFIX = 14;
const PREFIXED_WORDS = 5;

/**
 * The fields that make a document findable by name on the server: query `namePrefixes` for
 * `prefixesToTry(text)`, ordered by `nameLength`, then narrow the answer with `indexByName`.
 */
export function nameSearchFields(name: string) {
  const parts = foldWords(name).flat();
  const prefixes = new Set<string>();
  parts.slice(0, PREFIXED_WORDS).forEach((_, start) => {
    // By code point: Firestore rejects half of a surrogate pair.
    const rest = [...parts.slice(start).join('')];
    for (let end = SHORTEST_PREFIX; end <= Math.min(rest.length, LONGEST_PREFIX); end++) {
      prefixes.add(rest.slice(0, end).join(''));
    }
  });
  return { namePrefixes: [...prefixes], nameLength: parts.join('').length };
}
export type NameSearchFields = ReturnType<typeof nameSearchFields>;

/** What to look for in `namePrefixes`, or `null` while the text is too short to ask the server. */
export function namePrefixOf(query: string): string | null {
  const prefix = [...foldName(query)].slice(0, LONGEST_PREFIX);
  return prefix.length < SHORTEST_PREFIX ? null : prefix.join('');
}

/** In the order to try them. The whole text finds only adjacent words, so its longest word follows. */
export function prefixesToTry(query: string): string[] {
  const longestWord = maxBy(foldWords(query).flat(), ({ length }) => length) ?? '';
  return uniq(compact([query, longestWord].map(namePrefixOf)));
}
