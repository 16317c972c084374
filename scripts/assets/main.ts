import { writeChime } from './chime';
import { writeIcons } from './icons';

writeChime();
void writeIcons();
