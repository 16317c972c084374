import { install } from './install.mjs';

install({ compiled: true });
