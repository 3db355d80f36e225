import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { ReminderRow } from '@/components/reminder/ReminderRow';
import { LANGUAGES } from '@/domain/records/fields';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import {
  type Preferences,
  selectPreferences,
  updatePreferences,
} from '@/store/settings/preferences';
import { APPEARANCES } from '@/theme/colors';
import { AccentSwatches } from './AccentSwatches';
import { PreferenceRow } from './PreferenceRow';

export function PreferencesCard({ hasTeenProfile }: { hasTeenProfile: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const update = useAsyncAction((changes: Partial<Preferences>) =>
    dispatch(updatePreferences(changes)),
  );

  return (
    <ListCard>
      <PreferenceRow
        icon={{ name: 'moon-outline', color: 'indigo' }}
        label={t('profile.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => update.run({ appearance })}
      />
      <ListRow
        icon={{ name: 'brush-outline', color: 'orange' }}
        title={t('profile.accent')}
        subtitle={t(`profile.accents.${preferences.accent}`)}
        trailing={
          <AccentSwatches
            value={preferences.accent}
            onChange={(accent) => update.run({ accent })}
          />
        }
      />
      <PreferenceRow
        icon={{ name: 'language-outline', color: 'sky' }}
        label={t('profile.language')}
        options={[
          { value: null, label: t('profile.appearances.system') },
          ...LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) })),
        ]}
        value={preferences.language}
        onChange={(language) => update.run({ language })}
      />
      {hasTeenProfile && <ReminderRow />}
    </ListCard>
  );
}
