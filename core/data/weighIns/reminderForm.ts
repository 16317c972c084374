import { schemaFault } from '../../models/faults';
import { settingsSchema } from '../../models/settings';

export default settingsSchema
  .pick({ weighInReminder: true, weighInWeekdays: true, weighInTime: true })
  .required()
  .refine(form => !form.weighInReminder || form.weighInWeekdays.length > 0, {
    path: ['weighInWeekdays'],
    error: schemaFault('weekdayMissing'),
  })
  .overwrite(form => ({
    ...form,
    weighInWeekdays: [...form.weighInWeekdays].sort(),
  }));
