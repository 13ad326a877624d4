import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import { doubt } from "../doubt";
import { REGULAR, SPACE } from "../read/syntax/scan";
import { landmarksFor, lex, type Listener } from "./lexer";
import {
  MAX_SAVED_STATES,
  MAX_STATE_NAME_BYTES,
  MAX_STRINGS_PER_STREAM,
  MAX_USES_PER_STREAM,
} from "./limits";
import { IDENTITY, type Matrix, matrixOf, multiply } from "./matrix";

export type ResourceKind = "XObject" | "ExtGState" | "Pattern" | "Font";

/** Each is quicker to read for than both. */
export type Purpose = "pictures" | "text";

/** A named resource that a content stream draws with. Names are as written, escapes included, without the slash. */
export interface Use {
  readonly category: ResourceKind;
  readonly name: string;
  /** For pictures: the transformation in force. */
  readonly matrix: Matrix;
  /** For pictures: the graphics state dictionaries that may be in force, as "/First/Last/". */
  readonly states: string;
}

export interface Content {
  /** Each distinct one. */
  readonly uses: readonly Use[];
  readonly hasInlineImage: boolean;
  /** For pictures: whether it paints anything itself, other than a first fill and invisible text. */
  readonly hasMarks: boolean;
  /** For text: every string as written, by the name of the font in force. Null stands for a font set elsewhere. */
  readonly strings: ReadonlyMap<string | null, ReadonlySet<string>>;
}

interface State {
  matrix: Matrix;
  states: string;
  font: string | null;
  hidesText: boolean;
}

const RESOURCE_OPERATORS = "[qQ]|Do|gs|scn|SCN|Tf";
const FOR_TEXT = landmarksFor(RESOURCE_OPERATORS);
const FOR_PICTURES = landmarksFor(`${RESOURCE_OPERATORS}|cm`);
const UNTIL_A_MARK = landmarksFor(`${RESOURCE_OPERATORS}|cm`, "[fBb]\\*|sh|T[jJr]|[fFBbSs'\"]");

