export const home = {
  quickActions: {
    title: 'Quick actions',
    JobBoard: 'Jobs near you',
    MyJobs: 'Hours and payslips',
    Library: 'Your rights, in short',
    Help: 'Talk to our staff',
  },
  firstRun: {
    title: 'Welcome!',
    titleWithName: 'Welcome, {{name}}!',
    subtitle: "Three steps to knowing what you're owed",
    steps: {
      job: { title: 'Add your job', subtitle: 'Who you work for, and your hourly wage' },
      shifts: { title: 'Log your shifts', subtitle: 'After the first one, it takes one tap' },
      pay: { title: 'Check your pay', subtitle: 'Compare our estimate with your payslip' },
    },
  },
  noActiveJob: {
    title: 'No job right now',
    subtitle: 'Your earlier jobs and their payslips are in My jobs.',
    addJob: 'Add your job',
    findJob: 'Still looking? See jobs near you',
  },
};
