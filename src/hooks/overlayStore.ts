import { type Observable, observable } from '@legendapp/state';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

/** A closed sheet stays mounted for its exit animation. */
const SHEET_EXIT_DURATION_MS = 220;

export interface BannerContent {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  detail?: string;
  /** Defaults to the tone's icon. */
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export interface Sheet {
  key: number;
  isOpen: boolean;
  renderContent(): ReactNode;
  dismissSheet(): void;
}

type RenderSheetContent<Result> = (closeSheet: (result?: Result) => void) => ReactNode;

export interface OverlayStore {
  banner$: Observable<BannerContent | null>;
  /** The last sheet is on top. */
  sheets$: Observable<Sheet[]>;
  /** Replaces the current banner. */
  showBanner(content: BannerContent): void;
  /** Resolves with the value passed to `closeSheet`, or undefined when the user dismisses it. */
  showSheet<Result = void>(renderContent: RenderSheetContent<Result>): Promise<Result | undefined>;
  /** Opens a sheet that only the returned function closes. */
  showBlockingSheet(renderContent: () => ReactNode): () => void;
}

export function createOverlayStore(): OverlayStore {
  const banner$ = observable<BannerContent | null>(null);
  const sheets$ = observable<Sheet[]>([]);
  let nextSheetKey = 0;

  function openSheet(renderContent: () => ReactNode, dismissSheet: () => void): () => void {
    const key = nextSheetKey++;
    Keyboard.dismiss();
    sheets$.set((sheets) => [...sheets, { key, isOpen: true, renderContent, dismissSheet }]);

    return function hideSheet() {
      Keyboard.dismiss();
      sheets$.set((sheets) =>
        sheets.map((sheet) => (sheet.key === key ? { ...sheet, isOpen: false } : sheet))
      );
      setTimeout(() => {
        sheets$.set((sheets) => sheets.filter((sheet) => sheet.key !== key));
      }, SHEET_EXIT_DURATION_MS);
    };
  }

  function showSheet<Result>(renderContent: RenderSheetContent<Result>) {
    return new Promise<Result | undefined>((resolve) => {
      const hideSheet = openSheet(
        () => renderContent(closeSheet),
        () => closeSheet()
      );
      function closeSheet(result?: Result) {
        hideSheet();
        resolve(result);
      }
    });
  }

  return {
    banner$,
    sheets$,
    showBanner: (content) => banner$.set(content),
    showSheet,
    showBlockingSheet: (renderContent) => openSheet(renderContent, () => undefined),
  };
}
