import { schemaFault } from '../../models/faults';
import { settingsSchema } from '../../models/settings';

export default settingsSchema
  .pick({ waterReminders: true, wakingFrom: true, wakingUntil: true })
  .required()
  .refine(({ wakingFrom, wakingUntil }) => wakingFrom !== wakingUntil, {
    path: ['wakingUntil'],
    error: schemaFault('sameAsStart'),
  });
