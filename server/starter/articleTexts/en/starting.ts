import type { ArticleText } from '../articleText';

export const EN_STARTING: ArticleText[] = [
  {
    topic: 'minimumAge',
    title: 'Am I old enough to work?',
    answer: [
      '<b>From 14, in school holidays.</b> What you may do depends on your age:',
      [
        '<b>13:</b> no ordinary work. Only performing or modelling, with a permit.',
        '<b>14:</b> light work, in official school holidays.',
        '<b>15:</b> the same. In term time, only as an apprentice or if you are free of compulsory schooling.',
        '<b>16 and 17:</b> all year, outside school hours.',
      ],
      "Until you turn 18, your employer needs a doctor's note and a copy of an ID.",
    ],
    law: 'The Youth Work Law 1953 sets these ages.',
    steps: [
      "Get the doctor's note and the copy of the ID before your first shift.",
      'Already worked when you were too young? Log those hours anyway, and ask us.',
    ],
  },
  {
    topic: 'writtenTerms',
    title: 'Should I get a contract in writing?',
    answer: [
      '<b>Yes, your terms must be in writing.</b> If you are under 18, your employer has 7 days to give them to you.',
      "With your terms on paper, you don't have to rely on anyone's memory of what was promised.",
    ],
    law: 'The Notice to Employee Law 2002 requires written terms.',
    steps: [
      'Check that the wage in writing is the one you agreed, and keep a photo.',
      'Nothing after 7 days? Ask in a message, so that you have a record.',
      'If it still does not come, tell us.',
    ],
  },
  {
    topic: 'trialShift',
    title: 'Do I get paid for a trial shift?',
    answer: [
      '<b>Yes, from the first hour.</b> A trial shift is work, and so is training.',
      'Each of those hours is worth at least the minimum wage for your age.',
    ],
    law: 'The Minimum Wage Law 1987 sets the lowest pay for an hour. The Wage Protection Law 1958 sets when it must arrive.',
    steps: [
      'Add the job in My jobs, and log the trial like any other shift.',
      'Keep the message that invited you to it.',
      'Not paid by the 9th of the next month? Ask the employer, then ask us.',
    ],
  },
];
