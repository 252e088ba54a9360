import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EnterSubmits } from '@/device/EnterSubmits';
import { useAction } from '@/hooks/useAction';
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

type FootProps<Parsed> = Omit<FormProps<Parsed>, 'title' | 'children'>;

/** One action for the Save button and the Enter key, so that the two never save at once. */
function useSave<Parsed>({ form, onSave }: FootProps<Parsed>, onSaved: () => void) {
  return useAction(async () => (await form.submit(onSave)) && onSaved());
}

function FormFoot<Parsed>({
  form,
  saveLabel,
  queued,
  save,
  onCancel,
}: FootProps<Parsed> & { save: ReturnType<typeof useSave>; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      {form.problem ? <Banner tone="danger" text={form.problem} /> : !queued && <NeedsConnection />}
      <Row gap={12} align="stretch">
        <Button grow kind="outlined" label={t('common.cancel')} onPress={onCancel} />
        <Button grow label={saveLabel ?? t('common.save')} busy={save.busy} onPress={save.run} />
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
  const save = useSave(foot, () => leave(onSaved));
  return (
    <Screen title={title} subtitle={subtitle} footer={<FormFoot {...foot} save={save} onCancel={cancel} />}>
      <Page>
        <EnterSubmits onSubmit={save.run}>{children}</EnterSubmits>
      </Page>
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
  const save = useSave(foot, onClose);
  // A browser's Back and reload reach past the sheet. Saving may itself lead off the screen.
  useLeaveGuard(foot.form.isDirty && !save.busy);
  const cancel = () =>
    foot.form.isDirty ? void confirmDiscard().then((yes) => yes && onClose()) : onClose();
  return (
    <Sheet title={title} onClose={cancel} footer={<FormFoot {...foot} save={save} onCancel={cancel} />}>
      <EnterSubmits onSubmit={save.run}>{children}</EnterSubmits>
    </Sheet>
  );
}
