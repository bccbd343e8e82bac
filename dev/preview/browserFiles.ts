import type { HostFile, PickOptions } from '../fakes/FakeHost';

const UNDECODABLE_IMAGE_URL = 'data:image/jpeg,';
const objectUrls = new WeakMap<Uint8Array, string>();

export function createBlob(bytes: Uint8Array): Blob {
  return new Blob([new Uint8Array(bytes)]);
}

export function getObjectUrl(bytes: Uint8Array | undefined): string {
  if (!bytes) {
    return UNDECODABLE_IMAGE_URL;
  }
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes));
  objectUrls.set(bytes, url);
  return url;
}

export async function pickComputerFiles({ accept, isMultiple }: PickOptions): Promise<HostFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: isMultiple,
  });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return readBrowserFiles(input.files);
}

/** Dropping a file on the page stands for "Open with". */
export function subscribeToDroppedFiles(listener: (file: HostFile) => void): () => void {
  window.ondragover = (event) => event.preventDefault();
  window.ondrop = async (event) => {
    event.preventDefault();
    for (const file of await readBrowserFiles(event.dataTransfer?.files)) {
      listener(file);
    }
  };
  return () => {
    window.ondrop = null;
  };
}

function readBrowserFiles(files: FileList | null | undefined): Promise<HostFile[]> {
  return Promise.all(
    [...(files ?? [])].map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    }))
  );
}

export function downloadFiles(files: HostFile[]): void {
  for (const { name, bytes } of files) {
    Object.assign(document.createElement('a'), {
      href: getObjectUrl(bytes),
      download: name,
    }).click();
  }
}

/** Shows the page in a new tab, from which the browser can print it. */
export function printPage(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}
