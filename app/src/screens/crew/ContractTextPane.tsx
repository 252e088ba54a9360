import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListTitle } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useContractText } from '@/hooks/api/crew';

export function ContractTextPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListTitle title={t('crew.text.title')}>
        <Button
          size="small"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ContractText')}
        />
      </ListTitle>
      <Loaded query={useContractText()}>
        {({ body }) => (
          <Page>
            <Text variant="small">{t('crew.text.about')}</Text>
            <Card>
              <Text selectable>{body}</Text>
            </Card>
          </Page>
        )}
      </Loaded>
    </>
  );
}
