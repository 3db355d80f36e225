import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { getAge } from '@/domain/calendar';
import { findMinimumWage } from '@/domain/rateTables/lookup';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { getTownName } from '@/utils/towns/towns';

export function ProfileSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { name, birthDate, city } = useSignedInUser();
  const language = useLanguage();
  const today = useToday();
  const rateTables = useAppSelector(selectRateTables);

  function listDetails(): string[] {
    if (!birthDate) {
      return [t('profile.staffMember')];
    }
    const age = t('profile.age', { age: getAge(birthDate, today) });
    const minimumWage = findMinimumWage(rateTables, birthDate, today);
    return [
      city ? `${age} · ${getTownName(city, language)}` : age,
      minimumWage ? t('profile.minimumWage', { wage: formatMoney(minimumWage) }) : '',
    ];
  }

  const [title, ...subtitleLines] = [name, ...listDetails()].filter(Boolean);
  return (
    <Card>
      <CardHeader
        isProminent
        icon={{ name: 'person-outline', color: 'orange' }}
        title={title}
        subtitle={subtitleLines.join('\n')}
      />
    </Card>
  );
}
