import type { Camera } from '@/types/services/Camera';
import type { FileSystem } from '@/types/services/FileSystem';
import type { ImageEditor } from '@/types/services/ImageEditor';
import type { KeyValueStorage } from '@/types/services/KeyValueStorage';
import type { Links } from '@/types/services/Links';
import type { LocationProvider } from '@/types/services/LocationProvider';
import type { Network } from '@/types/services/Network';
import type { SqlDriver } from '@/types/services/SqlDriver';

/** Everything that needs a device. An entry point builds it and passes it to `<App>`. */
export interface Services {
  openSqlDriver(): Promise<SqlDriver>;
  generateId(): string;
  keyValueStorage: KeyValueStorage;
  files: FileSystem;
  camera: Camera;
  imageEditor: ImageEditor;
  location: LocationProvider;
  network: Network;
  links: Links;
}
