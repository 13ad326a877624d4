import type { FontEffort } from "./effort";

const ESCAPE = /\\(?:([0-7]{1,3})|\r\n?|\n|([^]))/g;
const ESCAPED: Readonly<Record<string, string>> = { n: "\n", r: "\r", t: "\t", b: "\b", f: "\f" };
const NOT_HEX = /[^\da-f]/gi;

/** The codes of one or two bytes that strings show. */
export class Codes {
  readonly values = new Set<number>();
  private readonly codeBytes: 1 | 2;
  private readonly added = new WeakSet<ReadonlySet<string>>();

  constructor(codeBytes: 1 | 2) {
    this.codeBytes = codeBytes;
  }

  /** Takes strings as written, with their brackets. */
  async add(strings: ReadonlySet<string>, effort: FontEffort): Promise<void> {
    if (this.added.has(strings)) return;
    this.added.add(strings);
    for (const written of strings) {
      const inner = written.slice(1, -1);
      if (written[0] === "<") this.addHex(inner.replace(NOT_HEX, ""));
      else {
        this.addBytes(unescaped(inner));
        // A line end in a string means a line feed (ISO 32000-1, 7.3.4.2), but only to some viewers.
        if (inner.includes("\r")) this.addBytes(unescaped(inner.replace(/\r\n?/g, "\n")));
      }
      if (effort.spend(written.length)) await effort.job.checkpoint();
    }
  }

  private addHex(digits: string): void {
    const step = 2 * this.codeBytes;
    const whole = digits.length - (digits.length % step);
    for (let at = 0; at < whole; at += step) this.values.add(parseInt(digits.slice(at, at + step), 16));
    const rest = digits.slice(whole).match(/..?/g) ?? [];
    this.addBytes(String.fromCharCode(...rest.map((pair) => parseInt(pair.padEnd(2, "0"), 16))));
  }

  private addBytes(text: string): void {
    const { values, codeBytes } = this;
    const { length } = text;
    if (codeBytes === 1) for (let at = 0; at < length; at++) values.add(text.charCodeAt(at));
    else {
      for (let at = 0; at < length; at += 2) values.add((text.charCodeAt(at) << 8) | text.charCodeAt(at + 1));
      // Half a code is either half to one viewer or another.
      if (length % 2) values.add(text.charCodeAt(length - 1));
    }
  }
}

function unescaped(text: string): string {
  if (!text.includes("\\")) return text;
  return text.replace(ESCAPE, (_, octal?: string, letter?: string) =>
    octal ? String.fromCharCode(parseInt(octal, 8) & 255) : letter ? (ESCAPED[letter] ?? letter) : "",
  );
}
