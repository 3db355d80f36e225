import type { device as english } from '../en/device';
import type { HebrewTranslation } from '../translation';

export const device: HebrewTranslation<typeof english> = {
  editor: {
    bold: 'מודגש',
    italic: 'נטוי',
    heading2: 'כותרת',
    paragraph: 'טקסט רגיל',
    unorderedList: 'רשימת תבליטים',
    orderedList: 'רשימה ממוספרת',
    link: 'קישור',
    linkAddress: 'כתובת הקישור',
    linkRule: 'בלי רווחים, ועם אחת ההתחלות האלה: \u2066https://, tel:, mailto:\u2069',
    addLink: 'הוספת קישור',
  },
};
