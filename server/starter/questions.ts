import type { Language } from '@/domain/records/fields';

/** The questions that a new database starts with, in display order. Staff can edit them. */
export const STARTER_QUESTIONS: Record<Language, string[]> = {
  en: [
    'What is the hourly wage, and do tips come on top of it?',
    'What exactly will I do, and who is in charge of me?',
    'Which days and hours will I work, and how late do shifts end?',
    'Are trial shifts and training paid from the first hour?',
    'Do you pay for travel, and how do I get home after a late shift?',
    'Will I get my work terms in writing in the first week?',
    'How are my hours recorded?',
    'On what date is the salary paid, and does it come with a payslip?',
    'When are the breaks, and how long are they?',
    'Can I change shifts around school and exams?',
  ],
  he: [
    'מה השכר לשעה, והאם הטיפים מתווספים אליו?',
    'מה בדיוק כולל התפקיד, ולמי פונים בזמן המשמרת?',
    'באילו ימים ושעות עובדים, ומתי המשמרות נגמרות?',
    'האם משלמים על משמרת ניסיון ועל התלמדות מהשעה הראשונה?',
    'האם יש החזר נסיעות, ואיך חוזרים הביתה אחרי משמרת מאוחרת?',
    'האם אקבל את תנאי העבודה בכתב בשבוע הראשון?',
    'איך רושמים את שעות העבודה שלי?',
    'באיזה תאריך משלמים את המשכורת, והאם מקבלים תלוש?',
    'מתי יש הפסקות, וכמה זמן הן נמשכות?',
    'אפשר להזיז משמרות בגלל לימודים ומבחנים?',
  ],
};
