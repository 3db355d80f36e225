import type { ArticleText } from '../articleText';

export const EN_PAY: ArticleText[] = [
  {
    topic: 'minimumWage',
    title: 'What is my minimum wage?',
    answer: [
      '<b>It depends on your age.</b> For each hour of work you must get at least:',
      [
        'Under 16: <b>{{minWageUnder16}}</b>',
        'Age 16: <b>{{minWage16}}</b>',
        'Age 17: <b>{{minWage17}}</b>',
        'From 18: <b>{{minWageAdult}}</b>',
      ],
      'Your minimum goes up on your 16th, 17th and 18th birthdays. The amounts also change every 1 April.',
    ],
    law: 'The Minimum Wage Law 1987 and its youth regulations set these amounts.',
    steps: [
      'Compare the hourly wage on your payslip with the list above.',
      'Check again after your birthday, and every April.',
      'If you get less, ask your employer for the difference. We can help.',
    ],
  },
  {
    topic: 'payslip',
    title: 'When should my pay and payslip arrive?',
    answer: [
      '<b>By the 9th of the next month.</b> After that date, both your salary and your payslip are late.',
      'For example, the pay and payslip for July are late after 9 August.',
    ],
    law: 'The Wage Protection Law 1958 sets this date.',
    steps: [
      'Keep every payslip. A photo is a good backup.',
      'Open the payslip simulation for that month, and enter the gross amount from your real payslip.',
      'No payslip, or less than you expected? Ask your employer, then ask us.',
    ],
  },
  {
    topic: 'unpaidWages',
    title: "What if I wasn't paid, or got too little?",
    answer: [
      "<b>You can ask for the money.</b> A month's salary is late after the 9th of the next month.",
      'Count everything: trial shifts, training, overtime and travel.',
    ],
    law: 'The Wage Protection Law 1958 sets when wages must be paid.',
    steps: [
      'Make sure that all your shifts are logged.',
      'Enter the gross amount from your real payslip in the payslip simulation, to see the difference.',
      'Send your employer a polite message with the month, the hours and the difference.',
      "No answer, or you'd rather not ask alone? Write to us.",
    ],
  },
  {
    topic: 'deductions',
    title: 'Can they charge me for something I broke?',
    answer: [
      '<b>Not out of your pay.</b> The law has a list of what an employer may deduct from wages. These are not on it:',
      ['Things that broke, such as plates or glasses.', 'Money missing from the till.'],
    ],
    law: 'The Wage Protection Law 1958 lists the deductions that are allowed.',
    steps: [
      'Read the deductions on your payslip, and ask about any that you do not understand.',
      'If you were charged for a breakage or the till, ask for the money back.',
      'Keep that payslip, and write to us if they refuse.',
    ],
  },
  {
    topic: 'tips',
    title: 'Do tips count as my wage?',
    answer: [
      '<b>In a restaurant, yes.</b> Tips there count as wages.',
      'If your tips come to less than the minimum wage, your employer must top them up. At 17, for example, that is {{minWage17}} for each hour.',
    ],
    law: 'The Minimum Wage Law 1987 sets the minimum that your pay must reach.',
    steps: [
      "Write your tips in each shift's note.",
      "At the end of the month, compare your tips and other pay with the payslip simulation's total.",
      'If they fall short, ask your employer for the rest, or ask us.',
    ],
  },
  {
    topic: 'travel',
    title: 'Who pays for my bus to work?',
    answer: [
      '<b>Your employer does.</b> You get travel pay of up to <b>{{travelCapPerDay}}</b> for each day that you work.',
      'It covers your fares or a monthly pass, whichever is cheaper.',
      "There is no travel pay if your employer drives you, or if you don't need transport to get there.",
    ],
    law: 'The Wage Protection Law 1958 gives you a payslip, where you can check your travel pay.',
    steps: [
      'Work out what a day of travel costs you, and enter it in your job.',
      'Look for a travel line on your payslip.',
      'If it is missing, ask your employer, or ask us.',
    ],
  },
  {
    topic: 'taxes',
    title: 'Do I pay tax or national insurance?',
    answer: [
      '<b>Under 18, usually nothing.</b>',
      [
        '<b>National insurance and health:</b> nothing is deducted under 18. From 18, about 4.27% is.',
        '<b>Income tax:</b> normally none. You need to fill in form 101.',
        '<b>Pension:</b> compulsory only from age 20 for women and 21 for men.',
      ],
      'Shiftworth shows gross pay, which is the amount before any deductions.',
    ],
    law: 'The Wage Protection Law 1958 lists what may be deducted from your pay.',
    steps: [
      'Ask your employer for form 101, and fill it in.',
      'Under 18 and see one of these deductions on your payslip? Ask us to check it.',
    ],
  },
];
