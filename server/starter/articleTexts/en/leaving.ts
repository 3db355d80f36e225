import type { ArticleText } from '../articleText';

export const EN_LEAVING: ArticleText[] = [
  {
    topic: 'notice',
    title: 'Can I be fired, or quit, without notice?',
    answer: [
      '<b>Notice must come first, in writing.</b> How long it is depends on your time in the job:',
      [
        '<b>First year:</b> one day for each month.',
        '<b>Second year:</b> 14 days, plus a day for every two months of that year.',
        '<b>Third year:</b> 21 days, plus a day for every two months of that year.',
        '<b>After that:</b> 30 days.',
      ],
      'If you were fired without notice, you are owed pay for those days. If you resign without notice, your employer may claim them from you.',
    ],
    law: 'The Advance Notice Law 2001 requires this notice.',
    steps: [
      'Quitting? Give notice in writing, with the date, and keep a copy.',
      'Fired? Ask for it in writing.',
      'Use End of work in your job to estimate what you are owed.',
    ],
  },
  {
    topic: 'severance',
    title: 'Do I get severance pay?',
    answer: [
      "<b>Yes, if you were fired after a year.</b> You get a month's pay for each year in the job.",
      'After a year, you also get it if a fixed-term job is not renewed, or if you quit:',
      [
        'to enlist in the army, or for national service or a service year;',
        'because of ill health;',
        'because your terms got much worse.',
      ],
      'A dismissal just short of a year is presumed to be a way to avoid paying. Courts have accepted 11 months.',
      'The law multiplies your last hourly wage by your average monthly hours over the whole job, without overtime. Our estimate uses your average monthly pay, so the two can differ.',
    ],
    law: 'The Severance Pay Law 1963 sets who gets it.',
    steps: [
      'Leaving for one of these reasons? Talk to us before you resign.',
      'Use End of work in your job to estimate the amount.',
    ],
  },
  {
    topic: 'convalescence',
    title: 'What is convalescence pay, and do I get it?',
    answer: [
      '<b>It is extra pay that you get after a full year in a job.</b> In Hebrew it is called dmei havraa.',
      'It is counted in days, each worth <b>{{convalescenceDayRate}}</b>:',
      ['Year 1: 5 days.', 'Years 2 and 3: 6 days each.', 'Years 4 to 10: 7 days each.'],
      'That is for 42 hours a week. If you work fewer, you get your share: 21 hours a week gives half.',
      'It is not part of the total in our estimate.',
    ],
    law: 'The Wage Protection Law 1958 gives you a payslip, where you can check whether it was paid.',
    steps: [
      'After a year in the job, look for it on your payslips.',
      "If you can't find it, ask your employer, or ask us.",
    ],
  },
];
