/** The share of Compress that is done after each stage. */
export const PROGRESS = { decoded: 0.45, counted: 0.55 };
