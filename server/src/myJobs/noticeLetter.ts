import type { Company } from '@walkboard/domain/api/records/company';
import { formatsFor, inPlainCharacters } from '@walkboard/domain/formats';
import type { Language, Words } from '@walkboard/domain/language';
import type { News } from '@walkboard/domain/notices';
import { formatPhone } from '@walkboard/domain/phone';

type JobNews = News & { jobNumber: number };

const HEADLINES: Record<News['kind'], (jobNumber: number) => Words> = {
  added: (number) => ({ en: `You are on job #${number}`, es: `Te asignaron al trabajo #${number}` }),
  moved: (number) => ({ en: `Job #${number} has changed`, es: `Hay cambios en el trabajo #${number}` }),
  removed: (number) => ({ en: `You are off job #${number}`, es: `Ya no vas al trabajo #${number}` }),
};
const SEVERAL: Words = { en: 'Your jobs have changed', es: 'Hay cambios en tus trabajos' };
const WAS: Words = { en: 'was', es: 'antes' };
const ANSWER: Words = { en: 'Tap "Got it" in My Jobs', es: 'Toca "Entendido" en Mis trabajos' };
/** A reply reaches the office only by mail, which is too slow for "I am sick". */
const CALL: Words = {
  en: 'If you cannot go, call the office',
  es: 'Si no puedes ir, llama a la oficina',
};

const inEach = (write: (language: Language) => string): Words => ({ en: write('en'), es: write('es') });

/** One letter for all of a person's news, short enough for a text message. */
export function noticeLetter(
  company: Company,
  allNews: JobNews[],
  trucks: { id: string; name: string }[],
  publicUrl: string,
) {
  function lineOf({ kind, jobNumber, shift, formerDate }: JobNews, language: Language) {
    const formats = formatsFor(company, language);
    const truck = trucks.find(({ id }) => id === shift.truckId);
    const details = kind === 'removed' ? [] : [formats.hours(shift.start, shift.end), truck?.name];
    const when = [formats.date(shift.date), ...details].filter(Boolean).join(', ');
    const former = formerDate ? ` (${WAS[language]} ${formats.date(formerDate)})` : '';
    return `${HEADLINES[kind](jobNumber)[language]}: ${inPlainCharacters(when)}${former}`;
  }

  const only = allNews.length === 1 && allNews[0];
  const link = new URL('/app/my-jobs', publicUrl).href;
  const hasWork = allNews.some(({ kind }) => kind !== 'removed');
  const phone = company.phone ? `: ${formatPhone(company.phone, company.country)}` : '.';
  return {
    subject: only ? HEADLINES[only.kind](only.jobNumber) : SEVERAL,
    text: inEach((language) =>
      [
        company.name,
        ...allNews.map((news) => lineOf(news, language)),
        `${ANSWER[language]}: ${link}`,
        ...(hasWork ? [`${CALL[language]}${phone}`] : []),
      ].join('\n'),
    ),
  };
}
