import { useNavigation } from '@react-navigation/native';
import { MESSAGE_MODES, type Job } from '@walkboard/domain/api/records/job';
import { nameToGreet } from '@walkboard/domain/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton, type Action } from '@/components/Button';
import { Segmented } from '@/components/Choices';
import { confirm } from '@/components/Dialog';
import { Row, Stack } from '@/components/Layout';
import { MenuSheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showFailure, showSuccess } from '@/components/Toast';
import { copyText } from '@/device/clipboard';
import { useCreateChatLink, useRevokeChatLink, useSetMessageMode, useThread } from '@/hooks/api/messages';
import { useCan } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';

function useLinkActions(
  { id, customer }: Job,
  knownUrl: string | undefined,
): Record<'copy' | 'email' | 'revoke', Action> {
  const { t } = useTranslation();
  const create = useCreateChatLink();
  const revoke = useRevokeChatLink();
  const params = { id };
  return {
    copy: {
      label: t('messages.link.copy'),
      icon: 'copy-outline',
      async onPress() {
        const url = knownUrl ?? (await create.mutateAsync({ params, body: {} })).url;
        // Safari refuses the clipboard once a request has come between the tap and the copying.
        if (await copyText(url)) return showSuccess(t('messages.link.copied'));
        await confirm({
          title: t('messages.link.title'),
          details: <Text selectable>{url}</Text>,
          confirmLabel: t('common.done'),
          cancelLabel: null,
        });
      },
    },
    email: {
      label: customer.email ? t('messages.link.email') : t('messages.link.noEmail'),
      icon: 'mail-outline',
      disabled: !customer.email,
      async onPress() {
        await create.mutateAsync({ params, body: { email: true } });
        showSuccess(t('messages.link.emailed'), customer.email ?? undefined);
      },
    },
    revoke: {
      label: t('messages.link.revoke'),
      icon: 'ban-outline',
      danger: true,
      disabled: !knownUrl,
      async onPress() {
        const label = t('messages.link.revoke');
        if (
          await confirm({
            title: label,
            message: t('messages.link.revokeBody'),
            confirmLabel: label,
            danger: true,
          })
        )
          await revoke.mutateAsync({ params });
      },
    },
  };
}

/** The mode switch, the customer's link, and anything that keeps messages from reaching them. */
export function ThreadHead({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const asksForName = useCan('jobs.edit') && !nameToGreet(job.customer);
  const thread = useThread(job.id).data;
  const setMode = useSetMessageMode();
  const link = useLinkActions(job, thread?.link?.url);
  const [menuOpen, setMenuOpen] = useState(false);
  const isChatOnly = job.messageMode === 'chat_only';
  const openedAt = thread?.link?.openedAt;

  return (
    <Stack gap={8} style={styles.head}>
      <Row>
        <Stack grow>
          <Segmented
            label={t('messages.mode')}
            options={MESSAGE_MODES.map((value) => ({ value, label: t(`messages.modes.${value}`) }))}
            value={job.messageMode}
            onChange={(messageMode) =>
              setMode.mutate({ params: { id: job.id }, body: { messageMode } }, { onError: showFailure })
            }
          />
        </Stack>
        <IconButton icon="link-outline" label={t('messages.link.title')} onPress={() => setMenuOpen(true)} />
      </Row>
      {asksForName && (
        <Banner
          icon="person-add-outline"
          text={t('messages.noName')}
          action={{
            label: t('messages.addName'),
            onPress: () => navigation.navigate('CustomerForm', { customerId: job.customerId }),
          }}
        />
      )}
      {!isChatOnly && thread?.smsObstacle && (
        <Banner tone="warning" text={t(`messages.failure.${thread.smsObstacle}`)} />
      )}
      {isChatOnly && thread && !openedAt && (
        <Banner
          tone="warning"
          text={t('messages.link.unopened')}
          action={{ ...(job.customer.email ? link.email : link.copy), icon: undefined }}
        />
      )}
      {isChatOnly && !!openedAt && (
        <Text variant="caption">{t('messages.link.opened', { time: formats.dateTime(openedAt) })}</Text>
      )}
      {menuOpen && (
        <MenuSheet
          title={t('messages.link.title')}
          actions={Object.values(link)}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8 } });
