import { type Kind, UNKNOWN } from "./kinds";

/** The kind that each object has by the references to it, as far as walks have met them. */
export class Places {
  /** Whether an object has turned out to be more than this walk took it for. */
  hasLearnt = false;
  /** By object number. A map would take several times the memory. */
  private readonly given: Kind[] = [];
  private taken: Kind[] = [];
  private isStream: boolean[] = [];

  of(number: number): Kind {
    return this.given[number] ?? UNKNOWN;
  }

  add(number: number, kind: Kind): void {
    const known = this.of(number);
    if (known === kind) return;
    this.given[number] = known.with(kind);
    const taken = this.taken[number];
    if (taken && taken.with(this.isStream[number] ? kind.ofStream() : kind) !== taken) this.hasLearnt = true;
  }

  /** For an object that is about to be edited as this kind. */
  take(number: number, kind: Kind, isStream: boolean): void {
    this.taken[number] = kind;
    if (isStream) this.isStream[number] = true;
  }

  startWalk(): void {
    this.hasLearnt = false;
    this.taken = [];
    this.isStream = [];
  }
}
