import { formatNumber } from '../../lib/format';
import type { ColorName } from '../../theme';
import { Caption, Column, Inline, ProgressTrack, Text } from '../ui';

interface Share {
  key: string;
  label: string;
  detail?: string;
  value: number;
  color?: ColorName;
}

/** Counts, each with a bar as long as its share of the largest. */
export function ShareBars({ shares }: { shares: Share[] }) {
  const largest = Math.max(1, ...shares.map((share) => share.value));
  return (
    <Column gap="margin">
      {shares.map(({ key, label, detail, value, color }) => (
        <Column
          key={key}
          gap="tight"
          accessible
          aria-label={[`${label}: ${formatNumber(value)}`, detail].filter(Boolean).join(', ')}
        >
          <Inline>
            <Column gap="none" fill>
              <Text>{label}</Text>
              {detail ? <Caption>{detail}</Caption> : null}
            </Column>
            <Text variant="strong">{formatNumber(value)}</Text>
          </Inline>
          <ProgressTrack share={value / largest} color={color} />
        </Column>
      ))}
    </Column>
  );
}
