export { createCrag } from './createCrag';
export { editCrag } from './editCrag';
export { getWeather, refreshWeather } from './weather';
