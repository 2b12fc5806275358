import { exportKinds, type ExportKind } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { OptionRow, RowGroup, type IconName } from '../ui';

const icons: Record<ExportKind, IconName> = {
  customers: 'people-outline',
  menu: 'restaurant-outline',
  orders: 'receipt-outline',
  reservations: 'calendar-outline',
  responses: 'chatbubbles-outline',
  analytics: 'stats-chart-outline',
};

export function ExportKinds({
  value,
  onChange,
}: {
  value: ExportKind;
  onChange: (kind: ExportKind) => void;
}) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {exportKinds.map((kind) => (
        <OptionRow
          key={kind}
          icon={icons[kind]}
          label={t(`exporting.kinds.${kind}`)}
          detail={t(`exporting.contents.${kind}`)}
          selected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </RowGroup>
  );
}
