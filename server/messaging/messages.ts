import type { Language } from '@/domain/records/fields';

export interface Message {
  subject: string;
  emailText: string;
  /** At most 70 characters, the size of one UCS-2 SMS. */
  smsText: string;
}

export function createCodeMessage(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): Message {
  const messages: Record<Language, Message> = {
    he: {
      subject: 'הקוד שלך ל-Shiftworth',
      emailText: `הקוד שלך ל-Shiftworth הוא ${code}\n\nהקוד תקף ל-${lifetimeMinutes} דקות. אין למסור אותו לאף אחד.\nאם לא ביקשת קוד, אפשר להתעלם מההודעה.`,
      smsText: `הקוד שלך ל-Shiftworth הוא ${code}. תקף ל-${lifetimeMinutes} דקות. אין למסור אותו.`,
    },
    en: {
      subject: 'Your Shiftworth code',
      emailText: `Your Shiftworth code is ${code}\n\nIt works for ${lifetimeMinutes} minutes. Don't share it with anyone.\nIf you didn't ask for a code, you can ignore this message.`,
      smsText: `Your Shiftworth code is ${code}. Valid for ${lifetimeMinutes} min. Don't share it.`,
    },
  };
  return messages[language];
}

/** Someone else may see the teen's messages, so a notice does not mention a help request. */
export const REPLY_NOTICES: Record<Language, Message> = {
  he: {
    subject: 'הודעה חדשה ב-Shiftworth',
    emailText: 'מחכה לך תשובה חדשה ב-Shiftworth. אפשר לקרוא אותה באפליקציה.',
    smsText: 'מחכה לך תשובה חדשה ב-Shiftworth. אפשר לקרוא אותה באפליקציה.',
  },
  en: {
    subject: 'New message in Shiftworth',
    emailText: 'You have a new reply in Shiftworth. Open the app to read it.',
    smsText: 'You have a new reply in Shiftworth. Open the app to read it.',
  },
};
