export const MAX_MEGABYTES = 100;
export const MAX_UNPACKED_MEGABYTES = 800;
export const MAX_ROWS = 500_000;

/** How many errors, and how many of a dry run's changes, an answer lists. */
export const MAX_LISTED = 200;
