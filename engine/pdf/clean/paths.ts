const SEPARATOR = String.raw`(?:[/\\]|%5[Cc]|%2[Ff])`;
const HOME = String.raw`(?:Users|home|Documents(?: |%20)and(?: |%20)Settings)`;
/** Folders that hold people's files. "/usr/bin/ls" in a manual's bookmarks is no one's. */
const PERSONAL_ROOT = `(?:${HOME}|Volumes|root|mnt|media|storage|sdcard|tmp|private|var/(?:folders|mobile)|run/(?:user|media))`;
/** A file address, a drive, a network share, a personal folder, or a path that climbs towards one. */
const PATH_START = new RegExp(
  String.raw`\b(?:file:|smb:|afp:|[A-Z]:(?=${SEPARATOR}(?!/)))|\\\\(?=[\w.$-]+\\)|` +
    String.raw`(?:^|(?<=[\s("']))(?:~[\w.-]*(?=/)|(?:/[A-Z])?/${PERSONAL_ROOT}(?=/)|(?:\.\.${SEPARATOR})+${PERSONAL_ROOT}(?=${SEPARATOR}))`,
  "i",
);
const SEPARATORS = new RegExp(`${SEPARATOR}+`);
const WEB_ADDRESS = /^\s*(?!file:|smb:|afp:)(?:[a-z][\w+.-]+:(?:\/\/|[^\s:]*$)|www\.)/i;
/** Classic Mac OS, which Office for Mac long went on writing. */
const COLON_PATH = /^[^:/\\]+:(?:Users|private|var):(?=.)/;
const IS_HOME = new RegExp(`^${HOME}$`, "i");
const ENDS_AS_FILE = /\.[a-z\d]{1,5}\b[^/\\]*$/i;

/** The last part of an address that is a path on someone's machine. Any other address is given back. */
export function shortAddress(address: string): string {
  if (COLON_PATH.test(address)) return lastPart(address.replace(/:/g, "/"));
  return !WEB_ADDRESS.test(address) && address.trimStart().search(PATH_START) === 0
    ? lastPart(address)
    : address;
}

/** The same for a file's name, where every absolute path is local (ISO 32000-1, 7.11.2). */
export function shortFileName(name: string): string {
  return /^[/\\]/.test(name) ? lastPart(name) : shortAddress(name);
}

/** The same for a title or description, of which only the end may be a path: "Microsoft Word - C:\Users\…\a.doc". */
export function shortLabel(label: string): string {
  if (COLON_PATH.test(label)) return shortAddress(label);
  return label.replace(/[^\r\n]+/g, (line) => {
    const start = WEB_ADDRESS.test(line) ? -1 : line.search(PATH_START);
    const path = line.slice(start);
    const parts = path.split(SEPARATORS);
    // "C:\Windows\System32" may be a heading, and "C:\a.png" names no folder.
    const tells =
      parts.slice(0, -1).some((part) => IS_HOME.test(part)) || (parts.length > 2 && ENDS_AS_FILE.test(path));
    return start >= 0 && tells ? shortLabel(line.slice(0, start) + lastPart(path)) : line;
  });
}

function lastPart(path: string): string {
  const fragmentAt = /^\s*file:/i.test(path) ? path.search(/\.\w+#/) : -1;
  const parts = (fragmentAt < 0 ? path : path.slice(0, fragmentAt)).split(SEPARATORS).filter(Boolean);
  // A home folder is called after its owner.
  if (IS_HOME.test(parts[parts.length - 2] ?? "")) return "";
  const name = (parts.pop() ?? "").replace(/^(?:\s*(?:file|smb|afp):)+/i, "");
  return fragmentAt < 0 ? name : name + path.slice(fragmentAt);
}
