import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, RowGroup } from '@/components';
import { useErrorMessage } from '@/lib/api/error-messages';
import { useDeleteInsuredPerson, type InsuredPerson } from './queries';

interface RemovePersonRowProps {
  person: InsuredPerson;
  onRemoved: () => void;
}

export function RemovePersonRow({ person, onRemoved }: RemovePersonRowProps): ReactElement {
  const { t } = useTranslation('family');
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteInsuredPerson(person.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title={t('remove.action')}
          titleColor="danger"
          onPress={openSheet}
        />
      </RowGroup>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('remove.title', { name: person.name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        busy={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: onRemoved })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
