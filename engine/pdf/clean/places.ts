import { Refusal } from "../../outcomes";
import { isStandardKey, joined, keyListOf, type Kind, kindOfStreamAt, UNKNOWN } from "./kinds";

/** The kind that each object has by the references to it, as far as a walk has met them. */
export class Places {
  /** By object number. A map would take several times the memory. */
  private readonly kinds: Kind[] = [];
  private readonly losses = new Map<number, { readonly keys: Set<string>; readonly isStream: boolean }>();

  of(number: number): Kind {
    return this.kinds[number] ?? UNKNOWN;
  }

  add(number: number, kind: Kind): void {
    const known = this.of(number);
    if (known === kind) return;
    this.kinds[number] = joined(known, kind);
    this.checkLosses(number, kind);
  }

  /** Refuses the file where the object has lost a key that it needs as this kind. */
  checkLosses(number: number, kind: Kind): void {
    const loss = this.losses.get(number);
    if (!loss) return;
    const { keys, others } = keyListOf(loss.isStream ? kindOfStreamAt(kind) : kind, loss.isStream);
    if (others !== undefined || [...loss.keys].some((key) => keys.has(key))) {
      throw new Refusal("unsupportedStructure", `object ${number} serves as two things`);
    }
  }

  /** For a key that went only because the object's kind has no use for it. */
  noteLoss(number: number, key: string, isStream: boolean): void {
    if (!isStandardKey(key)) return;
    const loss = this.losses.get(number) ?? { keys: new Set(), isStream };
    loss.keys.add(key);
    this.losses.set(number, loss);
  }
}
