import type { SaveTarget } from '@/domain/people';
import type { ReportInput } from '@/domain/reports';
import type { CragId } from '../valley/geography';
import type { Handle } from './climbers';

export const REGULARS_SAVES: (SaveTarget & { cragId: CragId })[] = [
  { targetType: 'route', targetId: 'heron-now', cragId: 'heron-buttress' },
  { targetType: 'route', targetId: 'in-the-limelight', cragId: 'kiln-quarry' },
  { targetType: 'crag', targetId: 'belfry-towers', cragId: 'belfry-towers' },
  { targetType: 'route', targetId: 'flour-power', cragId: 'mill-blocks' },
  { targetType: 'route', targetId: 'lightning-conductor', cragId: 'belfry-towers' },
  { targetType: 'crag', targetId: 'heron-buttress', cragId: 'heron-buttress' },
];

export const REPORTS: (ReportInput & { cragId: CragId; by: Handle; minutesAgo: number })[] = [
  {
    cragId: 'heron-buttress',
    by: 'sam',
    minutesAgo: 25,
    crowd: 'some',
    parking: 'filling',
    note: 'Dry everywhere but The Reeds. One rope on Grey Heron.',
  },
  { cragId: 'heron-buttress', by: 'leila', minutesAgo: 170, crowd: 'empty', parking: 'free', note: '' },
  {
    cragId: 'mill-blocks',
    by: 'kenji',
    minutesAgo: 50,
    crowd: 'busy',
    parking: 'full',
    note: 'The yard is full, so walk up from the village. Great friction.',
  },
  {
    cragId: 'owl-slabs',
    by: 'jonah',
    minutesAgo: 95,
    crowd: 'empty',
    parking: 'free',
    note: 'We have it to ourselves.',
  },
  { cragId: 'bakehouse-cave', by: 'ines', minutesAgo: 70, crowd: 'some', parking: 'full', note: '' },
  {
    cragId: 'shepherds-edge',
    by: 'gus',
    minutesAgo: 130,
    crowd: 'empty',
    parking: 'free',
    note: 'Blowing hard on top. Bring a hat.',
  },
];
