import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard, useLeaveGuard } from '@/navigation/useLeaveGuard';
import { Banner, NeedsConnection } from '../Banner';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Page, Screen } from '../Screen';
import { Sheet } from '../Sheet';
import type { Submittable } from './useAppForm';

interface FormProps<Parsed> {
  title: string;
  form: Submittable<Parsed>;
  /** Return false to keep the form open. If it throws, the reason is shown and nothing typed is lost. */
  onSave: (values: Parsed) => Promise<unknown>;
  saveLabel?: string;
  /** It saves to the outbox, so it needs no connection. */
  queued?: boolean;
  children: ReactNode;
}

function FormFoot<Parsed>({
  form,
  onSave,
  saveLabel,
  queued,
  onCancel,
  onSaved,
}: Omit<FormProps<Parsed>, 'title' | 'children'> & { onCancel: () => void; onSaved: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      {form.problem ? <Banner tone="danger" text={form.problem} /> : !queued && <NeedsConnection />}
      <Row gap={12} align="stretch">
        <Button grow kind="outlined" label={t('common.cancel')} onPress={onCancel} />
        <Button
          grow
          label={saveLabel ?? t('common.save')}
          onPress={async () => (await form.submit(onSave)) && onSaved()}
        />
      </Row>
    </>
  );
}

/** A form on a screen of its own. Saving goes back, or wherever `onSaved` leads; leaving with changes asks first. */
export function FormScreen<Parsed>({
  title,
  subtitle,
  onSaved,
  children,
  ...foot
}: FormProps<Parsed> & { subtitle?: string; onSaved?: () => void }) {
  const { cancel, leave } = useLeaveGuard(foot.form.isDirty);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<FormFoot {...foot} onCancel={cancel} onSaved={() => leave(onSaved)} />}
    >
      <Page>{children}</Page>
    </Screen>
  );
}

/** A short form in a sheet. */
export function FormSheet<Parsed>({
  title,
  onClose,
  children,
  ...foot
}: FormProps<Parsed> & { onClose: () => void }) {
  const cancel = () =>
    foot.form.isDirty ? void confirmDiscard().then((yes) => yes && onClose()) : onClose();
  return (
    <Sheet title={title} onClose={cancel} footer={<FormFoot {...foot} onCancel={cancel} onSaved={onClose} />}>
      {children}
    </Sheet>
  );
}
