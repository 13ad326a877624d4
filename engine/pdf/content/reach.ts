import type { PDFDict } from "pdf-lib";

import type { PdfDocument } from "../read/document";
import { after, forEachInTurn, type Later } from "../unparsed/later";
import { MAX_FORM_DEPTH } from "./limits";
import { CATEGORIES, type Resource, resourcesOf, type Scope } from "./resources";
import type { ResourceKind } from "./scanner";

type Test = (resource: Resource, category: ResourceKind) => Later<boolean>;

/** Tells, without reading any content, what it could draw at any depth. Each resource is tested once, and each list whole. */
export class Reach {
  private readonly doc: PdfDocument;
  private readonly test: Test;
  private readonly answers = new WeakMap<PDFDict, boolean>();
  private readonly passes = new WeakMap<Resource, boolean>();

  constructor(doc: PdfDocument, test: Test) {
    this.doc = doc;
    this.test = test;
  }

  /** Whether a resource that passes the test may be in reach. `within` is the list that led here. */
  mayPass(scope: Scope, depth = 0, within?: PDFDict): Later<boolean> {
    if (depth > MAX_FORM_DEPTH) return true;
    return this.any(CATEGORIES, (category) => {
      const list = scope[category];
      return !!list && list !== within && (this.answers.get(list) ?? this.testList(list, category, depth));
    });
  }

  private async testList(list: PDFDict, category: ResourceKind, depth: number): Promise<boolean> {
    // Meeting this list again on the way, err towards reading.
    this.answers.set(list, true);
    // Unwinds the native stack, which deep nesting overflows on Hermes.
    await this.doc.job.checkpoint();
    const resources = resourcesOf(this.doc);
    const answer = await this.any(list.values(), (object) =>
      after(resources.at(category, object), (resource) => {
        const inner = resource.drawing?.scope;
        const passes = this.passes.get(resource) ?? this.test(resource, category);
        return after(passes, (isPassed) => {
          this.passes.set(resource, isPassed);
          return inner ? after(this.mayPass(inner, depth + 1, list), (below) => isPassed || below) : isPassed;
        });
      }),
    );
    this.answers.set(list, answer);
    return answer;
  }

  /** Tries every item, also after one has held. */
  private any<Item>(items: readonly Item[], holds: (item: Item) => Later<boolean>): Later<boolean> {
    let hasHeld = false;
    const note = (answer: boolean): void => void (hasHeld ||= answer);
    const trying = forEachInTurn(this.doc.job, items.length, (at) => after(holds(items[at]), note));
    return after(trying, () => hasHeld);
  }
}
