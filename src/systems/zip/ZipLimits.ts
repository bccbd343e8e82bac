/** Applies to writing and to reading. On Android, react-native-fs cannot seek past 2 GiB. */
export const MAX_ARCHIVE_SIZE_BYTES = 2 ** 31 - 2 ** 20;

/** The entry count is a 16-bit field, in which 65,535 announces a Zip64 record. */
export const MAX_ARCHIVE_ENTRY_COUNT = 65_534;
