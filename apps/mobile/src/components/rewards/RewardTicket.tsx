import type { Reward } from '@mohur/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import { formatDate, onPhoneClock } from '../../lib/format';
import { colors, radius, space, tones } from '../../theme';
import { Caption, Column, Icon, Inline, Tag, Text } from '../ui';

const looks = {
  available: { icon: 'gift', tone: 'gold' },
  used: { icon: 'checkmark-done', tone: 'success' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
} as const;

function describeDates({ status, usedAt, expiresAt }: Reward) {
  if (usedAt) return formatDate(onPhoneClock(usedAt));
  if (!expiresAt) return i18n.t('rewards.neverExpires');
  const date = formatDate(onPhoneClock(expiresAt));
  return status === 'expired' ? date : i18n.t('rewards.until', { date });
}

interface Props {
  reward: Reward;
  holder?: string;
  children?: ReactNode;
}

export function RewardTicket({ reward, holder, children }: Props) {
  const { t } = useTranslation();
  const { icon, tone } = looks[reward.status];

  return (
    <View style={styles.clip}>
      <View style={styles.ticket}>
        <View style={[styles.stub, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={24} color={tones[tone].text} />
        </View>
        <Column gap="small" fill style={styles.body}>
          <Column gap="none">
            <Text variant="strong">{holder ?? reward.rewardText}</Text>
            {holder ? <Caption>{reward.rewardText}</Caption> : null}
          </Column>
          <Inline gap="small" wrap>
            <Tag label={t(`rewards.statuses.${reward.status}`)} tone={tone} />
            <Caption>{describeDates(reward)}</Caption>
          </Inline>
          {children}
        </Column>
      </View>
      <View style={[styles.notch, styles.topNotch]} />
      <View style={[styles.notch, styles.bottomNotch]} />
    </View>
  );
}

const stubWidth = 60;
const notchSize = 18;

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  ticket: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  stub: { width: stubWidth, alignItems: 'center', justifyContent: 'center' },
  body: { paddingHorizontal: space.margin, paddingVertical: 14 },
  notch: {
    position: 'absolute',
    left: stubWidth - notchSize / 2 + 1,
    width: notchSize,
    height: notchSize,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  topNotch: { top: -notchSize / 2 },
  bottomNotch: { bottom: -notchSize / 2 },
});
