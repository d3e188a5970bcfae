import type { Graded } from '@/store/standing';
import { BesidePicture, type BesidePictureProps } from './BesidePicture';
import { GradeBadge } from './GradeBadge';

/** Words about a route beside its grade. */
export const BesideGrade = ({
  graded,
  ...words
}: Omit<BesidePictureProps, 'picture'> & { graded: Graded }) => (
  <BesidePicture picture={<GradeBadge graded={graded} />} {...words} />
);
