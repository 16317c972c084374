import { runScript } from '../tools';
import { writeChime } from './chime';
import { writeIcons } from './icons';

writeChime();
runScript(writeIcons);
