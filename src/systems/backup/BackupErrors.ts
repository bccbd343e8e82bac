export class NotABackupError extends Error {
  constructor() {
    super('The file is not a zip with a backup manifest');
  }
}

/** The manifest is invalid, or a picture that it lists is missing. */
export class DamagedBackupError extends Error {}

export class NewerBackupError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`version must be at most ${supportedVersion}, got ${version}`);
  }
}
