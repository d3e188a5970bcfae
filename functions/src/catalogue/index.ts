export { createCrag } from './createCrag';
export { editCrag } from './editCrag';
