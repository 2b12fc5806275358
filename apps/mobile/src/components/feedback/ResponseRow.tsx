import type { FeedbackAnswer, FeedbackResponse } from '@mohur/contract';
import { StyleSheet } from 'react-native';
import { useBranchName } from '../../hooks/membership';
import { useLocalize } from '../../hooks/wording';
import { formatDateTime } from '../../lib/format';
import { space } from '../../theme';
import { Caption, Column, Inline, Panel, Text } from '../ui';
import { Stars } from './Stars';

function Answer({ answer: { kind, label, value, optionLabel = {} } }: { answer: FeedbackAnswer }) {
  const localize = useLocalize();
  if (kind === 'comment') {
    return (
      <Column gap="none">
        <Caption>{localize(label)}</Caption>
        <Text selectable>{value}</Text>
      </Column>
    );
  }
  return (
    <Inline>
      <Caption fill>{localize(label)}</Caption>
      {kind === 'rating' ? (
        <Stars rating={Number(value)} />
      ) : (
        <Caption color="navy" style={styles.vote}>
          {localize(optionLabel)}
        </Caption>
      )}
    </Inline>
  );
}

export function ResponseRow({ response }: { response: FeedbackResponse }) {
  const branchName = useBranchName(response.branchId);
  return (
    <Panel style={styles.row}>
      <Inline>
        <Text variant="label" fill>
          {branchName}
        </Text>
        <Caption>{formatDateTime(response.localCreatedAt)}</Caption>
      </Inline>
      {response.answers.map((answer) => (
        <Answer key={answer.questionId} answer={answer} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.small },
  vote: { maxWidth: '50%', textAlign: 'right' },
});
