import { messageFields } from '@walkboard/domain/api/messages';
import type { Job } from '@walkboard/domain/api/records/job';
import { channelFor, nameToGreet } from '@walkboard/domain/messages';
import {
  fillPlaceholders,
  JOB_PLACEHOLDERS,
  jobValues,
  placeholdersIn,
  writePlaceholders,
} from '@walkboard/domain/placeholders';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, NeedsConnection } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { SendRow } from '@/components/form/SendRow';
import { Rule, Stack } from '@/components/Layout';
import { useEstimate } from '@/hooks/api/billing';
import { useMessageDraft } from '@/hooks/api/messages';
import { useCompanyFormats } from '@/hooks/useFormats';
import { TemplatePicker } from './TemplatePicker';

export function SendBox({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useCompanyFormats();
  const estimate = useEstimate(job.id).data;
  const { text, write, send } = useMessageDraft(job);
  const [picking, setPicking] = useState(false);
  const lastPicked = useRef('');

  const values = {
    ...jobValues(job, estimate?.lines.length ? estimate.totalCents : null, formats),
    customer: nameToGreet(job.customer),
  };
  const fill = (template: string) => fillPlaceholders(template, values);
  const body = fill(text).trim();
  const channel = channelFor(job.messageMode);
  const lacking = JOB_PLACEHOLDERS.filter((name) => placeholdersIn(body).includes(name));

  /** A template follows what was typed, and replaces only another that was left untouched. */
  function addTemplate(filled: string) {
    write(`${text.replace(lastPicked.current, '').trim()}\n${filled}`.trim());
    lastPicked.current = filled;
  }

  return (
    <>
      <Rule />
      <Stack gap={8} style={styles.box}>
        <NeedsConnection />
        {lacking.length > 0 && (
          <Banner tone="warning" text={t('messages.lacking', { names: writePlaceholders(lacking) })} />
        )}
        <SendRow
          label={t('messages.message')}
          placeholder={t(`messages.placeholder.${channel}`)}
          value={text}
          onChangeText={write}
          rule={messageFields.shape.body}
          leading={
            <IconButton
              icon="reader-outline"
              label={t('messages.templates.pick')}
              onPress={() => setPicking(true)}
            />
          }
          send={{
            label: t('messages.send'),
            disabled: !body || lacking.length > 0,
            onPress: () => send({ body, channel }),
          }}
        />
      </Stack>
      {picking && <TemplatePicker fill={fill} onPick={addTemplate} onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 16, paddingVertical: 8 } });
