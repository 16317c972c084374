/** Every bound on what a person or a client can store. Forms and the server check the same ones. */
const LIMITS = {
  weightKg: { min: 20, max: 400 },
  heightCm: { min: 90, max: 250 },
  noteLength: 200,
  drinkMl: { min: 10, max: 2000 },
  waterGoalMl: { min: 250, max: 6000 },
  sizeLabelLength: 20,
  /** The editor's limit. A merge never drops a size, so a stored drink may hold more. */
  sizesPerDrink: 6,
  scheduleNameLength: 40,
  mealLabelLength: 30,
  mealsPerSchedule: 12,
  remindersPerDirection: 3,
  reminderMinutes: { min: 5, max: 240 },
  offsetMinutes: { min: 0, max: 1439 },
  freeEnabledSchedules: 2,
  feedbackLength: 1000,
  passwordLength: { min: 10, max: 128 },
  /** Sizes in one drink or meals in one day, tombstones included. */
  partsPerRecord: 500,
  /** One for each day on which the goal changed. */
  earlierWaterGoals: 4000,
  fieldStamps: 64,
  /** A device whose value has dropped off a weigh-in's list is told of a loss, to be safe. */
  replacedValues: 20,
  recordsPerBatch: 1000,
  recordsPerPage: 5000,
  /** The weigh-ins that come with the recent days, however old they are. */
  latestWeighIns: 30,
} as const;

export default LIMITS;
