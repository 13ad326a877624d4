import type { Host, Original } from "@/engine/ports";

/**
 * What each adapter in this folder offers. `x.ts` is for phones and `x.web.ts` for the browser;
 * both export a constant of the type named here.
 */

/** `host` in host.ts. */
export interface AppHost extends Host {
  /** Deletes what an earlier run of the app left outside the sandbox: picker, codec and share-staging copies. */
  sweepStrayCopies(): Promise<void>;
}

/** `pickers` in pickers.ts. Both give an empty list when the person backs out. */
export interface Pickers {
  pickFiles(): Promise<Original[]>;
  pickPhotos(): Promise<Original[]>;
}

export interface OutgoingFile {
  /** In the sandbox. Its last segment is the name that the receiver sees. */
  readonly path: string;
  readonly mimeType: string;
}

/** `outbox` in outbox.ts. */
export interface Outbox {
  /** Settles when the sheet has closed, whether or not anything was sent. */
  share(files: readonly OutgoingFile[]): Promise<void>;
  /** Deletes the copies that `share` staged. Not done sooner, since the receiving app may read them late. */
  clearStaging(): Promise<void>;
  /** Asks when it has to. False when access is denied. */
  mayWritePhotos(): Promise<boolean>;
  saveToPhotos(file: OutgoingFile): Promise<void>;
  openSettings(): Promise<void>;
}

/** `watchSharedFiles` in shareIn.ts. It also delivers the files that launched the app. Returns its stop function. */
export type WatchSharedFiles = (receive: (originals: Original[]) => void) => () => void;

/** `stayActive` in stayActive.ts: keeps the screen on, and asks for time in the background, until `work` ends. */
export type StayActive = <T>(work: () => Promise<T>) => Promise<T>;

/** `device` in device.ts. */
export interface Device {
  /** By the device, not the window. */
  isTablet(): boolean;
  /** Calls back when that may have changed, as when a foldable folds. Returns its stop function. */
  watch(onChange: () => void): () => void;
  /** The label on the key that shortcuts use. */
  readonly commandKey: "⌘" | "Ctrl";
  /** iPadOS cannot always tell ⌘. from Escape. */
  readonly mergesEscapeAndCancel: boolean;
}

export type NamedKey =
  | "Escape"
  | "Enter"
  | "Tab"
  | "Space"
  | "Delete"
  | "ArrowUp"
  | "ArrowDown"
  | "ArrowLeft"
  | "ArrowRight"
  | "PageUp"
  | "PageDown"
  | "Home"
  | "End";

/** One row of the table that the native listeners look keys up in. */
export interface KeyBinding {
  /** Unique in the table; it is what the listener reports. */
  readonly id: string;
  /** A lower-case letter, a digit or one of . ? / + = - as on a US keyboard, or a NamedKey. "Delete" is Backspace too. */
  readonly key: string;
  /** ⌘ on iPadOS, Ctrl on Android, either in a browser. */
  readonly command: boolean;
  /** Must match for a NamedKey. For characters Shift is the layout's business. */
  readonly shift: boolean;
  /** Translated. Null keeps it out of the system's menus. */
  readonly title: string | null;
  readonly group: "file" | "view" | "help";
  readonly groupTitle: string;
  /** False greys it in the system's menu. Where the key still arrives, it is swallowed and reported. */
  readonly enabled: boolean;
  /** Whether a held key fires again. */
  readonly repeats: boolean;
  /** Whether it goes ahead of the system's own use of the key. */
  readonly priority: boolean;
}

/** `keyboard` in keyboard.ts. */
export interface HardwareKeyboard {
  /** Replaces the table. Keys outside it are left alone; an empty one turns the listener off. */
  setBindings(bindings: readonly KeyBinding[]): void;
  /** `timeMs` is when the key went down, on a clock that a busy JavaScript thread does not skew. Returns its stop function. */
  listen(onKey: (id: string, timeMs: number) => void): () => void;
}

export interface TipProduct {
  readonly productId: string;
  readonly title: string;
  readonly price: string;
}

/** `tipStore` in tipStore.ts; null where there is no store, as in the browser. */
export interface TipStore {
  /** The three tiers, cheapest first. Rejects when the store cannot be reached. */
  getProducts(): Promise<TipProduct[]>;
  /** A pending purchase awaits approval or payment, and reaches `watchLatePurchases` if it lands. */
  purchase(productId: string): Promise<"purchased" | "pending" | "cancelled" | "failed">;
}

/** `watchLatePurchases` in tipStore.ts: tips that land outside `purchase`. Returns its stop function. */
export type WatchLatePurchases = (onPurchase: (productId: string) => void) => () => void;

/** The part of a page that a pane shows. */
export interface Viewport {
  /** At 1 the page is as wide as the pane. */
  readonly zoom: number;
  /** The point of the page that is in the middle of the pane, in shares of the page's sides. */
  readonly x: number;
  readonly y: number;
}

/** Props of `PdfPage` in components/files/PdfPage.tsx, which draws a one-page PDF and takes no touches. */
export interface PdfPageProps {
  /** In the sandbox. Another file needs another `PdfPage`. */
  readonly path: string;
  /** Of its parent, which it fills. A phone's viewer follows that by itself. */
  readonly width: number;
  readonly height: number;
  readonly viewport: Viewport;
  readonly label: string;
  /** With the page's height over its width. */
  readonly onLoad: (aspect: number) => void;
  readonly onError: () => void;
}
