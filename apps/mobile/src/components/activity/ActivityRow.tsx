import type { ActivityAction, ActivityEntry } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, formatDateTime, onPhoneClock } from '../../lib/format';
import { Caption, Column, Divider, IconTile, Inline, Text, type IconName } from '../ui';
import { ChangeLine } from './ChangeLine';

const icons: Record<ActivityAction, IconName> = {
  program_created: 'ribbon-outline',
  program_changed: 'ribbon-outline',
  price_changed: 'pricetag-outline',
  stamp_undone: 'arrow-undo-outline',
  redemption_undone: 'arrow-undo-outline',
  branch_created: 'location-outline',
  branch_changed: 'location-outline',
  business_changed: 'storefront-outline',
  member_invited: 'person-add-outline',
  member_changed: 'key-outline',
  member_revoked: 'person-remove-outline',
  account_deleted: 'person-remove-outline',
  menu_imported: 'cloud-upload-outline',
  customers_imported: 'cloud-upload-outline',
};

export function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { t } = useTranslation();
  const formerMember = t('activity.formerMember');

  return (
    <Column>
      <Inline style={styles.entry}>
        <IconTile name={icons[entry.action]} />
        <Column gap="tight" fill>
          <Text variant="label">
            {t(`activity.actions.${entry.action}`, { subject: entry.subject || formerMember })}
          </Text>
          {entry.changes.map((change) => (
            <ChangeLine key={change.field} {...change} />
          ))}
          <Caption>
            {dotted(entry.staffName || formerMember, formatDateTime(onPhoneClock(entry.createdAt)))}
          </Caption>
        </Column>
      </Inline>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
});
