import type { home as english } from '../en/home';
import type { HebrewTranslation } from '../translation';

export const home: HebrewTranslation<typeof english> = {
  quickActions: {
    title: 'גישה מהירה',
    JobBoard: 'עבודות באזור שלך',
    MyJobs: 'שעות ותלושים',
    Library: 'הזכויות שלך, בקצרה',
    Help: 'לדבר עם הצוות שלנו',
  },
  firstRun: {
    title: 'טוב שבאת!',
    titleWithName: '{{name}}, טוב שבאת!',
    subtitle: 'שלושה צעדים כדי לדעת מה מגיע לך',
    steps: {
      job: { title: 'מוסיפים את העבודה', subtitle: 'שם המעסיק והשכר לשעה' },
      shifts: { title: 'רושמים משמרות', subtitle: 'אחרי הראשונה, זו לחיצה אחת' },
      pay: { title: 'בודקים את השכר', subtitle: 'משווים את ההערכה שלנו לתלוש' },
    },
  },
  noActiveJob: {
    title: 'אין כרגע עבודה פעילה',
    subtitle: 'העבודות הקודמות והתלושים שלהן נמצאים ב״העבודות שלי״.',
    addJob: 'להוסיף את העבודה שלך',
    findJob: 'עוד בחיפוש? לעבודות באזור שלך',
  },
};
