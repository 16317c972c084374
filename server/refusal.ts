export { STATUS_OF } from '../core/models/refusals';
