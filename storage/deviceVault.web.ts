import deviceKeyValue from './deviceKeyValue';
import { vaultIn } from './token';

export default vaultIn(deviceKeyValue);