const NAME_OPERAND = new RegExp(`/(${REGULAR}*)${SPACE}+$`, "y");
const FONT_OPERANDS = new RegExp(`/(${REGULAR}*)${SPACE}+[-+.\\d]+${SPACE}+$`, "y");
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const INVISIBLE_MODE = /\b3\s+$/;
const FILL = /^[fF]/;
const SHOWS_TEXT = /^[T'"]/;

/** Refuses a stream that viewers might read in different ways. */
export async function scanContent(content: Uint8Array, purpose: Purpose, job: Job): Promise<Content> {
  const scanner = new Scanner(purpose);
  await lex(content, scanner, job);
  const { hasInlineImage, hasMarks, strings } = scanner;
  const found = [...scanner.uses.values()];
  // A font, a pattern or a soft mask paints after it is set, under any of the states.
  const states = statesNamed(
    found.filter(({ category }) => category === "ExtGState").map(({ name }) => name),
  );
  const uses = found.map((use) =>
    use.category === "XObject" || purpose === "text" ? use : { ...use, states },
  );
  return { uses, hasInlineImage, hasMarks, strings };
}

export function statesNamed(names: readonly string[]): string {
  return ["", ...new Set(names), ""].join("/");
}

class Scanner implements Listener {
  landmarks: RegExp;
  hasInlineImage = false;
  hasMarks = false;
  readonly uses = new Map<string, Use>();
  readonly strings = new Map<string | null, Set<string>>();
  readonly onString: Listener["onString"];
  private readonly purpose: Purpose;
  private readonly saved: State[] = [];
  private state: State = { matrix: IDENTITY, states: "/", font: null, hidesText: false };
  /** Short stand-ins for the values that `states` has had. */
  private readonly stateNumbers = new Map<string, number>();
  private stateNameBytes = 0;
  private isBlank = true;
  private stringCount = 0;

  constructor(purpose: Purpose) {
    this.purpose = purpose;
    this.landmarks = purpose === "text" ? FOR_TEXT : UNTIL_A_MARK;
    this.onString = purpose === "text" ? this.addString : undefined;
  }

  onOperator(operator: string, before: string): void {
    const { state } = this;
    switch (operator) {
      case "q":
        if (this.saved.push({ ...state }) > MAX_SAVED_STATES) throw new Refusal("tooComplex", "saved states");
        return;
      case "Q":
        this.state = this.saved.pop() ?? state;
        return;
      case "cm":
        state.matrix = multiply(matrixAtEndOf(before), state.matrix);
        return;
      case "Do":
        return this.drawObject(nameAtEndOf(before, NAME_OPERAND));
      case "gs":
        return this.setState(nameAtEndOf(before, NAME_OPERAND));
      case "Tf":
        state.font = nameAtEndOf(before, FONT_OPERANDS);
        return this.addSetting("Font", state.font);
      case "scn":
      case "SCN":
        return this.addSetting("Pattern", nameAtEndOf(before, NAME_OPERAND));
      case "Tr":
        state.hidesText = INVISIBLE_MODE.test(before);
        return;
      default:
        return this.paint(operator);
    }
  }

  private drawObject(name: string | null): void {
    if (name === null) throw doubt("a name is missing");
    const { matrix, states } = this.state;
    this.isBlank = false;
    this.addUse(`${name}/${matrix.join()}/${this.stateNumbers.get(states)}`, {
      category: "XObject",
      name,
      matrix,
      states,
    });
  }

  private setState(name: string | null): void {
    if (name === null) throw doubt("a name is missing");
    this.addSetting("ExtGState", name);
    if (this.purpose === "text") return;
    const { state, stateNumbers } = this;
    state.states = `${state.states.split(`/${name}/`).join("/")}${name}/`;
    if (stateNumbers.has(state.states)) return;
    stateNumbers.set(state.states, stateNumbers.size);
    if ((this.stateNameBytes += state.states.length) > MAX_STATE_NAME_BYTES)
      throw new Refusal("tooComplex", "states");
  }

  private addSetting(category: ResourceKind, name: string | null): void {
    if (name === null) return;
    // A pattern is laid out in the stream's own space, wherever it is used (ISO 32000-1, 8.7.2).
    const matrix = category === "ExtGState" ? this.state.matrix : IDENTITY;
    const key = `/${category}/${name}/${matrix === IDENTITY ? "" : matrix.join()}`;
    this.addUse(key, { category, name, matrix, states: "/" });
  }

  private addUse(key: string, use: Use): void {
    if (this.uses.set(key, use).size > MAX_USES_PER_STREAM) throw new Refusal("tooComplex", "placements");
  }

  private paint(operator: string): void {
    if (operator === "ID") this.hasInlineImage = true;
    if (this.purpose === "text" || (SHOWS_TEXT.test(operator) && this.state.hidesText)) return;
    this.hasMarks ||= !(this.isBlank && FILL.test(operator));
    this.isBlank = false;
    if (this.hasMarks) this.landmarks = FOR_PICTURES;
  }

  private addString(written: string): void {
    const { font } = this.state;
    let shown = this.strings.get(font);
    if (!shown) this.strings.set(font, (shown = new Set()));
    if (shown.has(written)) return;
    shown.add(written);
    if (++this.stringCount > MAX_STRINGS_PER_STREAM) throw new Refusal("tooComplex", "strings");
  }
}

function nameAtEndOf(text: string, operands: RegExp): string | null {
  operands.lastIndex = Math.max(0, text.lastIndexOf("/"));
  return operands.exec(text)?.[1] ?? null;
}

function matrixAtEndOf(text: string): Matrix {
  const operands = text.trim().split(/\s+/).slice(-6);
  if (operands.length < 6 || !operands.every((operand) => NUMBER.test(operand))) throw doubt("a bad matrix");
  return matrixOf(operands.map(Number));
}
