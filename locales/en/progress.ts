export default {
  "loading": "Loading…",
  "incomplete": "Earlier meals will show once they are here, and the other figures may change.",
  "meals": "Meals",
  "calendar": "Calendar of meals",
  "noMeals": "no meals",
  "rule": "Late is {{minutes}} minutes or more after a meal’s time. Missed means that it was not marked.",
  "counts": {
    "onTime_one": "{{count}} on time",
    "onTime_other": "{{count}} on time",
    "late_one": "{{count}} late",
    "late_other": "{{count}} late",
    "skipped_one": "{{count}} skipped",
    "skipped_other": "{{count}} skipped",
    "missed_one": "{{count}} missed",
    "missed_other": "{{count}} missed",
    "eaten_one": "{{count}} eaten with no time",
    "eaten_other": "{{count}} eaten with no time",
    "open_one": "{{count}} open",
    "open_other": "{{count}} open"
  },
  "onTime": {
    "title": "Eaten on time",
    "of_one": "{{meals}} of {{count}} meal",
    "of_other": "{{meals}} of {{count}} meals",
    "none": "Meals count here as you mark them"
  },
  "missed": {
    "title": "Most often missed",
    "none": "No meal missed",
    "times_one": "Once",
    "times_other": "{{count}} times",
    "timesEach_one": "Once each",
    "timesEach_other": "{{count}} times each"
  },
  "trend": {
    "title": "Weight trend",
    "none": "Needs two weigh-ins"
  },
  "water": {
    "title": "Water a day",
    "none": "No drinks logged",
    "over_one": "From {{count}} logged day",
    "over_other": "Average of {{count}} logged days"
  },
  "form": {
    "title": "Make a report",
    "kind": "Format",
    "kinds": {
      "pages": "Report",
      "csv": "Meals as CSV"
    },
    "hints": {
      "pages": "Meals with their notes, drinks and your weight, to take to a dietitian. Up to {{max}} days.",
      "csv": "A row for each meal, missed ones included, for a spreadsheet. Up to {{max}} days."
    },
    "ends": {
      "from": "First day",
      "to": "Last day"
    },
    "print": "Print or save as PDF",
    "share": "Share as PDF",
    "export": "Export meals"
  },
  "report": {
    "title": "Meal and weight report",
    "weight": "Weight",
    "drinks": "Drinks",
    "meal": "Meal",
    "allMeals": "All meals",
    "day": "Day",
    "dayByDay": "Day by day",
    "noWeighIns": "No weigh-ins on these days",
    "chart": "Dots are weigh-ins and the line is their trend, which stood at {{trend}} on {{date}}.",
    "outcomes": {
      "onTime": "On time",
      "late": "Late",
      "skipped": "Skipped",
      "missed": "Missed",
      "eaten": "Eaten, no time",
      "open": "Open"
    },
    "entries": {
      "onTime": "{{time}}",
      "late": "{{time}} (late)",
      "skipped": "skipped",
      "missed": "missed",
      "eaten": "eaten",
      "open": "open"
    }
  }
} as const;