export const CHEVRON_SIZE = 18;

/** Where the names of devices and tags start. */
export const TREE_INDENT = 40;
