import type { BranchSummary } from '@mohur/contract';
import { StyleSheet, View } from 'react-native';
import { useCounter } from '../../hooks/counter';
import { Column } from '../ui';
import { Celebration } from './Celebration';
import { Scanner } from './Scanner';
import { Serving } from './Serving';

export function Counter({ branch }: { branch: BranchSummary }) {
  const counter = useCounter(branch.id);
  const { step } = counter;
  const isCovered = step.name !== 'scanning';

  // The scanner stays mounted under a card, so the camera is warm for the next customer.
  // A collapsable wrapper would come and go with `aria-hidden`, and detach the camera each time.
  return (
    <Column gap="none" fill>
      <Column fill collapsable={false} aria-hidden={isCovered}>
        <Scanner counter={counter} />
      </Column>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {step.name === 'serving' && (
            <Serving
              cardId={step.cardId}
              campaigns={step.campaigns}
              onStamped={counter.finishStamp}
              onDone={counter.nextCustomer}
            />
          )}
          {step.name === 'celebrating' && (
            <Celebration result={step.result} onDone={() => counter.nextCustomer(step.result)} />
          )}
        </View>
      )}
    </Column>
  );
}
