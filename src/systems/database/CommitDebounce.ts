import type { CommitListener } from '@/systems/database/Database';
import type { QuerySource } from '@/systems/database/QueryWatcher';

/** Longer than importing one photo takes, so that a whole import causes one reload. */
const DEBOUNCE_DELAY_MS = 1500;

interface ScreenFocus {
  isFocused(): boolean;
  /** Returns the unsubscribe function. */
  addListener(eventName: 'focus', listener: () => void): () => void;
}

/**
 * Merges the commits that arrive while `screen` is hidden. They are reported when it gains focus,
 * or earlier when commits pause, because a back swipe shows a screen before it has focus.
 */
export function debounceCommitsWhileHidden(source: QuerySource, screen: ScreenFocus): QuerySource {
  function subscribeToCommits(listener: CommitListener) {
    let pendingTableNames: string[] = [];
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function flushCommits() {
      clearTimeout(timeout);
      listener(pendingTableNames);
      pendingTableNames = [];
    }

    const unsubscribeFromFocus = screen.addListener('focus', flushCommits);
    const unsubscribeFromCommits = source.subscribeToCommits((changedTableNames) => {
      pendingTableNames = [...new Set([...pendingTableNames, ...changedTableNames])];
      if (screen.isFocused()) {
        flushCommits();
      } else {
        clearTimeout(timeout);
        timeout = setTimeout(flushCommits, DEBOUNCE_DELAY_MS);
      }
    });

    return () => {
      clearTimeout(timeout);
      unsubscribeFromFocus();
      unsubscribeFromCommits();
    };
  }

  return { selectRows: source.selectRows, subscribeToCommits };
}
