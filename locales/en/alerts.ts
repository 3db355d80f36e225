export const alerts = {
  title: 'Your rights',
  readMore: 'Read about this',
  recentShifts: 'This month and last month',
  jobs: 'Where this applies',
  reassurance:
    "You did nothing wrong. Keeping these rules is the employer's job, and every hour you worked must be paid.",
  scope: "We only see what you log, so we can't check everything.",
  empty: 'Nothing to show here now',
  titleWithCount: '{{title}} · {{shifts}}',
  badgeWithCount: '{{label}} +{{extraCount}}',
  acrossJobs: '{{total}}, in all your jobs together',
  wageNow: 'Your wage is {{hourlyWage}} an hour',
  kinds: {
    belowMinimum: {
      title: 'Wage below your minimum',
      rule: 'Your employer must pay you at least {{minimumWage}} an hour.',
    },
    minimumRising: {
      title: 'Your minimum is going up',
      rule: 'From {{date}}, your employer must pay you at least {{minimumWage}} an hour.',
    },
    tooYoung: {
      title: 'Too young for regular work',
      badge: 'Age',
      rule: 'At {{age}}, an employer may hire you only to perform or model, and needs a permit.',
    },
    schoolHolidaysOnly: {
      title: 'School holidays only',
      rule: 'At {{age}}, an employer may usually give you only light work, in official school holidays.',
    },
    nightWork: {
      title: 'Night work',
      badge: 'Night work',
      rule: 'At {{age}}, an employer may not have you work between {{from}} and {{until}}.',
      ruleWithHolidays:
        'At {{age}}, an employer may not have you work between {{from}} and {{until}}. In school holidays the limit is {{holidayFrom}}.',
      fact: '{{duration}} h at night',
    },
    restDay: {
      title: 'Work on your rest day',
      badge: 'Weekly rest',
      rule: 'An employer may not have anyone under {{adultAge}} work on their rest day, and must pay {{payPct}}% if they did.',
      fact: '{{duration}} h in your weekly rest',
    },
    dailyHours: {
      title: 'Too many hours in a day',
      badge: 'Long day',
      rule: 'An employer may not have you work more than {{maxHours}} hours a day.',
      ruleWithFiveDayWeek:
        'An employer may not have you work more than {{maxHours}} hours a day, or {{fiveDayWeekMaxHours}} in a place that works five days a week.',
      ruleOnRestEve:
        'On the day before your rest day, an employer may not have you work more than {{maxHours}} hours.',
      fact: '{{duration}} h that day',
    },
    weeklyHours: {
      title: 'Too many hours in a week',
      badge: 'Long week',
      rule: 'An employer may not have you work more than {{maxHours}} hours a week.',
      fact: '{{duration}} h that week',
    },
    missingBreak: {
      title: 'Missing break',
      badge: 'Break due',
      rule: 'On a day with {{afterHours}} hours of work or more, your employer must give you a {{requiredMinutes}}-minute break.',
      fact: 'Only {{breakMinutes}} min of break',
      factWithoutBreak: 'No break logged',
    },
  },
};
