import type { Look } from '@/domain/look';

/** The light comes from the upper left. */
export interface Tone {
  base: string;
  shade: string;
  light: string;
}

export const tone = (base: string, shade: string, light: string): Tone => ({ base, shade, light });

export const WHITE = '#FFFFFF';
export const CHALK = '#FAF6EE';
export const SHADOW = '#24140E';
export const RUBBER = '#26262D';
export const WEBBING = '#383A43';
export const STEEL = tone('#D5DCE2', '#93A0AB', '#F4F7F9');
export const GOLD = tone('#F4C247', '#D69A28', '#FFE9A3');

export const SKIN: Record<Look['skin'], Tone> = {
  porcelain: tone('#FAD9C5', '#E9B79F', '#FFF1E7'),
  peach: tone('#F6C9A6', '#E4A983', '#FDDFC6'),
  sand: tone('#E9B78A', '#D3996A', '#F5CFAA'),
  honey: tone('#D9A066', '#BF834B', '#E9BB88'),
  bronze: tone('#BE8253', '#A2673C', '#D29C6F'),
  sienna: tone('#A0643E', '#844D2C', '#B87D55'),
  umber: tone('#80502F', '#663C21', '#9A6844'),
  ebony: tone('#5F3B27', '#4A2B1B', '#7A513A'),
};

export const HAIR: Record<Look['hairColor'], Tone> = {
  black: tone('#251C1C', '#140E0F', '#4D4042'),
  brown: tone('#4A3022', '#342016', '#714E39'),
  chestnut: tone('#7C4024', '#5C2C17', '#A5623C'),
  ginger: tone('#C9602B', '#A3471C', '#E98B4F'),
  blond: tone('#E6B95C', '#C4933A', '#F8DE98'),
  silver: tone('#C6C8CE', '#9C9FA9', '#EEEFF2'),
  teal: tone('#2C9490', '#1D706F', '#63C2BA'),
  plum: tone('#7F3F7C', '#5E2B5E', '#AD69A6'),
};

/** A headscarf is dyed after the hair colour, in shades that read as cloth. */
export const SCARF: Record<Look['hairColor'], Tone> = {
  black: tone('#363A4C', '#252837', '#585E78'),
  brown: tone('#8D7566', '#705A4D', '#B19A8A'),
  chestnut: tone('#A23F45', '#802D35', '#C76669'),
  ginger: tone('#DE7B4A', '#BC5F33', '#F2A377'),
  blond: tone('#EBC257', '#CBA038', '#F9E09A'),
  silver: tone('#DDE1EA', '#B5BCCB', '#F7F8FB'),
  teal: HAIR.teal,
  plum: HAIR.plum,
};

/** A top's light tone is the backdrop of its avatar, so none is the colour of skin. */
export const TOPS: Record<Look['top'], Tone> = {
  moss: tone('#619664', '#4A7A50', '#CFE3C8'),
  lake: tone('#3585AB', '#276A8C', '#C5E0EC'),
  ember: tone('#E37A33', '#C35F21', '#BFDDE0'),
  sun: tone('#F0C04A', '#D6A030', '#FBEDC0'),
  berry: tone('#C8465C', '#A53349', '#F5CDD1'),
  heather: tone('#8F78BC', '#735E9F', '#DFD6F0'),
  chalk: tone('#F3EEE3', '#D6CEBE', '#C9DAD6'),
  coal: tone('#41444E', '#2F313A', '#D3D6DD'),
};

export const TROUSERS: Record<Look['trousers'], Tone> = {
  earth: tone('#7E5B48', '#654636', '#9C7862'),
  slate: tone('#48596D', '#364557', '#677A90'),
  olive: tone('#6C7343', '#555B32', '#8C9460'),
  dune: tone('#CDB184', '#B09366', '#E4CDA6'),
  rust: tone('#AD5636', '#8D4127', '#C97655'),
  denim: tone('#426A9C', '#31537F', '#6C90BC'),
  wine: tone('#78344A', '#5D2538', '#984F66'),
  coal: tone('#393B44', '#292A32', '#565965'),
};
