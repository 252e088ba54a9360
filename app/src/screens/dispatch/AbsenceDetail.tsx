import { useNavigation } from '@react-navigation/native';
import type { Absence } from '@walkboard/domain/api/dispatch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { FormSheet } from '@/components/form/FormFrames';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Page, Screen } from '@/components/Screen';
import { useEditTime } from '@/hooks/api/core';
import { useAbsence, useDeleteAbsence, useUpdateAbsence } from '@/hooks/api/dispatch';
import { useOpenJob } from '@/navigation/useOpenJob';
import { useSpanText } from '../plan/useSpanText';
import { AbsenceFields, useAbsenceForm } from './AbsenceFields';
import { AbsenceRow } from './AbsenceRow';
import { ReplaceSheet, type Vacancy } from './ReplaceSheet';

const holderIdOf = ({ userId, truckId }: Absence) => userId ?? truckId ?? '';

function EditSheet({ absence, onClose }: { absence: Absence; onClose: () => void }) {
  const { t } = useTranslation();
  const update = useUpdateAbsence();
  const editTime = useEditTime();
  const [opened] = useState(absence);
  const form = useAbsenceForm({ ...opened, holderId: holderIdOf(opened) });

  function save(values: Pick<Absence, 'reason' | 'start' | 'end'>) {
    const changed = (name: keyof typeof values) => (values[name] === opened[name] ? undefined : values[name]);
    const body = {
      reason: changed('reason'),
      start: changed('start'),
      end: changed('end'),
      updatedAt: editTime(opened),
    };
    return update.mutateAsync({ params: { id: opened.id }, body });
  }

  return (
    <FormSheet title={t('dispatch.absence.edit')} form={form} onSave={save} onClose={onClose}>
      <AbsenceFields form={form} isTruck={opened.truckId !== null} />
    </FormSheet>
  );
}

function Hits({ absence }: { absence: Absence }) {
  const { t } = useTranslation();
  const spanText = useSpanText();
  const { openJob } = useOpenJob();
  const [vacancy, setVacancy] = useState<Vacancy>();
  const { name, hits } = absence;
  return (
    <>
      {hits.length === 0 ? (
        <Banner tone="good" text={t('dispatch.absence.settled', { name })} />
      ) : (
        <Card flush icon="warning-outline" title={t('dispatch.absence.hits', { count: hits.length })}>
          {hits.map((hit) => (
            <ListRow
              key={hit.assignmentId}
              title={`${t('common.job', { number: hit.jobNumber })} · ${hit.customerName}`}
              subtitle={spanText(hit)}
              onPress={() => openJob(hit.jobId)}
              actions={
                <Button
                  size="small"
                  label={t('dispatch.replace.action')}
                  name={t('dispatch.replace.onJob', { number: hit.jobNumber, time: spanText(hit) })}
                  onPress={() => setVacancy({ ...hit, holderId: holderIdOf(absence), name })}
                />
              }
            />
          ))}
        </Card>
      )}
      {vacancy && <ReplaceSheet vacancy={vacancy} onClose={() => setVacancy(undefined)} />}
    </>
  );
}

/** One absence, with the assignments that still count on whoever is away. */
export function AbsenceDetail({ absenceId }: { absenceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAbsence(absenceId);
  const deleteAbsence = useDeleteAbsence();
  const [isEditing, setEditing] = useState(false);
  const isRemoved = !query.data && (deleteAbsence.isPending || deleteAbsence.isSuccess);

  async function remove({ name }: Absence) {
    const agreed = await confirm({
      title: t('dispatch.absence.removeTitle'),
      message: t('dispatch.absence.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!agreed) return;
    await deleteAbsence.mutateAsync({ params: { id: absenceId } });
    navigation.goBack();
  }

  const done = (
    <Button
      kind={query.data?.hits.length ? 'outlined' : 'filled'}
      label={t('common.done')}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Screen title={t('dispatch.absence.title')} footer={query.data && done}>
      {!isRemoved && (
        <Loaded query={query}>
          {(absence) => (
            <Page>
              <Card flush>
                <AbsenceRow
                  absence={absence}
                  actions={
                    <>
                      <IconButton
                        danger
                        icon="trash-outline"
                        label={t('dispatch.absence.remove')}
                        onPress={() => remove(absence)}
                      />
                      <IconButton
                        icon="create-outline"
                        label={t('dispatch.absence.edit')}
                        onPress={() => setEditing(true)}
                      />
                    </>
                  }
                />
              </Card>
              <Hits absence={absence} />
              {isEditing && <EditSheet absence={absence} onClose={() => setEditing(false)} />}
            </Page>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
