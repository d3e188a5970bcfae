/** Numbers as people and spreadsheets write them. What is not a number is NaN, which the domain refuses by name. */
import { z } from 'zod';
import { pointSchema } from '@/domain/geo';

const decimal = (text: string) => Number(text.replace('−', '-').replace(',', '.'));

const degreesCell = z
  .string()
  .transform((text) => decimal(/^([-−+]?\d*[.,]?\d+(e[-+]?\d+)?) ?°?$/i.exec(text)?.[1] ?? 'NaN'));

export const pointCells = {
  lat: degreesCell.pipe(pointSchema.shape.lat),
  lon: degreesCell.pipe(pointSchema.shape.lon),
};

/** An empty cell is `null`. */
export const amountCell = z.string().transform((text, context) => {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    context.addIssue(`“${text}” could be thousands or a decimal. Write a whole number without a separator.`);
  }
  if (text === '') return null;
  return /^\d+( \d{3})*([.,]\d+)?$/.test(text) ? decimal(text.replaceAll(' ', '')) : NaN;
});

export const metresCell = z
  .string()
  .transform((text) => text.replace(/(?<=\d) ?m$/i, ''))
  .pipe(amountCell)
  // Exports write an unknown length as 0.
  .transform((metres) => (metres === null || metres === 0 ? null : Math.round(metres)));
