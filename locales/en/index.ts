import account from './account';
import common from './common';
import faults from './faults';
import importing from './importing';
import meals from './meals';
import progress from './progress';
import reminders from './reminders';
import reminding from './reminding';
import settings from './settings';
import shell from './shell';
import sync from './sync';
import water from './water';
import weighIns from './weighIns';
import weight from './weight';

export default {
  common,
  shell,
  account,
  sync,
  settings,
  meals,
  progress,
  reminders,
  reminding,
  weighIns,
  weight,
  water,
  importing,
  faults,
};
