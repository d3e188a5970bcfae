import { Txt } from './Txt';

/** About two lines of the hero size. A longer name in that size would fill the screen. */
const LONGEST_HERO = 36;

export const PageName = ({ name }: { name: string }) => (
  <Txt role="heading" variant={name.length > LONGEST_HERO ? 'title' : 'hero'}>
    {name}
  </Txt>
);
