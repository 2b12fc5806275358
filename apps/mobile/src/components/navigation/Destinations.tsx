import { can, type Permission } from '@mohur/contract';
import { router, type Href } from 'expo-router';
import { useMembership } from '../../hooks/membership';
import { Row, RowGroup, type IconName } from '../ui';

interface Destination {
  label: string;
  icon: IconName;
  href: Href;
  permission: Permission;
}

/** A group of rows that lead to screens, without those that the member's role can't use. */
export function Destinations({ title, rows }: { title: string; rows: Destination[] }) {
  const { role } = useMembership();
  return (
    <RowGroup title={title}>
      {rows
        .filter((row) => can(role, row.permission))
        .map(({ label, icon, href }) => (
          <Row key={label} label={label} icon={icon} onPress={() => router.navigate(href)} />
        ))}
    </RowGroup>
  );
}
