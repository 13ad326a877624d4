import type { Character } from "./program";

export const SPACE_CODE = 32;
/** Where symbol fonts put their 256 codes (ISO 32000-1, 9.6.6.4). */
const SYMBOL_PAGES = [0xf000, 0xf100, 0xf200];

/** CFF's first standard strings, which count from 1 (Technical Note 5176, appendix A), and their characters. */
const STANDARD_NAMES = (
  "space exclam quotedbl numbersign dollar percent ampersand quoteright parenleft parenright asterisk " +
  "plus comma hyphen period slash zero one two three four five six seven eight nine colon semicolon " +
  "less equal greater question at A B C D E F G H I J K L M N O P Q R S T U V W X Y Z bracketleft " +
  "backslash bracketright asciicircum underscore quoteleft a b c d e f g h i j k l m n o p q r s t u v " +
  "w x y z braceleft bar braceright asciitilde exclamdown cent sterling fraction yen florin section " +
  "currency quotesingle quotedblleft guillemotleft guilsinglleft guilsinglright fi fl endash dagger " +
  "daggerdbl periodcentered paragraph bullet quotesinglbase quotedblbase quotedblright guillemotright " +
  "ellipsis perthousand questiondown grave acute circumflex tilde macron breve dotaccent dieresis ring " +
  "cedilla hungarumlaut ogonek caron emdash AE ordfeminine Lslash Oslash OE ordmasculine ae dotlessi " +
  "lslash oslash oe germandbls onesuperior logicalnot mu trademark Eth onehalf plusminus Thorn " +
  "onequarter divide brokenbar degree thorn threequarters twosuperior registered minus eth multiply " +
  "threesuperior copyright Aacute Acircumflex Adieresis Agrave Aring Atilde Ccedilla Eacute Ecircumflex " +
  "Edieresis Egrave Iacute Icircumflex Idieresis Igrave Ntilde Oacute Ocircumflex Odieresis Ograve " +
  "Otilde Scaron Uacute Ucircumflex Udieresis Ugrave Yacute Ydieresis Zcaron aacute acircumflex " +
  "adieresis agrave aring atilde ccedilla eacute ecircumflex edieresis egrave iacute icircumflex " +
  "idieresis igrave ntilde oacute ocircumflex odieresis ograve otilde scaron uacute ucircumflex " +
  "udieresis ugrave yacute ydieresis zcaron"
).split(" ");
const STANDARD_CHARACTERS =
  ' !"#$%&’()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_‘abcdefghijklmno' +
  "pqrstuvwxyz{|}~¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ–†‡·¶•‚„”»…‰¿`´ˆ˜¯˘˙¨˚¸˝˛ˇ—ÆªŁØŒºæıłøœß¹¬µ™Ð½±Þ¼÷¦" +
  "°þ¾²®−ð×³©ÁÂÄÀÅÃÇÉÊËÈÍÎÏÌÑÓÔÖÒÕŠÚÛÜÙÝŸŽáâäàåãçéêëèíîïìñóôöòõšúûüùýÿž";
/** The rest of the Mac's glyphs, ligatures, and Latin Extended-A. */
const OTHER_NAMES = (
  "notequal infinity lessequal greaterequal partialdiff summation product pi integral Omega radical " +
  "approxequal Delta nonbreakingspace lozenge apple franc Gbreve gbreve Idotaccent Scedilla scedilla " +
  "Cacute cacute Ccaron ccaron dcroat Euro ff ffi ffl nbspace sfthyphen Amacron amacron Abreve abreve " +
  "Aogonek aogonek Ccircumflex ccircumflex Cdot Cdotaccent cdot cdotaccent Dcaron dcaron Dcroat Dslash " +
  "dmacron Emacron emacron Ebreve ebreve Edot Edotaccent edot edotaccent Eogonek eogonek Ecaron ecaron " +
  "Gcircumflex gcircumflex Gdot Gdotaccent gdot gdotaccent Gcedilla Gcommaaccent gcedilla gcommaaccent " +
  "Hcircumflex hcircumflex Hbar hbar Itilde itilde Imacron imacron Ibreve ibreve Iogonek iogonek Idot " +
  "IJ ij Jcircumflex jcircumflex Kcedilla Kcommaaccent kcedilla kcommaaccent kgreenlandic Lacute lacute " +
  "Lcedilla Lcommaaccent lcedilla lcommaaccent Lcaron lcaron Ldot Ldotaccent ldot ldotaccent Nacute " +
  "nacute Ncedilla Ncommaaccent ncedilla ncommaaccent Ncaron ncaron napostrophe quoterightn Eng eng " +
  "Omacron omacron Obreve obreve Odblacute Ohungarumlaut odblacute ohungarumlaut Racute racute Rcedilla " +
  "Rcommaaccent rcedilla rcommaaccent Rcaron rcaron Sacute sacute Scircumflex scircumflex Tcedilla " +
  "Tcommaaccent tcedilla tcommaaccent Tcaron tcaron Tbar tbar Utilde utilde Umacron umacron Ubreve " +
  "ubreve Uring uring Udblacute Uhungarumlaut udblacute uhungarumlaut Uogonek uogonek Wcircumflex " +
  "wcircumflex Ycircumflex ycircumflex Zacute zacute Zdot Zdotaccent zdot zdotaccent longs slong"
).split(" ");
const OTHER_CHARACTERS =
  "≠∞≤≥∂∑∏π∫Ω√≈∆\u00a0◊\uf8ff₣ĞğİŞşĆćČčđ€ﬀﬃﬄ\u00a0\u00adĀāĂăĄąĈĉĊĊċċĎďĐĐđĒēĔĕĖĖėėĘęĚěĜĝĠĠġġĢĢģģĤĥĦħĨĩĪī" +
  "ĬĭĮįİĲĳĴĵĶĶķķĸĹĺĻĻļļĽľĿĿŀŀŃńŅŅņņŇňŉŉŊŋŌōŎŏŐŐőőŔŕŖŖŗŗŘřŚśŜŝŢŢţţŤťŦŧŨũŪūŬŭŮůŰŰűűŲų" +
  "ŴŵŶŷŹźŻŻżżſſ";
