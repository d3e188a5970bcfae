import { readFileSync, statSync } from 'node:fs';
import { stripVTControlCharacters } from 'node:util';
import { decodeHTMLStrict } from 'entities';
import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import type { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { parseOrRefuse, Refusal } from '@/domain/refusal';
import { foldName } from '@/domain/search';

export interface SkippedRow {
  file: string;
  line: number;
  reason: string;
}

interface TableFormat<Schema> {
  /** Takes each cell as text, under its column's name. */
  row: Schema;
  required: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const OTHER_TITLES = new Map(
  Object.entries({ latitude: 'lat', longitude: 'lon', lng: 'lon', long: 'lon', length: 'lengthm' }),
);

function readText(file: string): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new Refusal(`${file}: There is no such file.`);
  if (stats.size > LIMITS.importBytes) {
    throw new Refusal(`${file}: An import file can have at most ${LIMITS.importBytes / 2 ** 20} MB.`);
  }
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new Refusal(`${file}: This is not UTF-8 text. Save it as “CSV UTF-8”.`);
  }
}

/** The header is the line that names the most required columns. It also settles the separator. */
function findHeader(file: string, text: string, required: string[]) {
  const candidates = text.split('\n', HEADER_WITHIN_LINES).flatMap((line, index, lines) =>
    SEPARATORS.map((separator) => {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter: separator }).data;
      const titles = cells.map(foldName).map((title) => OTHER_TITLES.get(title) ?? title);
      const missing = required.filter((column) => !titles.includes(foldName(column)));
      return {
        separator,
        titles,
        missing,
        line: index + 1,
        end: lines.slice(0, index + 1).join('\n').length,
      };
    }),
  );
  const header = maxBy(candidates, ({ missing }) => -missing.length);
  if (!header || !text.trim()) throw new Refusal(`${file}: The file is empty.`);
  if (header.missing.length > 0) {
    throw new Refusal(
      `${file}: The header lacks ${header.missing.join(', ')}. It needs the columns ${required.join(', ')}.`,
    );
  }
  return header;
}

/** The parser takes a quote as opening a cell only when no space comes before it. */
const closeUpQuotes = (text: string, separator: string) =>
  text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*") *(?=[${separator}]|$)`, 'gm'), '$1$2');

const tidy = (cell = '') =>
  decodeHTMLStrict(stripVTControlCharacters(cell))
    .normalize()
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();

/**
 * Hands each row of a CSV file to `take`, and gives back the rows that the format or `take` refused.
 * A file that cannot be read as a whole is refused.
 */
export function readTable<Schema extends z.ZodObject>(
  file: string,
  format: TableFormat<Schema>,
  take: (row: z.output<Schema>, line: number) => void,
): SkippedRow[] {
  const text = readText(file);
  const { separator, titles, ...header } = findHeader(file, text, format.required);
  const columns = Object.keys(format.row.shape).map((name) => {
    const position = titles.indexOf(foldName(name));
    if (position !== titles.lastIndexOf(foldName(name)))
      throw new Refusal(`${file}: The header has two ${name} columns.`);
    return { name, position };
  });
  const width = titles.findLastIndex(Boolean) + 1;

  function takeCells(cells: string[], line: number) {
    if (cells.slice(width).some(tidy)) {
      throw new Refusal('It has more cells than the header. Put quotes round text that holds the separator.');
    }
    const row = Object.fromEntries(columns.map(({ name, position }) => [name, tidy(cells[position])]));
    take(parseOrRefuse(format.row, row), line);
  }

  const skipped: SkippedRow[] = [];
  let nextLine = header.line + 1;
  Papa.parse<string[]>(closeUpQuotes(text.slice(header.end + 1), separator), {
    delimiter: separator,
    newline: '\n',
    step({ data: cells, errors }) {
      const line = nextLine;
      nextLine += cells.join('').split('\n').length;
      // Past an open quote there is no telling where the rows end.
      if (errors.length > 0)
        throw new Refusal(
          `${file}, line ${line}: A quote is left open, or not doubled inside a quoted cell.`,
        );
      const repeatsHeader = titles.every((title, position) => foldName(cells[position] ?? '') === title);
      if (repeatsHeader || !cells.some(tidy)) return;
      try {
        takeCells(cells, line);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        skipped.push({ file, line, reason: error.message });
      }
    },
  });
  return skipped;
}
