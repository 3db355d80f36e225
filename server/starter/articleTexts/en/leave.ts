import type { ArticleText } from '../articleText';

export const EN_LEAVE: ArticleText[] = [
  {
    topic: 'vacation',
    title: 'How many paid vacation days do I get?',
    answer: [
      '<b>18 calendar days a year</b> while you are under 18. Adults get 16.',
      "Days that you didn't use are paid out when the job ends, whether you quit or were fired.",
      'Your real balance can differ from our estimate:',
      [
        'If you work part time, the law counts the days that you worked, so you may have far fewer vacation days.',
        'In a job shorter than 75 days, you get 4% of your wages in place of vacation days.',
      ],
    ],
    law: 'The Annual Leave Law 1951 gives you paid vacation.',
    steps: [
      'Log the vacation days that you take.',
      'Compare our balance with the one on your payslip, and ask us if they are far apart.',
      'When you leave, check that your unused days were paid.',
    ],
  },
  {
    topic: 'sickDays',
    title: "Do I get paid when I'm sick?",
    answer: [
      '<b>Yes, from the second day.</b> You earn 1.5 sick days for each month of work. When you are ill, they pay:',
      ['Day 1: nothing.', 'Days 2 and 3: half pay.', 'From day 4: full pay.'],
      "Sick days that you didn't use are never paid out.",
    ],
    law: 'The Sick Pay Law 1976 sets these amounts.',
    steps: [
      'Tell your employer that you are sick, in a message that you can keep.',
      'Log the days as sick leave.',
      'Look for sick pay on your payslip. If it is missing, ask us.',
    ],
  },
];
