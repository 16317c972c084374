export default {
  boxes: {
    stones: '{{label}}, stones',
    pounds: '{{label}}, pounds',
  },
  period: {
    range: '{{from}} – {{to}}',
    previous: 'Previous period',
    next: 'Next period',
    empty: 'No weigh-ins in this period.',
    count_one: '{{count}} weigh-in in this period',
    count_other: '{{count}} weigh-ins in this period',
  },
  bmi: {
    title: 'BMI',
    addHeight: 'Add your height to see it',
    basis: {
      kg: 'Latest weigh-in, at {{cm}} cm',
      lb: 'Latest weigh-in, at {{feet}} ft {{inches}} in',
    },
  },
  height: {
    title: 'Height',
    feet: 'Feet',
    inches: 'Inches',
    hint: 'It is used only to work out your BMI.',
    remove: 'Remove height',
    removed: 'Height removed',
  },
  today: {
    title: 'Your weight',
    trend: 'Weight trend {{weight}}',
    loading: 'Loading…',
    none: 'Nothing logged yet',
    done: 'Weighed today',
    last: 'Last weighed {{date}}',
    log: 'Log weight',
    edit: 'Edit today’s weight',
  },
} as const;
