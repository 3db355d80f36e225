import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactVerification } from '@/components/auth/ContactVerification';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useShowToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { startContactChange, verifyContactChange } from '@/store/session/profile';

export function ChangeContactScreen({ navigation }: ScreenProps<'ChangeContact'>): ReactNode {
  const { t } = useTranslation();
  const { formatContact } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { contact } = useSignedInUser();

  return (
    <Screen title={t('profile.contact.title')}>
      <Card>
        <CardHeader
          icon={{ name: 'key-outline', color: 'pink' }}
          title={formatContact(contact)}
          subtitle={t('profile.contact.current')}
        />
      </Card>
      <ContactVerification
        explanation={t('profile.contact.explanation')}
        verifyLabel={t('profile.contact.confirm')}
        onStart={(request) => dispatch(startContactChange(request))}
        onVerify={async (answer) => {
          await dispatch(verifyContactChange(answer));
          showToast({ message: t('profile.contact.changed') });
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
