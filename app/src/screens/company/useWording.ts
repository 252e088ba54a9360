import { can, type Rights } from '@walkboard/domain/permissions';
import { daysBetween, type Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormats, useToday } from '@/hooks/useFormats';

/** Joins words as a sentence does. Phones lack Intl.ListFormat. */
export function useListText() {
  const { t } = useTranslation();
  return (words: readonly string[], link: 'and' | 'nor' = 'and') => {
    const last = words.at(-1) ?? '';
    return words.length > 1
      ? t(`company.list.${link}`, { first: words.slice(0, -1).join(', '), last })
      : last;
  };
}

const OFFICE_SIGHTS = ['notes.office', 'finance', 'messages', 'company.manage'] as const;

/** Sums up what someone with these rights sees, and what they do not. */
export function useSightText() {
  const { t } = useTranslation();
  const listText = useListText();
  return (rights: Rights): string => {
    if (!can(rights, 'jobs.viewAll'))
      return t(can(rights, 'jobs.run') ? 'company.sight.runsJobs' : 'company.sight.crew');
    const sights = (held: boolean) =>
      OFFICE_SIGHTS.filter((each) => can(rights, each) === held).map((each) => t(`company.sight.of.${each}`));
    if (sights(false).length === 0) return t('company.sight.everything');
    return t('company.sight.office', {
      seen: listText([t('company.sight.jobs'), t('company.sight.customers'), ...sights(true)]),
      hidden: listText(sights(false), 'nor'),
    });
  };
}

/** A past moment in few words: "today, 9:00 AM", "yesterday, 5:12 PM", or its date. */
export function useRecentText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (at: Instant): string => {
    const days = daysBetween(formats.dateOf(at), today);
    if (days > 1) return formats.date(formats.dateOf(at));
    return t(days === 1 ? 'company.yesterdayAt' : 'company.todayAt', { time: formats.time(at) });
  };
}
