import { ImportSteps } from '@/features/import/ImportSteps';
import type { ScreenProps } from '@/types/Routes';

export function ImportReviewScreen({ route }: ScreenProps<'ImportReview'>) {
  // Choosing another file changes the parameters, and must not keep the previous file's choices.
  return <ImportSteps key={route.params.file.path} {...route.params} />;
}
