import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Divider } from '@/components/common/Divider';
import { DropdownChip } from '@/components/common/DropdownChip';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { HelpRequestHeader } from '@/components/help/HelpRequestHeader';
import type { HelpStatus, StaffHelpRequest } from '@/domain/records/helpRequest';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateInboxRequestMutation } from '@/store/api/staffHelpApi';
import { describeAssignee } from './describeAssignee';
import { useStaffOptions } from './useStaffOptions';

/** A request's topic and status, with the controls that assign, close and reopen it. */
export function HelpAssignmentCard({ request }: { request: StaffHelpRequest }): ReactNode {
  const { t } = useTranslation();
  const staffOptions = useStaffOptions();
  const [updateRequest] = useUpdateInboxRequestMutation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const update = useAsyncAction((body: { status?: HelpStatus; assigneeId?: string | null }) =>
    updateRequest({ params: { id: request.id }, body }).unwrap(),
  );
  const { assignee } = request;

  return (
    <Card>
      <HelpRequestHeader request={request} subtitle={request.teen.name} />
      <Divider />
      <Row isWrapping style={styles.actions}>
        <DropdownChip
          label={t('help.inbox.assignee')}
          chipLabel={describeAssignee(assignee, t)}
          options={[{ value: null, label: t('help.inbox.unassigned') }, ...staffOptions]}
          value={assignee?.id ?? null}
          isHighlighted={assignee !== null}
          onChange={(assigneeId) => update.run({ assigneeId })}
        />
        {request.status === 'closed' ? (
          <TextButton
            label={t('help.inbox.reopen')}
            icon="refresh"
            onPress={() => update.run({ status: 'in_progress' })}
          />
        ) : (
          <TextButton
            label={t('help.inbox.close')}
            icon="checkmark-done"
            onPress={() => setIsConfirmingClose(true)}
          />
        )}
      </Row>
      <ConfirmDialog
        isVisible={isConfirmingClose}
        title={t('help.inbox.closeQuestion')}
        message={t('help.inbox.closeMessage')}
        confirmLabel={t('help.inbox.close')}
        onConfirm={() => update.run({ status: 'closed' })}
        onClose={() => setIsConfirmingClose(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between' },
});
