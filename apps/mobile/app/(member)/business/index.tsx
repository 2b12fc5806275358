import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BusinessHeader } from '../../../src/components/business/BusinessHeader';
import { OpeningNotes } from '../../../src/components/business/OpeningNotes';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { Button, Row, RowGroup, Screen, ScrollBody } from '../../../src/components/ui';
import { refreshMembership, useMembership } from '../../../src/hooks/membership';
import { formatPhone } from '../../../src/lib/format';

function BusinessScreen() {
  const { t } = useTranslation();
  const { business } = useMembership();
  const languages = business.languages.map((language) => t(`common.languages.${language}`));

  return (
    <Screen
      title={t('business.title')}
      footer={<Button label={t('business.edit')} onPress={() => router.push('/business/edit')} />}
    >
      <ScrollBody onRefresh={refreshMembership}>
        <BusinessHeader business={business} />
        <RowGroup>
          <Row icon="call-outline" label={t('business.phone')} detail={formatPhone(business.phone)} />
          <Row icon="mail-outline" label={t('auth.email')} detail={business.email} />
          {business.website ? (
            <Row icon="globe-outline" label={t('business.website')} detail={business.website} />
          ) : null}
          <Row icon="language-outline" label={t('business.languages')} detail={languages.join(', ')} />
        </RowGroup>
        <OpeningNotes />
      </ScrollBody>
    </Screen>
  );
}

export default withPermission('business.manage', BusinessScreen);
