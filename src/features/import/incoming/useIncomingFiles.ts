// TODO: implement.
/** Handles the files that other apps open with Florula. */
export function useIncomingFiles(): void {}
