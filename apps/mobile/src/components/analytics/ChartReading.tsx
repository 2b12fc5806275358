import { useState, type ReactNode } from 'react';
import { IconButton, Inline, Sheet, Text } from '../ui';

interface Props {
  title: string;
  /** What the touched point reads. It takes the summary's place. */
  touched: string | undefined;
  summary: string;
  listLabel: string;
  /** The chart's figures as rows. */
  children: ReactNode;
}

/** The line under a chart, with a button that lists the chart's figures in a sheet. */
export function ChartReading({ title, touched, summary, listLabel, children }: Props) {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <Inline>
        <Text variant="label" color={touched ? 'navy' : 'secondary'} aria-live="polite" fill>
          {touched ?? summary}
        </Text>
        <IconButton icon="list-outline" label={listLabel} onPress={() => setIsListOpen(true)} />
      </Inline>
      <Sheet title={title} isOpen={isListOpen} onClose={() => setIsListOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
