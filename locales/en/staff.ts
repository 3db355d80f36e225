export const staff = {
  greeting: 'Hello, {{name}}',
  nameIsPublic: 'Teens see this name on your replies.',
  missingName: {
    title: 'Choose a display name',
    message: 'Teens see it on your replies. They never see your phone or e-mail.',
  },
  outdatedRates: {
    title: 'The newest rates are over a year old',
    message:
      'The minimum wage changes every 1 April, and the last table is from {{date}}. Add a new one.',
  },
  unconfirmedRates: {
    title: 'The newest rates are unconfirmed',
    message: 'Check the table from {{date}} against its source, then record the date.',
  },
  deleted: 'Deleted',
  contentLanguage: 'Language',
  toolsTitle: 'Tools',
  tools: {
    StaffInbox: 'Help inbox',
    StaffAds: 'Job ads',
    StaffQuestions: 'Questions',
    StaffArticles: 'Articles',
    StaffRateTables: 'Rate tables',
  },
};
