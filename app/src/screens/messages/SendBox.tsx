import type { Job } from '@walkboard/domain/api/records/job';
import { channelFor } from '@walkboard/domain/messages';
import {
  fillPlaceholders,
  JOB_PLACEHOLDERS,
  jobValues,
  placeholdersIn,
  writePlaceholders,
} from '@walkboard/domain/placeholders';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, NeedsConnection } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Input, Outline } from '@/components/form/Field';
import { Row, Rule, Stack } from '@/components/Layout';
import { TAP } from '@/constants/theme';
import { useEstimate } from '@/hooks/api/billing';
import { useSendMessage } from '@/hooks/api/messages';
import { useCompanyFormats } from '@/hooks/useFormats';
import { TemplatePicker } from './TemplatePicker';

export function SendBox({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useCompanyFormats();
  const estimate = useEstimate(job.id).data;
  const sendMessage = useSendMessage();
  const [text, setText] = useState('');
  const [picking, setPicking] = useState(false);
  const lastTry = useRef({ id: '', body: '' });

  const fill = (template: string) =>
    fillPlaceholders(template, jobValues(job, estimate?.lines.length ? estimate.totalCents : null, formats));
  const body = fill(text).trim();
  const lacking = JOB_PLACEHOLDERS.filter((name) => placeholdersIn(body).includes(name));

  async function send() {
    // The same text keeps its id, so sending it again after a lost answer makes one message.
    if (lastTry.current.body !== body) lastTry.current = { id: randomUUID(), body };
    await sendMessage({ ...lastTry.current, jobId: job.id, channel: channelFor(job.messageMode) });
    lastTry.current.body = '';
    setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
  }

  return (
    <>
      <Rule />
      <Stack gap={8} pad={8}>
        <NeedsConnection />
        {lacking.length > 0 && (
          <Banner tone="warning" text={t('messages.lacking', { names: writePlaceholders(lacking) })} />
        )}
        <Row align="flex-end">
          <IconButton
            icon="reader-outline"
            label={t('messages.templates.pick')}
            onPress={() => setPicking(true)}
          />
          <Stack grow>
            <Outline>
              <Input
                multiline
                label={t('messages.message')}
                placeholder={t('messages.messageTo', { name: job.customer.name })}
                value={text}
                onChangeText={setText}
                style={{ minHeight: text.length > 50 ? 110 : TAP, maxHeight: 140 }}
              />
            </Outline>
          </Stack>
          <IconButton
            filled
            icon="arrow-up"
            label={t('messages.send')}
            disabled={!body || lacking.length > 0}
            onPress={send}
          />
        </Row>
      </Stack>
      {picking && <TemplatePicker fill={fill} onPick={setText} onClose={() => setPicking(false)} />}
    </>
  );
}
