export { ClimberHead } from './ClimberHead';
