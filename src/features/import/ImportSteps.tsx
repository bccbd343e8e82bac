import { useObservable, useValue } from '@legendapp/state/react';
import { DraftReview } from '@/features/import/review/DraftReview';
import { EncodingChoice } from '@/features/import/steps/EncodingChoice';
import { NameColumnChoice } from '@/features/import/steps/NameColumnChoice';
import { ReadingProgress } from '@/features/import/steps/ReadingProgress';
import { RefusedFile } from '@/features/import/steps/RefusedFile';
import { StepScreen } from '@/features/import/steps/StepScreen';
import { useImportReview } from '@/features/import/useImportReview';
import { UndecodedCellError, UnknownNameColumnError } from '@/systems/import/ImportErrors';
import type { StackRoutes } from '@/types/Routes';

/** Shows the progress of reading a file, then a question about it, its refusal or its draft. */
export function ImportSteps({ file, kind }: StackRoutes['ImportReview']) {
  const { result, progress$, choices, changeChoices } = useImportReview({ file, kind });
  // Changing a choice reads the file again, which must not lose the name that the user typed.
  const listName$ = useObservable<string | null>(null);
  const listName = useValue(listName$);

  if (result?.review) {
    return (
      <DraftReview
        review={result.review}
        initialListName={listName ?? result.review.draft.list.name}
        choices={choices}
        onChangeChoices={(changes, typedListName) => {
          listName$.set(typedListName);
          changeChoices(changes);
        }}
      />
    );
  }

  function renderFailure(error: unknown) {
    if (error instanceof UnknownNameColumnError) {
      return <NameColumnChoice error={error} onChoose={changeChoices} />;
    }
    if (error instanceof UndecodedCellError) {
      return <EncodingChoice error={error} onChoose={changeChoices} />;
    }
    return <RefusedFile error={error} kind={kind} />;
  }

  return (
    <StepScreen fileName={file.name}>
      {result ? renderFailure(result.error) : <ReadingProgress progress$={progress$} />}
    </StepScreen>
  );
}
