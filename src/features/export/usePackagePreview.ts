import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { useThrowInRender } from '@/hooks/useThrowInRender';
import { getPackagePreview, type PackagePreview } from '@/systems/export/PackagePreview';

/** Returns undefined while the list is being measured. A failure goes to the error boundary. */
export function usePackagePreview(listId: string): PackagePreview | undefined {
  const runtime = useRuntime();
  const throwInRender = useThrowInRender();
  const [preview, setPreview] = useState<PackagePreview>();

  useEffect(() => {
    getPackagePreview(runtime, listId).then(setPreview, throwInRender);
  }, [runtime, listId, throwInRender]);

  return preview;
}
