import type { ImportKind } from '@mohur/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ColumnsStep } from '../../src/components/imports/ColumnsStep';
import { DoneStep } from '../../src/components/imports/DoneStep';
import { FileStep } from '../../src/components/imports/FileStep';
import { ReviewStep } from '../../src/components/imports/ReviewStep';
import { withPermission } from '../../src/components/navigation/withPermission';
import { useImportSteps } from '../../src/hooks/imports';

function ImportScreen() {
  const link = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ImportKind>(link.kind === 'customers' ? 'customers' : 'menu');
  const [step, goTo] = useImportSteps();

  switch (step.name) {
    case 'file':
      return (
        <FileStep kind={kind} onChangeKind={setKind} onRead={(draft) => goTo({ name: 'columns', draft })} />
      );
    case 'columns':
      return (
        <ColumnsStep
          draft={step.draft}
          onPreview={(draft, preview) => goTo({ name: 'review', draft, preview })}
        />
      );
    case 'review':
      return (
        <ReviewStep
          draft={step.draft}
          preview={step.preview}
          onDone={(result) => goTo({ name: 'done', draft: step.draft, result })}
        />
      );
    case 'done':
      return (
        <DoneStep kind={step.draft.kind} result={step.result} onRestart={() => goTo({ name: 'file' })} />
      );
  }
}

export default withPermission('imports.run', ImportScreen);
