import type { FeedbackAnalysis } from '@mohur/contract';
import { router } from 'expo-router';
import { formatDateTime, onPhoneClock } from '../../lib/format';
import { Caption, Chevron, Column, Inline, Panel, Text } from '../ui';
import { AnalysisScope } from './AnalysisScope';

export function AnalysisRow({ analysis, formTitle }: { analysis: FeedbackAnalysis; formTitle?: string }) {
  return (
    <Panel onPress={() => router.push(`/feedback/analyses/${analysis.id}`)}>
      <Inline>
        <Column gap="none" fill>
          <Text variant="strong">{formTitle}</Text>
          <Caption>{formatDateTime(onPhoneClock(analysis.createdAt))}</Caption>
        </Column>
        <Chevron />
      </Inline>
      <Text numberOfLines={2}>{analysis.summary}</Text>
      <AnalysisScope analysis={analysis} />
    </Panel>
  );
}
