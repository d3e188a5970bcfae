const light = {
  sky: '#F7E6CF',
  ridge: '#D9DCC6',
  ground: '#B5CBB2',
  grass: '#6E9C80',
  cloud: '#FFFFFF',
  paper: '#FFFDF8',
  paperShade: '#EADFCB',
  teal: '#306E6F',
  tealShade: '#22524F',
  tealLight: '#8FC1B8',
  ember: '#DE7338',
  emberShade: '#B5532A',
  gold: '#EDB447',
  stoneLight: '#E6B98C',
  stone: '#CB9464',
  stoneShade: '#A56E48',
  wood: '#7A5642',
  steel: '#8D9A9F',
};
export type Inks = typeof light;

const dark: Inks = {
  ...light,
  sky: '#2B3648',
  ridge: '#364B55',
  ground: '#3B5C55',
  grass: '#6A9B83',
  cloud: '#8493A5',
  paper: '#E9E2D4',
  paperShade: '#C7BBA5',
  teal: '#4A9391',
  tealShade: '#316C6C',
  stoneLight: '#D6A87E',
  stone: '#B58259',
  stoneShade: '#8B5E41',
  wood: '#94705A',
  steel: '#AEB9BD',
};

export const INKS = { light, dark };
