import type { BranchSummary, OnlineOrdering } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCan } from '../../hooks/membership';
import { formatTime } from '../../lib/format';
import { radius, sizes, space, tones } from '../../theme';
import { Caption, Icon, Touchable } from '../ui';
import { OrderingSheet } from './OrderingSheet';

const looks = {
  open: { icon: 'radio-outline', tone: tones.success },
  paused: { icon: 'pause-circle-outline', tone: tones.danger },
  closed: { icon: 'moon-outline', tone: tones.neutral },
  off: { icon: 'power-outline', tone: tones.neutral },
} as const;

export function OrderingStatus({ branch, ordering }: { branch: BranchSummary; ordering: OnlineOrdering }) {
  const { t } = useTranslation();
  const canManage = useCan('ordering.manage');
  const [isOpen, setIsOpen] = useState(false);
  const { icon, tone } = looks[ordering.state];
  const bar = [styles.bar, { backgroundColor: tone.fill }];
  const status = t(`ordering.states.${ordering.state}`, {
    minutes: ordering.preparationMinutes,
    time: formatTime(ordering.localPausedUntil ?? ''),
  });

  const summary = (
    <>
      <Icon name={icon} size={18} color={tone.text} />
      <Caption color={tone.text} fill>
        {status}
      </Caption>
    </>
  );
  if (!canManage) return <View style={bar}>{summary}</View>;

  return (
    <View>
      <Touchable aria-label={status} onPress={() => setIsOpen(true)} style={bar}>
        {summary}
        <Icon name="options-outline" size={18} color={tone.text} />
      </Touchable>
      <OrderingSheet branch={branch} ordering={ordering} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: sizes.target,
    paddingHorizontal: 14,
    paddingVertical: space.tight,
    borderRadius: radius.field,
  },
});
