import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilledCard } from '@/components/Card';
import { FilterGrid } from '@/components/Filters';
import { SearchBox } from '@/components/form/SearchBox';
import { Row } from '@/components/Layout';
import { List, ListTitle } from '@/components/List';
import { Text } from '@/components/Text';
import { useAllUnreadNotes, useNoteSearch } from '@/hooks/api/notes';
import { useCan } from '@/hooks/useAccount';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormats } from '@/hooks/useFormats';
import { JobSplit } from '@/navigation/JobSplit';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
import { filterOf } from '../media/filterOf';
import { Excerpt } from './Excerpt';
import { AudienceFilter, StandingChips } from './marks';
import { UnreadNotesChip } from './UnreadNotesChip';

/** The latest notes of every job, and a search through all of them. */
export function NoteSearchTab() {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const readsOffice = useCan('notes.office');
  const { openJob, openJobId } = useOpenJob();
  const [params, setParams] = useLinkParams<'q' | 'audience' | 'gallery'>();
  const [typed, setTyped] = useState(params.q ?? '');
  const { audience } = filterOf(params);
  const q = useDebounced(typed.trim());
  const query = useNoteSearch({ q, audience });
  const unread = useAllUnreadNotes();

  function search(text: string) {
    setTyped(text);
    setParams({ q: text || undefined });
  }

  function open(jobId: string) {
    setParams({ gallery: undefined });
    openJob(jobId, 'notes');
  }

  return (
    <JobSplit>
      <ListTitle title={t('notes.title')} />
      <FilterGrid>
        <SearchBox label={t('notes.search')} value={typed} onChange={search} />
        {readsOffice && (
          <AudienceFilter value={audience} onChange={(chosen) => setParams({ audience: chosen })} />
        )}
      </FilterGrid>
      <List
        cards
        query={query}
        filtered={Boolean(q || audience)}
        empty={{
          icon: 'document-text-outline',
          title: t('notes.empty'),
          hint: t('notes.searchEmptyHint'),
          action: {
            label: t('notes.openJobs'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }),
          },
        }}
        renderItem={(note) => (
          <FilledCard selected={note.jobId === openJobId} onPress={() => open(note.jobId)}>
            <Text variant="strong" color="title" lines={1}>
              {t('common.job', { number: note.jobNumber })} · {note.customerName}
            </Text>
            <Excerpt text={note.text} typed={q} />
            <Row wrap gap={4} justify="space-between">
              <Text variant="small">
                {note.authorName} · {formats.dateTime(note.createdAt)}
              </Text>
              <Row wrap gap={4}>
                {unread.some(
                  ({ jobId, latestAt }) => jobId === note.jobId && latestAt === note.receivedAt,
                ) && <UnreadNotesChip jobId={note.jobId} />}
                <StandingChips record={note} />
              </Row>
            </Row>
          </FilledCard>
        )}
      />
    </JobSplit>
  );
}
