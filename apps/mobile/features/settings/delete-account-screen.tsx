import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ListRow,
  PageIntro,
  RowGroup,
  Screen,
  Section,
  StackHeader,
  useToast,
  type IconName,
} from '@/components';
import { useProfile } from '@/features/session/profile';
import { useSession } from '@/features/session/session-context';
import { useApiClient } from '@/lib/api/api-client';
import { useErrorMessage } from '@/lib/api/error-messages';
import { ExportRow } from './export-row';

const consequenceIcons = {
  images: 'images-outline',
  access: 'key-outline',
  patientAccount: 'person-outline',
  partnerAccount: 'person-outline',
  sentInvoices: 'paper-plane-outline',
  commissions: 'wallet-outline',
} satisfies Record<string, IconName>;

type Consequence = keyof typeof consequenceIcons;

const consequencesByRole = {
  patient: {
    immediate: ['images', 'access'],
    later: ['patientAccount'],
    retained: ['sentInvoices'],
  },
  practice: { immediate: ['access'], later: ['partnerAccount'], retained: [] },
  midwife: { immediate: ['access'], later: ['partnerAccount'], retained: ['commissions'] },
} satisfies Record<string, Record<string, Consequence[]>>;

const sections = ['immediate', 'later', 'retained'] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const apiClient = useApiClient();
  const { signOut } = useSession();
  const consequences = consequencesByRole[useProfile().role];
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const deleteAccount = useMutation({
    mutationFn: async () => {
      await apiClient.delete('/me');
      await signOut();
    },
    onSuccess: () => showToast({ message: t('done') }),
  });

  function openSheet(): void {
    deleteAccount.reset();
    setIsSheetOpen(true);
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button variant="danger" icon="trash-outline" label={t('title')} onPress={openSheet} />
      }
    >
      <PageIntro title={t('heading')} message={t('message')} />
      {sections
        .filter((section) => consequences[section].length > 0)
        .map((section) => (
          <Section key={section} title={t(`${section}Section`)}>
            <RowGroup>
              {consequences[section].map((consequence) => (
                <ListRow
                  key={consequence}
                  icon={consequenceIcons[consequence]}
                  title={t(`${consequence}.title`)}
                  subtitle={t(`${consequence}.subtitle`)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      <Section title={t('exportSection')}>
        <RowGroup>
          <ExportRow />
        </RowGroup>
      </Section>

      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        busy={deleteAccount.isPending}
        error={deleteAccount.isError ? getErrorMessage(deleteAccount.error) : undefined}
        onConfirm={() => deleteAccount.mutate()}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
