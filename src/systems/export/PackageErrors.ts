/** The zip has no list.json, or one that another app wrote. */
export class NotAPackageError extends Error {}

/** list.json is not valid, or a picture is not what it describes. */
export class InvalidPackageError extends Error {}

export class NewerPackageError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`version must be at most ${supportedVersion}, got ${version}`);
  }
}

/** The package that an export would write exceeds a limit of the importer. */
export class ListTooLargeError extends Error {}
