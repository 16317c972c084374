import type english from '../en/meals';
import type { Translation } from '../translation';
import schedules from './schedules';
import today from './today';

export default {
  duration: {
    minutes: '{{minutes}} Min.',
    hours: '{{hours}} Std.',
    both: '{{hours}} Std. {{minutes}} Min.',
  },
  minuteUnit: 'Min.',
  label: 'Name',
  time: 'Uhrzeit',
  status: {
    upcoming: 'geplant',
    eaten: 'gegessen',
    skipped: 'aus\u00adgelassen',
    missed: 'verpasst',
    earlier: 'früher',
  },
  marked: {
    eaten: '{{meal}} als gegessen markiert',
    skipped: '{{meal}} als ausgelassen markiert',
  },
  lead: {
    now: '{{time}}, jetzt',
    ahead: '{{time}}, in {{duration}}',
    ago: '{{time}}, vor {{duration}}',
    noSchedule: 'Heute gilt kein Plan',
    planOnce: 'Plane deine Mahlzeiten einmal und lass dich an jede erinnern.',
    goToSchedules: 'Zu den Plänen',
    ready: 'Zeit zu essen?',
    countFromStart: 'Deine Mahlzeiten zählen ab deinem Start.',
    eatenOf_one: '{{eaten}} von {{count}} gegessen',
    eatenOf_other: '{{eaten}} von {{count}} gegessen',
    next: 'Nächste Mahlzeit',
    markEaten: 'Gegessen',
  },
  day: {
    title: 'Mahlzeiten',
    from: 'Von {{day}}',
    add: 'Neue Mahlzeit',
    example: 'z. B. Snack',
    startedAt: 'Gestartet um {{time}}',
    changeStart: 'Gestartet um {{time}}. Start ändern',
    waiting: 'wartet auf den Start',
    start: 'Start des Tages',
    startHint:
      'Mahlzeiten, die du nicht markiert oder verschoben hast, richten sich danach.',
    todayOnly: 'Das gilt nur für heute.',
    deleteMeal: 'Mahlzeit löschen',
    mealDeleted: '{{meal}} gelöscht',
  },
  row: {
    tomorrow: 'morgen, {{time}}',
    extra: 'extra',
    changeTime: '{{facts}}. Uhrzeit ändern',
    skip: '{{meal}} auslassen',
    markEaten: '{{meal}} als gegessen markieren',
    undo: {
      eaten: 'Rückgängig: {{meal}} gegessen',
      skipped: 'Rückgängig: {{meal}} ausgelassen',
    },
  },
  ...today,
  ...schedules,
} satisfies Translation<typeof english>;
