import { zodResolver } from '@hookform/resolvers/zod';
import { problemsIn } from '@walkboard/domain/api/problems';
import { languageOf } from '@walkboard/domain/language';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError } from '@/api/ApiError';

/** A form that is checked by the same schema as its route, and shows the server's refusals beside its fields. */
export function useAppForm<Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) {
  const { t, i18n } = useTranslation();
  const form = useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver: zodResolver(schema, problemsIn(languageOf(i18n.language))),
  });
  const { isDirty, dirtyFields, errors } = form.formState;
  const [failure, setFailure] = useState<Error | null>(null);

  function showRefusal(error: Error) {
    const named = Object.entries((error instanceof ApiError && error.body.fields) || {}) as [
      FieldPath<Values>,
      string,
    ][];
    const own = named.filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of own) form.setError(name, { message }, { shouldFocus: true });
    if (own.length === 0 || own.length < named.length) setFailure(error);
  }

  return {
    ...form,
    isDirty,
    failure,
    /** What to say beside the Save button. */
    problem: failure?.message ?? (Object.keys(errors).length > 0 ? t('common.checkForm') : undefined),

    /** Checks the form and runs `save`. Tells whether it was saved: `save` may return false, if the person backed out. */
    async submit(save: (values: Parsed) => Promise<unknown>): Promise<boolean> {
      let saved = false;
      setFailure(null);
      await form.handleSubmit(async (values) => {
        try {
          saved = (await save(values)) !== false;
        } catch (error) {
          showRefusal(error as Error);
        }
      })();
      return saved;
    },

    /** Only the fields that the person changed, which is what a PATCH carries. */
    changesIn: (values: Parsed) =>
      Object.fromEntries(
        Object.entries(values).filter(([name]) => isChanged((dirtyFields as FieldValues)[name])),
      ) as Partial<Parsed>,
  };
}

/** A list of rows has a mark for each of their fields. */
function isChanged(mark: unknown): boolean {
  return typeof mark === 'object' && mark !== null ? Object.values(mark).some(isChanged) : Boolean(mark);
}

/** The part of a form that its frame needs. */
export interface Submittable<Parsed> {
  isDirty: boolean;
  problem?: string;
  submit: (save: (values: Parsed) => Promise<unknown>) => Promise<boolean>;
}
