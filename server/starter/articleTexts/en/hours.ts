import type { ArticleText } from '../articleText';

export const EN_HOURS: ArticleText[] = [
  {
    topic: 'workingHours',
    title: 'How many hours can I work?',
    answer: [
      '<b>Up to 8 hours a day and 40 a week</b>, until you turn 18. Two cases differ:',
      [
        'From 16, in a workplace with a five-day week: up to 9 hours a day.',
        'On the day before your weekly rest day: up to 7 hours.',
      ],
      'If you were kept longer, you are still owed pay for every hour.',
    ],
    law: 'The Youth Work Law 1953 sets these limits.',
    steps: [
      'Log the hours that you really worked, even when they are over the limit.',
      'If it keeps happening, ask for shorter shifts, or write to us.',
    ],
  },
  {
    topic: 'overtime',
    title: 'Do I get extra for overtime?',
    answer: [
      '<b>Yes.</b> Employers may not give overtime to anyone under 18, but if you worked it, you are owed for it.',
      "Guides to teens' rights use the same rates as for adults:",
      [
        'The first two extra hours: <b>125%</b> of your wage.',
        'Every hour after those: <b>150%</b>.',
      ],
      'You may be owed more. Adults also get overtime past the weekly limit, and after 7 hours on a night shift or before the rest day. We have not confirmed that those pay rules cover teens, so the estimate leaves them out.',
    ],
    law: 'The Youth Work Law 1953 bans overtime under 18.',
    steps: [
      'Log the time when you really finished.',
      'Compare the overtime in the payslip simulation with your real payslip.',
      'Worked long weeks or nights? Ask us to check.',
    ],
  },
  {
    topic: 'breaks',
    title: 'When do I get a break?',
    answer: [
      '<b>When you work 6 hours or more.</b> You get 45 minutes, and 30 of them must be in one piece.',
      'On the day before your weekly rest day, the break is 30 minutes.',
      'A break is unpaid, unless you have to stay at work during it.',
    ],
    law: 'The Youth Work Law 1953 requires these breaks.',
    steps: [
      'Enter break minutes only if you were free to leave. If you had to stay, that time is paid.',
      'Not getting a break? Ask for one, or write to us.',
    ],
  },
  {
    topic: 'nightWork',
    title: 'How late at night can I work?',
    answer: [
      '<b>It depends on your age.</b>',
      [
        '<b>Under 16:</b> no work from 20:00 to 08:00.',
        '<b>16 and 17:</b> no work from 22:00 to 06:00. Our sources disagree on whether school pupils must stop at 20:00.',
        '<b>16 and 17, in school holidays:</b> you can work until 01:00. After 23:00, your employer must get you home.',
      ],
      'The law gives no extra pay just because the work is at night.',
    ],
    law: 'The Youth Work Law 1953 sets these hours.',
    steps: [
      'Before a late shift, agree on how you will get home.',
      'Log late hours as they happened.',
      "If you are kept too late, or you aren't sure which hours apply to you, write to us.",
    ],
  },
  {
    topic: 'restDay',
    title: 'Can I work on Saturday?',
    answer: [
      '<b>Not if it is your weekly rest day.</b> Under 18, you get 36 unbroken hours of rest each week, and your employer may not give you work in them.',
      'For Jews, the rest includes Saturday (Shabbat). For everyone else, it includes Friday, Saturday or Sunday.',
      'If you did work in those hours, they pay <b>150%</b>.',
      'Shabbat follows the sunset, so the fixed hours in our estimate are close but not exact.',
    ],
    law: 'The Youth Work Law 1953 protects your weekly rest.',
    steps: [
      'If your rest day is Friday or Sunday, set it in Edit job.',
      'Check that your payslip pays those hours at 150%. If not, ask us.',
    ],
  },
  {
    topic: 'holidays',
    title: 'What do I get on a holiday?',
    answer: [
      '<b>Work on a public holiday pays 150%.</b>',
      'After 3 months in a job, you can also get up to 9 paid holidays a year.',
      'Our estimate leaves holidays out, so you may be owed more than it shows.',
    ],
    law: 'The Wage Protection Law 1958 gives you a payslip, where you can check your holiday pay.',
    steps: [
      "Worked on a holiday? Write its name in the shift's note.",
      "Look for holiday pay on that month's payslip.",
      'Ask us which holidays count for you.',
    ],
  },
];
