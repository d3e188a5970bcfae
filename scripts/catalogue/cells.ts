/** Ids and numbers as people and spreadsheets write them. */
import { z } from 'zod';
import { pointSchema } from '@/domain/geo';

const NUMBER = /^[-+]?(\d+( \d{3})*([.,]\d+)?|[.,]\d+)(e[-+]?\d+)?$/i;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3} ?m?$/i;

const plainText = z.string().normalize('NFKC');

/** A spreadsheet may save the id 1 as 1.0 in one file and not in the other. */
export const cragIdCell = plainText
  .min(1, 'The crag_id is empty.')
  .transform((id) => id.replace(/^(\d+)\.0+$/, '$1'));

/** An empty cell is `null`. */
const numberCell = (unit: RegExp | string = '') =>
  plainText.transform((text, context) => {
    if (text === '') return null;
    const bare = text.replace(unit, '').replace(/[−–]/, '-');
    if (!NUMBER.test(bare)) context.addIssue(`“${text}” is not a number.`);
    return Number(bare.replace(',', '.').replaceAll(' ', ''));
  });

const degreesCell = numberCell(/ ?°$/);

export const pointCells = {
  lat: degreesCell.pipe(pointSchema.shape.lat),
  lon: degreesCell.pipe(pointSchema.shape.lon),
};

const unambiguous = plainText.refine((text) => !THOUSANDS_OR_DECIMAL.test(text), {
  error: ({ input }) => `“${input}” could be thousands or a decimal. Write it without a separator.`,
});

export const countCell = unambiguous.pipe(numberCell());

/** Exports write an unknown length as 0. */
export const metresCell = unambiguous
  .pipe(numberCell(/ ?m$/i))
  .transform((metres) => (metres ? Math.round(metres) : null));
