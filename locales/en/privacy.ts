export const privacy = {
  title: 'Privacy',
  stored: {
    title: 'What we keep',
    text: 'Your phone number or e-mail, your profile, the jobs, shifts and pay you enter, and your help requests. They are on your phone and on our server, and are encrypted on the way. We never sell them or use them for advertising.',
  },
  access: {
    title: 'Who can see it',
    text: "Employers, parents and schools see nothing. If you ask for help, our staff see your request, your name and how to reach you. They see a job's records and your birth date only if you choose to share that job, and you can stop at any time.",
  },
  location: {
    title: 'Your location',
    text: 'Sharing it is optional, and we never track you. Your exact position stays on your phone. To find ads, our server gets only a rough area, about 10 km wide.',
  },
  crashes: {
    title: 'If the app crashes',
    text: "A report may go to Google's Firebase Crashlytics. It says what kind of phone this is and where the code failed. It has no name, contact or shifts.",
  },
  deletion: {
    title: 'Taking or deleting your data',
    text: 'In Profile you can download your data, or delete it all. It leaves this phone at once, our server as soon as you are online, and our backups within 30 days.',
  },
};
