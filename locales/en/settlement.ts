export const settlement = {
  title: 'Settlement',
  total: 'You may be owed',
  seniority: '{{months}} at {{employer}}',
  fractionalMonths: '{{months}} months',
  hoursWorked: 'Hours logged',
  lastDay: 'Last day',
  endings: {
    fired: { withNotice: 'Fired with notice', withoutNotice: 'Fired without notice' },
    resigned: { withNotice: 'Resigned with notice', withoutNotice: 'Resigned without notice' },
  },
  labels: {
    unpaidWages: 'Unpaid wages',
    shortfall: 'Short-paid months',
    vacation: 'Vacation payout',
    notice: 'Notice pay',
    severance: 'Severance',
    travel: 'Travel',
  },
  working: {
    unpaidMonth: '{{month}}: {{amount}}, assumed unpaid',
    noUnpaidMonths: 'No unpaid months',
    shortMonth: '{{month}}: {{gross}} − {{paid}} paid',
    noUnpaidTravel: 'No unpaid travel',
    severance: '{{monthlyPay}} a month × {{months}} ÷ 12',
    monthlyPay: 'A month is worth {{pay}} ÷ {{days}} × 365 ÷ 12',
  },
  notesTitle: 'Good to know',
  notes: {
    noticeReceived: 'You were told in advance, so there is no pay in place of notice.',
    noticeNeedsDismissal: 'Pay in place of notice is only for people who were fired.',
    resignedWithoutNotice:
      'You left without notice. We took nothing off, but your employer may claim pay for {{days}}.',
    severanceNeedsDismissal: "Resigning usually doesn't come with severance.",
    severanceTooEarly: 'Severance for being fired starts after {{minMonths}}; you have {{months}}.',
    sickDaysNotPaidOut: "Unused sick leave ({{days}}) isn't paid out.",
  },
  claimsTitle: 'You may also be owed',
  claimsHint:
    "These depend on details we can't see, so they aren't in the total. Ask us about them.",
  claims: {
    convalescence: {
      label: 'Convalescence pay',
      description: "A yearly extra (dmei havra'a), unless your payslips already had it.",
      working: '{{days}} × {{dayRate}} × {{weeklyHours}} ÷ {{fullTimeWeeklyHours}} hours a week',
    },
    severanceOnResigning: {
      label: 'Severance in special cases',
      description:
        'If you left to enlist, for national service or a service year, because of your health, or because your terms got much worse.',
    },
    nearSeverance: {
      label: 'Severance you just missed',
      description: 'Firing you just before severance starts can count as a way to avoid paying it.',
    },
    shortJob: {
      label: 'Vacation pay for a short job',
      description:
        'A job shorter than {{days}} can pay this in place of vacation days, not on top.',
    },
  },
  wizard: {
    clockRunning: {
      title: "You're still clocked in",
      message: 'Clock out first, so that your last shift is counted.',
      action: 'Go to the clock',
    },
    title: 'End of work',
    progress: 'Step {{step}} of {{stepCount}} · {{name}}',
    steps: { ending: 'Last day', notice: 'Notice', review: 'Review', confirm: 'Confirm' },
    intro: "Answer a few questions and we'll work out what you may be owed.",
    endDate: 'End date',
    endDateTooEarly: "This job's records run until {{date}}, so it can't end before then.",
    reason: 'Reason',
    reasons: { fired: 'I was fired', resigned: 'I resigned' },
    notice: {
      fired: {
        question: 'Did your employer give you notice?',
        hint: 'Notice means telling you in writing, ahead of your last day.',
        yes: 'Yes, I was told in advance',
        no: 'No, it ended right away',
      },
      resigned: {
        question: 'Did you give notice?',
        hint: 'Notice means telling your employer in writing, ahead of your last day.',
        yes: 'Yes, I told them in advance',
        no: 'No, I left right away',
      },
    },
    readOnlyTitle: 'The job becomes read-only',
    readOnlyHint: 'You can still open its hours and payslips.',
    savedTitle: 'We save this settlement',
    savedHint: 'Nothing is sent to your employer.',
    reopenTitle: 'You can undo this',
    reopenHint: 'Deleting the settlement reopens the job.',
    confirm: 'Confirm and end job',
  },
  assumedUnpaid: {
    title_one: '1 month assumed unpaid',
    title_other: '{{count}} months assumed unpaid',
    hint: 'Were you paid? Tell us, and the total will update.',
    enterAmount: 'Enter amount',
    allPaid: 'All of these were paid in full',
  },
  saved: {
    savedOn: 'Saved on {{timestamp}}. The job has ended and is read-only.',
    changedTitle: 'Your records changed since this was saved',
    changedMessage:
      'They now add up to {{total}}. To save the new figures, delete the settlement and end the job again.',
    payHistoryHint: "Check each month's pay",
    helpBody:
      'My job at {{employer}} ended on {{endDate}} ({{ending}}). Shiftworth estimates that I may be owed {{total}}.',
    delete: 'Delete settlement',
    deleteHint: 'Reopens the job',
    deleteTitle: 'Delete this settlement?',
    deleteMessage: 'The job becomes active again. Its shifts and paid amounts stay as they are.',
    deleteConfirm: 'Delete and reopen',
    reopened: 'The job is active again',
  },
};
