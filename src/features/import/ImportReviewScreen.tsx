// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function ImportReviewScreen() {
  return (
    <Screen>
      <NavigationBar title="ImportReview" />
    </Screen>
  );
}
