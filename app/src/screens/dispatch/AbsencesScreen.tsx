import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { List, ListTitle } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useAbsences } from '@/hooks/api/dispatch';
import { AbsenceRow } from './AbsenceRow';

export function AbsencesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = { label: t('dispatch.absence.record'), onPress: () => navigation.navigate('Absence') };
  return (
    <Screen title={t('dispatch.absences.title')}>
      <List
        query={useAbsences()}
        header={<ListTitle title={t('dispatch.absences.coming')} add={record} />}
        renderItem={(absence) => (
          <AbsenceRow
            absence={absence}
            onPress={() => navigation.navigate('Absence', { absenceId: absence.id })}
          >
            {absence.hits.length > 0 && (
              <Chip
                tone="danger"
                icon="warning-outline"
                label={t('dispatch.absence.hits', { count: absence.hits.length })}
              />
            )}
          </AbsenceRow>
        )}
        empty={{
          icon: 'calendar-clear-outline',
          title: t('dispatch.absences.empty'),
          hint: t('dispatch.absences.emptyHint'),
          action: record,
        }}
      />
    </Screen>
  );
}
