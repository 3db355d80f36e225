import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Layout';
import type { Language } from '@/domain/records/fields';
import { useLanguage } from '@/hooks/useLanguage';
import { CodeForm } from './CodeForm';
import { ContactForm } from './ContactForm';

interface ContactVerificationProps {
  /** Shown above and below the contact step only. */
  explanation: string;
  footer?: ReactNode;
  verifyLabel: string;
  onStart: (request: { contact: string; language: Language }) => Promise<{ challengeId: string }>;
  onVerify: (answer: { challengeId: string; code: string }) => Promise<unknown>;
}

/** The two steps that sign-in and a contact change share: enter a contact, then its code. */
export function ContactVerification({
  explanation,
  footer,
  verifyLabel,
  onStart,
  onVerify,
}: ContactVerificationProps): ReactNode {
  const language = useLanguage();
  const [contact, setContact] = useState('');
  const [challengeId, setChallengeId] = useState<string | null>(null);

  async function sendCode(typedContact: string): Promise<void> {
    const challenge = await onStart({ contact: typedContact, language });
    setContact(typedContact);
    setChallengeId(challenge.challengeId);
  }

  if (challengeId === null) {
    return (
      <Column gap="lg">
        <AppText color="mutedText" isCentered>
          {explanation}
        </AppText>
        <ContactForm initialContact={contact} onSubmit={sendCode} />
        {footer}
      </Column>
    );
  }
  return (
    <CodeForm
      contact={contact}
      submitLabel={verifyLabel}
      onSubmit={(code) => onVerify({ challengeId, code })}
      onResend={() => sendCode(contact)}
      onEditContact={() => setChallengeId(null)}
    />
  );
}
