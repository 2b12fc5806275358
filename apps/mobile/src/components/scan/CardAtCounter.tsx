import type { Card } from '@mohur/contract';
import { useState } from 'react';
import { StampCard } from '../cards/StampCard';
import { CardRewards } from '../rewards/CardRewards';

/** A waiting reward goes on top, where a small phone shows it, and stays put once it's redeemed. */
export function CardAtCounter({ card }: { card: Card }) {
  const [leadsWithRewards] = useState(card.rewards.some((reward) => reward.status === 'available'));
  return (
    <>
      {leadsWithRewards && <CardRewards rewards={card.rewards} />}
      <StampCard program={card.program} stamps={card.stamps} />
      {!leadsWithRewards && <CardRewards rewards={card.rewards} />}
    </>
  );
}
