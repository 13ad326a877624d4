import { includesAny } from "../unparsed/entries";

const PATH_MARKS = ["/", "\\", ":", "%"];
const SEPARATOR = String.raw`(?:[/\\]|%5C|%2F)`;
const COLON = "(?::|%3A)";
const LOCAL_SCHEME = `(?:file|smb|afp)${COLON}`;
const HOME = "(?:Users|home|Documents(?: |%20)and(?: |%20)Settings)";
/** Folders that hold people's files. "/usr/bin/ls" in a manual's bookmarks is no one's. */
const PERSONAL_ROOT = `(?:${HOME}|Volumes|root|mnt|media|storage|sdcard|tmp|private|var/(?:folders|mobile)|run/(?:user|media))`;
const IN_HOME = "(?:Documents|Desktop|Downloads|Pictures|OneDrive|Dropbox)";
const WORD_START = String.raw`(?:^|(?<=[\s("']))`;
const PATH_START = new RegExp(
  [
    String.raw`\b${LOCAL_SCHEME}(?=${SEPARATOR}|[A-Z]${COLON})`,
    // A drive, and a network share.
    String.raw`\b[A-Z]${COLON}${SEPARATOR}(?!/)`,
    String.raw`\\\\[\w.$-]+\\`,
    String.raw`${WORD_START}(?:~[\w.-]*|(?:/[A-Z])?/${PERSONAL_ROOT})/`,
    // A relative path that climbs as far as a home folder.
    String.raw`${WORD_START}(?:\.\.${SEPARATOR})+(?:${PERSONAL_ROOT}|\w[^/\\]{0,40}${SEPARATOR}${IN_HOME})${SEPARATOR}`,
  ].join("|"),
  "i",
);
const SEPARATORS = new RegExp(`${SEPARATOR}+`, "i");
const COLONS = new RegExp(COLON, "i");
const WEB_ADDRESS = new RegExp(
  String.raw`^\s*(?!${LOCAL_SCHEME})(?:[a-z][\w+.-]+:(?://|[^\s:]*$)|www\.)`,
  "i",
);
/** Classic Mac OS, which Office for Mac long went on writing. */
const COLON_PATH = /^[^:/\\]+:(?:Users|private|var):(?=.)/;
const IS_HOME = new RegExp(`^${HOME}$`, "i");
const EXTENSION = /\.[a-z\d]{1,5}\b/i;

/** False for most texts, at a fraction of the cost of searching them. */
export function mayBePath(text: string): boolean {
  return includesAny(text, PATH_MARKS);
}

/** The last part of an address that is a path on someone's machine. Any other address is given back. */
export function shortAddress(address: string): string {
  if (COLON_PATH.test(address)) return lastPart(address.replace(/:/g, "/"));
  const isLocal = !WEB_ADDRESS.test(address) && address.trimStart().search(PATH_START) === 0;
  return isLocal ? lastPart(address) : address;
}

/** The same for a file's name, where every absolute path is local (ISO 32000-1, 7.11.2). */
export function shortFileName(name: string): string {
  return /^[/\\]/.test(name) ? lastPart(name) : shortAddress(name);
}

/** The same for a title or description, where a line may end in a path: "Microsoft Word - C:\Users\ann\a.doc". */
export function shortLabel(label: string): string {
  return label.replace(/[^\r\n]+/g, (line) => {
    if (COLON_PATH.test(line)) return shortAddress(line);
    const start = WEB_ADDRESS.test(line) ? -1 : line.search(PATH_START);
    if (start < 0) return line;
    const folders = line.slice(start).split(SEPARATORS);
    const name = folders.pop() as string;
    // "C:\Windows\System32" may be a heading, and "C:\a.png" names no folder.
    const tells =
      folders.some((folder) => IS_HOME.test(folder)) || (folders.length > 1 && EXTENSION.test(name));
    return tells ? line.slice(0, start) + lastPart(line.slice(start)) : line;
  });
}

/** It has no separator or colon before its fragment, so it is no path itself. */
function lastPart(path: string): string {
  const fragment = (/^\s*file:/i.test(path) && /\.\w{1,8}#[\w/.-]*$/.exec(path)?.[0]) || "";
  const parts = path
    .slice(0, path.length - fragment.length)
    .split(SEPARATORS)
    .filter(Boolean);
  // A home folder is called after its owner.
  if (IS_HOME.test(parts[parts.length - 2] ?? "")) return "";
  const name = parts.pop() ?? "";
  return name.split(COLONS).pop() + fragment;
}
