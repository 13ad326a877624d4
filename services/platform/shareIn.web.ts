import type { WatchSharedFiles } from "./types";

/** No other app can share files with a page. */
export const watchSharedFiles: WatchSharedFiles = () => () => undefined;
