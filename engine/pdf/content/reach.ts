import type { PDFDict } from "pdf-lib";

import type { PdfDocument } from "../read/document";
import { MAX_FORM_DEPTH } from "./limits";
import { CATEGORIES, type Resource, resourcesOf, type Scope } from "./resources";
import type { ResourceKind } from "./scanner";

type Test = (resource: Resource, category: ResourceKind) => Promise<boolean> | boolean;

/** Tells, without reading any content, what it could draw at any depth. Each list of resources is tested once, whole. */
export class Reach {
  private readonly doc: PdfDocument;
  private readonly test: Test;
  private readonly answers = new WeakMap<PDFDict, boolean>();

  constructor(doc: PdfDocument, test: Test) {
    this.doc = doc;
    this.test = test;
  }

  /** Whether a resource that passes the test may be in reach. `within` is the list that led here. */
  async mayPass(scope: Scope, depth = 0, within?: PDFDict): Promise<boolean> {
    if (depth > MAX_FORM_DEPTH) return true;
    let mayPass = false;
    for (const category of CATEGORIES) {
      const list = scope[category];
      if (!list || list === within) continue;
      if (!this.answers.has(list)) {
        // Meeting this list again on the way, err towards reading.
        this.answers.set(list, true);
        let answer = false;
        for (const object of list.values()) {
          if (this.doc.job.isDue()) await this.doc.job.checkpoint();
          const resource = await resourcesOf(this.doc).at(category, object);
          const inner = resource.drawing?.scope;
          if (await this.test(resource, category)) answer = true;
          if (inner && (await this.mayPass(inner, depth + 1, list))) answer = true;
        }
        this.answers.set(list, answer);
      }
      mayPass ||= this.answers.get(list) === true;
    }
    return mayPass;
  }
}
