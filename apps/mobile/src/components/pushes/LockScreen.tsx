import type { PushPreview } from '@mohur/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMembership } from '../../hooks/membership';
import { useNow } from '../../hooks/now';
import { dotted, formatTime, onPhoneClock } from '../../lib/format';
import { describeCustomerCount } from '../../lib/groups/wording';
import { colors, radius, space } from '../../theme';
import { Caption, Column, Icon, Inline, Text, Thumbnail } from '../ui';

/** The push in each of its languages, cut off about where a phone would cut it. */
export function LockScreen({ messages }: Pick<PushPreview, 'messages'>) {
  const { t } = useTranslation();
  const { business } = useMembership();
  const now = new Date(useNow()).toISOString();

  return (
    <LinearGradient colors={[colors.navy, colors.navyLifted]} style={styles.screen}>
      <Column gap="none" centered aria-hidden>
        <Icon name="lock-closed" size={14} color="secondaryOnNavy" />
        <Text variant="title" color="onNavy">
          {formatTime(onPhoneClock(now))}
        </Text>
      </Column>
      {messages.map(({ language, title, body, recipients }) => (
        <Column key={language} gap="tight">
          <Caption color="secondaryOnNavy">
            {dotted(t(`common.languages.${language}`), describeCustomerCount(recipients))}
          </Caption>
          <Inline style={styles.notification}>
            <Thumbnail url={business.logoUrl} icon="storefront-outline" size={36} />
            <Column gap="none" fill>
              <Text variant="label" numberOfLines={1}>
                {title}
              </Text>
              <Caption color="navy" numberOfLines={4}>
                {body}
              </Caption>
            </Column>
          </Inline>
        </Column>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { gap: space.gap, padding: space.gap, paddingTop: space.margin, borderRadius: radius.card },
  notification: { padding: space.gap, borderRadius: radius.field, backgroundColor: colors.card },
});
