import { deburr } from 'es-toolkit/string';

interface Named {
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

/** A name without its case, accents, ligatures, punctuation and spaces. */
export const foldName = (name: string): string => foldWords(name).flat().join('');

/** Everywhere a match may start: each part, and each punctuated word as a whole ("dont" in "Don't"). */
const startsOf = (words: string[][]) =>
  words.flatMap((parts) => (parts.length > 1 ? [...parts, parts.join('')] : parts));

interface Entry<Item> {
  item: Item;
  folded: string;
  /** The first code of `folded`, which spares most entries a look at their text. */
  initial: number;
  /** The name's starts, each after a space, so that `includes(' ros')` means "a word starts with ros". */
  spaced: string;
}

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
 * no scores: buckets hold them in result order, so a search stops once it has enough.
 */
export function indexByName<Item extends Named>(items: readonly Item[]) {
  const buckets = new Map<string, Entry<Item>[]>();
  const names = items.map((item) => {
    const words = foldWords(item.name);
    const starts = startsOf(words);
    const folded = words.flat().join('');
    return { starts, entry: { item, folded, initial: folded.charCodeAt(0), spaced: ` ${starts.join(' ')}` } };
  });
  names.sort((a, b) => a.entry.folded.length - b.entry.folded.length);

  for (const { starts, entry } of names) {
    for (const start of starts) {
      for (let letters = Math.min(start.length, BUCKET_LETTERS); letters > 0; letters--) {
        const key = start.slice(0, letters);
        const bucket = buckets.get(key);
        if (!bucket) buckets.set(key, [entry]);
        else if (bucket[bucket.length - 1] !== entry) bucket.push(entry);
      }
    }
  }

  return (query: string, limit = Infinity): Item[] => {
    const words = foldWords(query);
    if (words.length === 0) return [];
    const bucketOf = ([first = '']: string[]) => buckets.get(first.slice(0, BUCKET_LETTERS)) ?? [];
    const rarest = words.reduce((a, b) => (bucketOf(b).length < bucketOf(a).length ? b : a));
    // A word no longer than its bucket's key is in every name there.
    const unproven = words.filter(
      (word) => word !== rarest || word.length > 1 || word.join('').length > BUCKET_LETTERS,
    );
    const matches = unproven.map(wordMatcher).reduce(
      (both, next) => (spaced) => both(spaced) && next(spaced),
      () => true,
    );
    const foldedQuery = words.flat().join('');
    const initial = foldedQuery.charCodeAt(0);

    const leading: Item[] = [];
    const others: Item[] = [];
    for (const entry of bucketOf(rarest)) {
      if (leading.length >= limit) break;
      const found = entry.initial === initial && entry.folded.startsWith(foldedQuery) ? leading : others;
      if (found.length < limit && matches(entry.spaced)) found.push(entry.item);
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
 * `namePrefixOf(text)`, ordered by `nameLength`, then narrow the answer with `indexByName`.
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
