export { formatCount } from '../formatCount';
