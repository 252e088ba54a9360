import type { SignedContract } from '@walkboard/domain/api/contract';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { printPage } from '@/device/printPage';
import { inlinePicture } from '@/hooks/api/inlinePicture';
import { useFileAddress } from '@/hooks/api/media';
import { useQueuedFileUri } from '@/hooks/api/outbox';
import { useMe, useOnline } from '@/hooks/useAccount';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import type { OutboxItem } from '@/offline/outboxItem';
import { contractPage } from './contractPage';
import { LateChip } from './SummaryLine';

type Signing = Pick<SignedContract, 'signerName' | 'signedAt'>;

export function useSignedBy() {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ signerName, signedAt }: Signing) =>
    t('crew.contract.signedBy', {
      name: signerName,
      time: `${formats.datePart(formats.dateOf(signedAt), { dateStyle: 'medium' })}, ${formats.time(signedAt)}`,
    });
}

interface PaperProps extends Signing {
  bodyText: string;
  pictureUri: string | undefined;
  mark: ReactNode;
  children?: ReactNode;
}

function SignaturePicture({ uri, signerName }: { uri: string | undefined; signerName: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A picture that failed is tried again with a fresh link, and when the signal comes or goes.
  const attempt = `${useOnline()} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (attempt === failedAttempt)
    return <Banner icon="cloud-offline-outline" text={t('crew.contract.pictureOffline')} />;
  return (
    <Image
      source={uri}
      contentFit="contain"
      cachePolicy="memory"
      accessibilityLabel={t('crew.contract.signatureOf', { name: signerName })}
      onError={() => setFailedAttempt(attempt)}
      style={styles.signature}
    />
  );
}

function Paper({ bodyText, pictureUri, mark, children, ...signing }: PaperProps) {
  const { t } = useTranslation();
  const signedBy = useSignedBy();
  return (
    <>
      <Card title={t('crew.contract.signed')} icon="checkmark-circle-outline" action={mark}>
        <SignaturePicture uri={pictureUri} signerName={signing.signerName} />
        <Text variant="small">{signedBy(signing)}</Text>
        {children}
      </Card>
      <Text selectable>{bodyText}</Text>
    </>
  );
}

export function QueuedContract({ item }: { item: OutboxItem<'signContract'> }) {
  const { signerName, signedAt = item.queuedAt, bodyText = '' } = item.input.body;
  return (
    <Paper
      {...{ signerName, signedAt, bodyText }}
      pictureUri={useQueuedFileUri(item.file)}
      mark={<PendingBadge item={item} />}
    />
  );
}

export function StoredContract({
  contract,
  jobNumber,
  again,
}: {
  contract: SignedContract;
  jobNumber: number;
  again: boolean;
}) {
  const { t } = useTranslation();
  const { company } = useMe();
  const online = useOnline();
  const addressOf = useFileAddress();
  const signatureUrl = contract.signatureUrl ? addressOf(contract.signatureUrl) : '';
  const title = `${company.name} · ${t('common.job', { number: jobNumber })}`;
  const signedBy = useSignedBy()(contract);

  async function print() {
    const picture = online && (await inlinePicture(signatureUrl));
    if (!picture) throw new Error(t(online ? 'common.unreachable' : 'common.needsConnection'));
    await printPage(contractPage({ title, bodyText: contract.bodyText, signatureUrl: picture, signedBy }));
  }

  return (
    <>
      {again && <Banner text={t('crew.contract.signedAgain')} />}
      <Paper {...contract} pictureUri={signatureUrl} mark={contract.late && <LateChip />}>
        <Button kind="outlined" icon="print-outline" label={t('crew.contract.print')} onPress={print} />
      </Paper>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  signature: { height: 140, borderRadius: RADIUS.small, backgroundColor: colors.white },
}));
