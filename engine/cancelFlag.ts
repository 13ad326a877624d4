import { Cancelled } from "./outcomes";

export class CancelFlag {
  isRaised = false;
  private readonly waiting = new Set<(error: Cancelled) => void>();

  raise(): void {
    this.isRaised = true;
    for (const reject of this.waiting) reject(new Cancelled());
  }

  check(): void {
    if (this.isRaised) throw new Cancelled();
  }

  /** Settles with work that cannot be stopped, or throws as soon as the flag is raised. */
  race<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      if (this.isRaised) reject(new Cancelled());
      this.waiting.add(reject);
      work.then(resolve, reject).then(() => this.waiting.delete(reject));
    });
  }
}
