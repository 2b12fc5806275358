import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LanguageChips } from '../../../src/components/account/LanguageChips';
import { Field } from '../../../src/components/forms';
import {
  Avatar,
  Caption,
  Column,
  Inline,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '../../../src/components/ui';
import { useMembership } from '../../../src/hooks/membership';
import { dotted } from '../../../src/lib/format';

export default function AccountScreen() {
  const { t } = useTranslation();
  const { staff, role } = useMembership();

  return (
    <Screen title={t('navigation.account')}>
      <ScrollBody>
        <Inline>
          <Avatar name={staff.displayName} />
          <Column gap="none" fill>
            <Text variant="strong">{staff.displayName}</Text>
            <Caption>{dotted(t(`common.roles.${role}`), staff.email)}</Caption>
          </Column>
        </Inline>
        <RowGroup>
          <Row
            icon="person-outline"
            label={t('account.rename')}
            onPress={() => router.push('/account/name')}
          />
          <Row
            icon="key-outline"
            label={t('account.changePassword')}
            onPress={() => router.push('/account/password')}
          />
        </RowGroup>
        <Field label={t('account.language')}>
          <LanguageChips />
        </Field>
        <RowGroup>
          <Row
            icon="trash-outline"
            tone="danger"
            label={t('account.delete')}
            onPress={() => router.push('/account/delete')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
