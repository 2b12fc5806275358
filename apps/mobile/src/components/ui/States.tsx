import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeFailure } from '../../lib/api/failures';
import { space, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps | false;
  /** A second way to begin. */
  alternative?: ButtonProps | false;
}

export function EmptyState({ icon, tone, title, message, action, alternative }: Props) {
  return (
    <Panel style={styles.state}>
      <Column centered>
        <IconTile name={icon} tone={tone} size={64} />
        <Column gap="tight">
          <Text variant="section" role="heading" centered>
            {title}
          </Text>
          <Text color="secondary" centered>
            {message}
          </Text>
        </Column>
      </Column>
      {action && (
        <Column gap="tight">
          <Button {...action} />
          {alternative && <Button compact variant="quiet" {...alternative} />}
        </Column>
      )}
    </Panel>
  );
}

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-outline" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeFailure(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { gap: space.margin, paddingVertical: space.section },
});
