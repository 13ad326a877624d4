import { unzipSync } from "fflate";

/** In a browser Metro gives an asset as its address. */
declare function require(asset: string): string;

let archive: Promise<Uint8Array> | undefined;

/** The one download of all that workers and pdf.js need. tools/packWebLibraries.js makes it. */
export function loadLibraries(): Promise<Uint8Array> {
  archive ??= download().catch((error: unknown) => {
    archive = undefined;
    throw error;
  });
  return archive;
}

async function download(): Promise<Uint8Array> {
  const response = await fetch(require("./libraries.zip"));
  if (!response.ok) throw new Error(`The libraries gave status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function libraryFile(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = unzipSync(await loadLibraries(), { filter: (entry) => entry.name === name })[name];
  if (!file) throw new Error(`The libraries hold no ${name}`);
  return file;
}

const scriptUrls = new Map<string, string>();

export async function scriptUrl(name: string): Promise<string> {
  const url =
    scriptUrls.get(name) ??
    URL.createObjectURL(new Blob([await libraryFile(name)], { type: "text/javascript" }));
  scriptUrls.set(name, url);
  return url;
}
