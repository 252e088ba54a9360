import { templateFields, type Template } from '@walkboard/domain/api/templates';
import { JOB_PLACEHOLDERS, writePlaceholders } from '@walkboard/domain/placeholders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { List, ListTitle } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { useEditTime } from '@/hooks/api/core';
import { useCreateTemplate, useDeleteTemplate, useTemplates, useUpdateTemplate } from '@/hooks/api/messages';
import { useNewId } from '@/hooks/useNewId';
import { useNoTemplates } from './useNoTemplates';

function TemplateForm({ template, onClose }: { template?: Template; onClose: () => void }) {
  const { t } = useTranslation();
  const id = useNewId();
  const editTime = useEditTime();
  const create = useCreateTemplate();
  const update = useUpdateTemplate();
  const form = useAppForm(templateFields, template ?? { name: '', body: '' });
  return (
    <FormSheet
      title={template ? t('messages.templates.edit') : t('messages.templates.add')}
      form={form}
      onClose={onClose}
      onSave={(values) =>
        template
          ? update.mutateAsync({
              params: { id: template.id },
              body: { ...form.changesIn(values), updatedAt: editTime(template) },
            })
          : create.mutateAsync({ body: { ...values, id } })
      }
    >
      <TextField control={form.control} name="name" label={t('messages.templates.name')} />
      <TextField
        control={form.control}
        name="body"
        kind="multiline"
        label={t('messages.templates.body')}
        hint={t('messages.templates.hint', { names: writePlaceholders(JOB_PLACEHOLDERS) })}
      />
    </FormSheet>
  );
}

export function TemplatesPane() {
  const { t } = useTranslation();
  const deleteTemplate = useDeleteTemplate();
  const [editing, setEditing] = useState<{ template?: Template }>();

  async function remove({ id, name }: Template) {
    const question = {
      title: t('messages.templates.remove', { name }),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (await confirm(question)) await deleteTemplate.mutateAsync({ params: { id } });
  }

  return (
    <>
      <ListTitle
        title={t('messages.templates.title')}
        add={{ label: t('messages.templates.add'), onPress: () => setEditing({}) }}
      />
      <List
        query={useTemplates()}
        empty={useNoTemplates()}
        renderItem={(template) => (
          <ListRow
            icon="reader-outline"
            title={template.name}
            subtitle={template.body}
            onPress={() => setEditing({ template })}
            actions={
              <IconButton
                danger
                icon="trash-outline"
                label={`${t('common.remove')}: ${template.name}`}
                onPress={() => remove(template)}
              />
            }
          />
        )}
      />
      {editing && <TemplateForm {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
