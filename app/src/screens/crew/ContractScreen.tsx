import type { Job } from '@walkboard/domain/api/records/job';
import type { Reply } from '@walkboard/domain/api/routes';
import { isWorkable } from '@walkboard/domain/clock';
import { fillContract } from '@walkboard/domain/contract';
import type { Language } from '@walkboard/domain/language';
import { useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Loaded, NotLoaded } from '@/components/Loaded';
import { Page, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useScreenAwake } from '@/device/useScreenAwake';
import { useContract, useQueuedSignature, useWorkSummary } from '@/hooks/api/crew';
import { useJob } from '@/hooks/api/jobs';
import { useCan, useMe } from '@/hooks/useAccount';
import { QueuedContract, StoredContract } from './SignedContractView';
import { SigningForm } from './SigningForm';

function Contract({ job, contract }: { job: Job; contract: Reply<'getContract'> }) {
  const { t } = useTranslation();
  const { company } = useMe();
  const maySign = useCan('jobs.run') && isWorkable(job.status);
  const summary = useWorkSummary(job.id);
  const queued = useQueuedSignature(job.id);
  const [signedHere, setSignedHere] = useState(false);
  const thanks = signedHere && <Banner tone="good" text={t('crew.contract.thanks')} />;

  if (contract.signedAt !== null) {
    return (
      <Page>
        {thanks}
        {[contract, ...contract.others].map((each) => (
          <StoredContract key={each.id} contract={each} jobNumber={job.number} again={each !== contract} />
        ))}
      </Page>
    );
  }
  if (queued) {
    return (
      <Page>
        {thanks}
        <QueuedContract item={queued} />
      </Page>
    );
  }
  if (!maySign) {
    return (
      <Page>
        <Banner tone="warning" text={t('crew.contract.notSigned')} />
        <Text selectable>{contract.bodyText}</Text>
      </Page>
    );
  }
  return summary.data ? (
    <SigningForm
      job={job}
      bodyText={fillContract(contract.template, company, job, summary.data)}
      onSigned={() => setSignedHere(true)}
    />
  ) : (
    <NotLoaded query={summary} />
  );
}

/** The customer agrees in the contract's language, whatever the crew uses. It is kept for the thanks that follow. */
function useCustomerTexts(contract: Reply<'getContract'> | undefined) {
  const { i18n } = useTranslation();
  const [lng, setLanguage] = useState<Language>();
  if (contract?.signedAt === null && contract.template.language !== lng)
    setLanguage(contract.template.language);
  return useMemo(() => (lng ? i18n.cloneInstance({ lng }) : i18n), [i18n, lng]);
}

/** The customer holds the device here, so it shows nothing else, and stays open once they have signed. */
export function ContractScreen({ jobId }: { jobId: string }) {
  const { company } = useMe();
  const job = useJob(jobId);
  const contract = useContract(jobId);
  const texts = useCustomerTexts(contract.data);
  useScreenAwake(contract.data?.signedAt === null);
  return (
    <I18nextProvider i18n={texts}>
      <Screen forCustomer title={texts.t('crew.contract.title')} subtitle={company.name}>
        <Loaded query={contract}>
          {(data) => (job.data ? <Contract job={job.data} contract={data} /> : <NotLoaded query={job} />)}
        </Loaded>
      </Screen>
    </I18nextProvider>
  );
}
