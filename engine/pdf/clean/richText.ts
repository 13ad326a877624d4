import { shortAddress, shortFileName } from "./paths";

/** The rich text of comments and fields is XHTML (ISO 32000-1, 12.7.3.4). Its words stay; these change only its tags. */
const TAG = /<[a-z][^<>]*>/gi;
const PROGRAM = /\s(?:[\w-]{1,32}:)?APIVersion\s*=\s*(?:"[^"]*"|'[^']*')/gi;
const GENERATOR = /^<meta\s[^]*\bname\s*=\s*["']?generator/i;
const ATTRIBUTE_VALUE = /(=\s*")([^"]*)|(=\s*')([^']*)/g;
const STYLE_ADDRESS = /(url\(\s*(?:["']|&quot;|&apos;)?)([^()]*)/gi;
const VARIABLE_VALUE = /=([^&]+)/g;

export function withoutProgram(markup: string): string {
  return markup.replace(TAG, (tag) => (GENERATOR.test(tag) ? "<meta/>" : tag.replace(PROGRAM, "")));
}

export function withShortLinks(markup: string): string {
  const shortValue = (value: string): string =>
    shortAddress(value).replace(
      STYLE_ADDRESS,
      (_, start: string, address: string) => start + shortAddress(address),
    );
  return markup.replace(TAG, (tag) =>
    tag.replace(ATTRIBUTE_VALUE, (_, start = "", value = "", otherStart = "", otherValue = "") =>
      start ? start + shortValue(value) : otherStart + shortValue(otherValue),
    ),
  );
}

/** A player's settings, as "source=C:\Users\ann\a.mp4&loop=true". They name its files, so they are cut as those are. */
export function withShortValues(settings: string): string {
  return settings.replace(VARIABLE_VALUE, (_, value: string) => `=${shortFileName(value)}`);
}
