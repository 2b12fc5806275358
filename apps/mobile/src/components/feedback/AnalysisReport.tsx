import type { FeedbackAnalysis, Sentiment } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import {
  Caption,
  Chevron,
  Inline,
  Notice,
  Panel,
  ProgressTrack,
  RowGroup,
  Section,
  Text,
  Touchable,
} from '../ui';
import { AnalysisScope } from './AnalysisScope';

const barColors = { neg: 'danger', pos: 'success', neutral: 'outline' } as const;

function ThemeSection({ analysis, sentiment }: { analysis: FeedbackAnalysis; sentiment: Sentiment }) {
  const { t } = useTranslation();
  const themes = analysis.themes.filter((theme) => theme.sentiment === sentiment);
  const largestCount = Math.max(...analysis.themes.map((theme) => theme.count));
  if (themes.length === 0) return null;

  return (
    <Section title={t(`analyses.sentiments.${sentiment}`)}>
      <RowGroup>
        {themes.map(({ key, label, count, comments }) => (
          <Touchable
            key={key}
            onPress={() =>
              router.push(`/feedback/analyses/${analysis.id}/comments?theme=${key}&sentiment=${sentiment}`)
            }
            style={styles.theme}
          >
            <Inline gap="small">
              <Text variant="strong" fill>
                {label}
              </Text>
              <Caption>{t('analyses.commentCount', { count })}</Caption>
              <Chevron />
            </Inline>
            <ProgressTrack share={count / largestCount} color={barColors[sentiment]} />
            <Caption numberOfLines={2}>“{comments[0]}”</Caption>
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

function AnalyserNotice({ analysis }: { analysis: FeedbackAnalysis }) {
  const { t } = useTranslation();
  const { labelledBy, summarisedBy, modelName, readCount, commentCount } = analysis;
  const sentences = [
    labelledBy === 'model' ? t('analyses.byModel', { modelName }) : t('analyses.byBuiltIn'),
    summarisedBy === 'model' && t('analyses.summaryByModel'),
    readCount < commentCount && t('analyses.readLatest', { readCount, commentCount }),
  ];
  return <Notice message={sentences.filter(Boolean).join(' ')} />;
}

export function AnalysisReport({ analysis }: { analysis: FeedbackAnalysis }) {
  return (
    <>
      <Panel>
        <AnalysisScope analysis={analysis} />
        {analysis.summary.split(/\n+/).map((paragraph, position) => (
          <Text key={position} selectable>
            {paragraph}
          </Text>
        ))}
      </Panel>
      <AnalyserNotice analysis={analysis} />
      <ThemeSection analysis={analysis} sentiment="neg" />
      <ThemeSection analysis={analysis} sentiment="pos" />
      <ThemeSection analysis={analysis} sentiment="neutral" />
    </>
  );
}

const styles = StyleSheet.create({
  theme: { gap: space.small, paddingVertical: space.gap },
});
