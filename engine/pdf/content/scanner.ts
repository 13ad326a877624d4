import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import { doubt } from "../doubt";
import { Landmarks } from "./landmarks";
import { lex, type Listener } from "./lexer";
import {
  MAX_SAVED_STATES,
  MAX_STATE_NAME_BYTES,
  MAX_STRINGS_PER_STREAM,
  MAX_USES_PER_STREAM,
} from "./limits";
import { IDENTITY, type Matrix, multiply } from "./matrix";
import type { Operands } from "./operands";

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

const RESOURCE_OPERATORS = ["q", "Q", "Do", "gs", "scn", "SCN", "Tf"];
const FILLING = ["f", "f*", "F"];
const SHOWING_TEXT = ["Tj", "TJ", "'", '"'];
const PAINTING = [...FILLING, ...SHOWING_TEXT, "B", "B*", "b", "b*", "S", "s", "sh"];
const FOR_TEXT = new Landmarks(RESOURCE_OPERATORS);
const FOR_PICTURES = new Landmarks([...RESOURCE_OPERATORS, "cm"]);
const UNTIL_A_MARK = new Landmarks([...RESOURCE_OPERATORS, "cm"], [...PAINTING, "Tr"]);
const INVISIBLE_MODE = 3;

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
  landmarks: Landmarks;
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

  onOperator(operator: string, operands: Operands): void {
    const { state } = this;
    switch (operator) {
      case "q":
        if (this.saved.push({ ...state }) > MAX_SAVED_STATES) throw new Refusal("tooComplex", "saved states");
        return;
      case "Q":
        this.state = this.saved.pop() ?? state;
        return;
      case "cm":
        state.matrix = multiply(matrixIn(operands), state.matrix);
        return;
      case "Do":
        return this.drawObject(operands.takeName());
      case "gs":
        return this.setState(operands.takeName());
      case "Tf":
        state.font = Number.isNaN(operands.takeNumber()) ? null : operands.takeName();
        return this.addSetting("Font", state.font);
      case "scn":
      case "SCN":
        return this.addSetting("Pattern", operands.takeName());
      case "Tr":
        state.hidesText = operands.takeNumber() === INVISIBLE_MODE;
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
    if (this.purpose === "text" || (this.state.hidesText && SHOWING_TEXT.includes(operator))) return;
    this.hasMarks ||= !(this.isBlank && FILLING.includes(operator));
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

function matrixIn(operands: Operands): Matrix {
  const shift = operands.takeNumber() + operands.takeNumber();
  const d = operands.takeNumber();
  const c = operands.takeNumber();
  const b = operands.takeNumber();
  const a = operands.takeNumber();
  if (Number.isNaN(a + b + c + d + shift)) throw doubt("a bad matrix");
  return [a, b, c, d];
}