const LIGATURE_NAMES = new Map([
  [266, "ff"],
  [267, "ffi"],
  [268, "ffl"],
]);

/** Where ISO 32000-1, annex D, departs from Latin-1: the first code, and the characters from there on. */
const MAC_ROMAN =
  "ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªºΩæø" +
  "¿¡¬√ƒ≈∆«»…\u00a0ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄€‹›ﬁﬂ‡·‚„‰ÂÊÁËÈÍÎÏÌÓÔ\uf8ffÒÚÛÙıˆ˜¯˘˙˚¸˝˛ˇ";
const WINDOWS = "•€•‚ƒ„…†‡ˆ‰Š‹Œ•Ž••‘’“”•–—˜™š›œ•žŸ";
const STANDARD_HIGH = [
  161,
  "¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ –†‡· ¶•‚„”»…‰ ¿ `´ˆ˜¯˘˙¨ ˚¸ ˝˛ˇ—                Æ ª    ŁØŒº     æ   ı  łøœß",
] as const;
const ENCODINGS: readonly (readonly [number, string])[] = [
  [24, "˘ˇˆ˙˝˛˚˜"],
  [39, "’"],
  [96, "‘"],
  [127, WINDOWS],
  [128, MAC_ROMAN],
  [128, "•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž €"],
  STANDARD_HIGH,
];
/** A `post` table's standard names, after the first three. */
const MAC_GLYPHS =
  String.fromCharCode(...Array.from({ length: 95 }, (_, at) => 32 + at)) +
  MAC_ROMAN +
  "ŁłŠšŽž¦ÐðÝýÞþ−×¹²³½¼¾₣ĞğİŞşĆćČčđ";
/** Characters that share a glyph name, or a code, in one table or another. */
const TWINS = [
  " \u00a0",
  "-\u00ad\u2010\u2212",
  "\u2206\u0394",
  "\u2126\u03a9",
  "\u00b5\u03bc",
  "·\u2219",
  "¯\u02c9",
  "\u2044\u2215",
  "ﬁ\uf001",
  "ﬂ\uf002",
  "€¤",
  "…\u22ef",
  "ŢȚ",
  "ţț",
  "ŞȘ",
  "şș",
];

const CHARACTERS_BY_NAME = new Map([
  ...STANDARD_NAMES.map((name, at) => [name, STANDARD_CHARACTERS.charCodeAt(at)] as const),
  ...OTHER_NAMES.map((name, at) => [name, OTHER_CHARACTERS.charCodeAt(at)] as const),
]);
const NAME_BY_NUMBER = /^u(?:ni([\dA-F]{4})|([\dA-F]{4,6}))$/i;

/** Undefined for a name that is not known here, though a viewer may know it. */
export function characterNamed(name: string): number | undefined {
  const digits = NAME_BY_NUMBER.exec(name);
  return digits ? parseInt(digits[1] ?? digits[2], 16) : CHARACTERS_BY_NAME.get(name);
}

export function isKnownName(name: string): boolean {
  return CHARACTERS_BY_NAME.has(name);
}

/** What the code stands for in any of the encodings that a viewer may assume. */
export function charactersCoded(code: number): number[] {
  return [
    code,
    ...ENCODINGS.map(([first, characters]) => characters.charCodeAt(code - first)).filter(Boolean),
  ];
}

/** Undefined for any encoding but the two by which all viewers find a TrueType glyph in the same way. */
export function declaredCharacter(encoding: string | undefined, code: number): number | undefined {
  if (code < SPACE_CODE) return undefined;
  if (encoding === "WinAnsiEncoding") return WINDOWS.charCodeAt(code - 127) || code;
  return encoding === "MacRomanEncoding" ? MAC_ROMAN.charCodeAt(code - 128) || code : undefined;
}

export function withTwins(character: number): number[] {
  const twins = character <= 0xffff && TWINS.find((group) => group.includes(String.fromCharCode(character)));
  return twins ? [...twins].map((twin) => twin.charCodeAt(0)) : [character];
}

export function isSimpleCode(code: number): boolean {
  return code < 256 || SYMBOL_PAGES.includes(code & ~255);
}

/** Every number that a viewer may look up for a character. MuPDF seeks whatever it misses again in the symbol range. */
export function lookUpsFor({ code, unicodes }: Character): number[] {
  const [firstPage] = SYMBOL_PAGES;
  return [
    ...SYMBOL_PAGES.map((page) => page + code),
    ...unicodes.flatMap((unicode) => [unicode, firstPage + unicode, firstPage + macCodeOf(unicode)]),
  ];
}

export function macCodeOf(character: number): number {
  const at = MAC_ROMAN.indexOf(String.fromCharCode(character));
  return at < 0 ? character : 128 + at;
}

export function characterOfMacGlyph(index: number): number {
  return MAC_GLYPHS.charCodeAt(index - 3);
}

/** Undefined for most of the expert set. */
export function standardString(id: number): string | undefined {
  return STANDARD_NAMES[id - 1] ?? LIGATURE_NAMES.get(id);
}

/** The string that Adobe's standard encoding gives a code. */
export function standardStringId(code: number): number {
  const [first, characters] = STANDARD_HIGH;
  return code < 127 ? code - 31 : STANDARD_CHARACTERS.indexOf(characters[code - first]) + 1;
}
