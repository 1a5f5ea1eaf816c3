/** The version and flags field at the start of a box's body. */
export const VERSION_BYTES = 4;
/** The same field and the entry count that follows it in a table. */
export const VERSION_AND_COUNT_BYTES = 8;
