import { PDFDict } from "pdf-lib";

import { Refusal } from "../../outcomes";
import { nameOf, PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { forEachPage } from "../read/pages";
import { annotationsOn, appearancesOf } from "./appearances";
import { Effect } from "./effects";
import { MAX_FORM_DEPTH, MAX_FORM_VISITS, maxLookUps } from "./limits";
import { IDENTITY, type Matrix, multiply, UNKNOWN } from "./matrix";
import { namedObjects } from "./nameTree";
import { type Reader, readersOf } from "./reader";
import {
  CATEGORIES,
  type DrawnContent,
  type Resource,
  type Resources,
  resourcesOf,
  type Scope,
} from "./resources";
import { type ResourceKind, type Content, type Purpose, statesNamed, type Use } from "./scanner";

/** Where something is drawn. */
export interface Setting {
  readonly matrix: Matrix;
  /** Bits of `Effect`. */
  readonly effects: number;
  /** Of the drawings around it, innermost first. One without resources of its own has undefined. */
  readonly scopes: readonly (Scope | undefined)[];
}

/** Gives all that viewers might take a name for. */
export type LookUp = (category: ResourceKind, name: string) => Promise<Resource[]>;

export interface Visitor {
  readonly purpose: Purpose;
  /** Whether to read content that has these resources. */
  wants(scope: Scope): Promise<boolean> | boolean;
  /** Null for content that cannot be read. */
  onContent?(content: Content | null, lookUp: LookUp): Promise<void> | void;
  /** For each distinct use of a resource. */
  onUse?(resource: Resource, setting: Setting): Promise<void> | void;
  /** A drawing is not followed again where it was drawn in the same way before. */
  onRepeat?(): void;
  onAnnotation?(annotation: PDFDict, page: PDFDict): Promise<void>;
}

const ANYWHERE: Setting = { matrix: UNKNOWN, effects: Effect.indirect, scopes: [] };

/** Follows content into every form, pattern, soft mask, Type 3 glyph and appearance that it draws. */
export class ContentWalk {
  /** Whether content draws something that no resources list. A viewer may yet find it, as in a page's parent. */
  hasMissedAName = false;
  private readonly doc: PdfDocument;
  private readonly visitor: Visitor;
  private readonly resources: Resources;
  private readonly reader: Reader;
  private readonly visits = new Map<DrawnContent, Set<string>>();
  private visitCount = 0;
  private lookUps = 0;
  private outwardLookUps = 0;

  constructor(doc: PdfDocument, visitor: Visitor) {
    this.doc = doc;
    this.visitor = visitor;
    this.resources = resourcesOf(doc);
    this.reader = readersOf(doc)[visitor.purpose];
  }

  /** Every page, and what scripts can add: templates of pages, and named appearances. */
  async addDocument(): Promise<void> {
    const { doc } = this;
    await forEachPage(doc, ({ dict }) => this.addPage(dict));
    for (const object of [...(await namedObjects(doc, "Templates")), ...(await namedObjects(doc, "AP"))]) {
      const value = await doc.resolve(object);
      if (value instanceof PDFDict) await this.addPage(value);
      else if (value instanceof PdfStream) await this.addForm(value, ANYWHERE);
    }
  }

  async addPage(page: PDFDict): Promise<void> {
    const { doc } = this;
    const unit = await unitOf(doc, page);
    const matrix: Matrix = [unit, 0, 0, unit];
    const scope = (await this.resources.scopeOf(page)) ?? {};
    if (await this.visitor.wants(scope)) {
      const drawing = { streams: await doc.list(page, "Contents"), scope, matrix: IDENTITY, effects: 0 };
      await this.follow(drawing, { matrix, effects: 0, scopes: [scope] });
    }
    for (const annotation of await annotationsOn(doc, page)) {
      await this.visitor.onAnnotation?.(annotation, page);
      for (const { form, matrix: fitting } of await appearancesOf(doc, annotation)) {
        await this.addForm(form, { ...ANYWHERE, matrix: multiply(fitting, matrix), scopes: [scope] });
      }
    }
  }

  /** Has every drawing followed again when it is next met. */
  forgetVisits(): void {
    this.visits.clear();
  }

  private async addForm(form: PdfStream, setting: Setting): Promise<void> {
    await this.addResource(await this.resources.at("XObject", form.ref), setting);
  }

  private async addResource(resource: Resource, outer: Setting): Promise<void> {
    await this.visitor.onUse?.(resource, outer);
    const { drawing } = resource;
    if (!drawing) return;
    const setting: Setting = {
      matrix: multiply(drawing.matrix, outer.matrix),
      effects: outer.effects | drawing.effects,
      scopes: [drawing.scope, ...outer.scopes],
    };
    const visits = this.visits.get(drawing) ?? new Set();
    const visit = `${setting.matrix.join()} ${setting.effects}`;
    if (visits.has(visit)) return this.visitor.onRepeat?.();
    if (!(await this.visitor.wants(setting.scopes.find(Boolean) ?? {}))) return;
    if (outer.scopes.length > MAX_FORM_DEPTH || ++this.visitCount > MAX_FORM_VISITS)
      throw new Refusal("tooComplex", "forms");

    const { outwardLookUps } = this;
    this.visits.set(drawing, visits.add(visit));
    await this.follow(drawing, setting);
    // What borrows names from its surroundings may draw something else on the next page.
    if (this.outwardLookUps > outwardLookUps) visits.delete(visit);
  }

  private async follow(drawing: DrawnContent, setting: Setting): Promise<void> {
    const content = await this.reader.read(drawing.streams);
    const lookUp: LookUp = (category, name) => this.lookUp(setting.scopes, category, name);
    await this.visitor.onContent?.(content, lookUp);
    const inherited = setting.effects | (content ? 0 : Effect.indirect);
    const effectsOfStates = new Map<string, number>();
    for (const { category, name, matrix, states } of content?.uses ?? everyUseOf(setting.scopes)) {
      const found = await lookUp(category, name);
      if (found.length === 0 && (category === "XObject" || category === "Pattern"))
        this.hasMissedAName = true;
      if (!effectsOfStates.has(states)) effectsOfStates.set(states, await effectsOf(states, lookUp));
      const effects = inherited | (effectsOfStates.get(states) ?? 0);
      const inner = { matrix: multiply(matrix, setting.matrix), effects, scopes: setting.scopes };
      for (const resource of found) await this.addResource(resource, inner);
    }
  }

  /** For a name that a form's own resources lack, viewers look outwards, each in its own order. */
  private async lookUp(scopes: Setting["scopes"], category: ResourceKind, name: string): Promise<Resource[]> {
    const { job, fileBytes } = this.doc;
    if (job.isDue()) await job.checkpoint();
    if (++this.lookUps > maxLookUps(fileBytes)) throw new Refusal("tooComplex", "too many uses");
    const found: Resource[] = [];
    for (const [index, scope] of scopes.entries()) {
      const object = scope?.[category]?.get(nameOf(name));
      if (object) found.push(await this.resources.at(category, object));
      if (object && index === 0) return found;
    }
    this.outwardLookUps++;
    return [...new Set(found)];
  }
}

/** Points in a unit of the page's space. */
export async function unitOf(doc: PdfDocument, page: PDFDict): Promise<number> {
  return Math.max(1, (await doc.number(page, "UserUnit")) ?? 1);
}

async function effectsOf(states: string, lookUp: LookUp): Promise<number> {
  let effects = 0;
  for (const name of states.split("/").slice(1, -1)) {
    for (const { change } of await lookUp("ExtGState", name)) {
      if (change) effects = (effects & ~change.clears) | change.sets;
    }
  }
  return effects;
}

/** Content that cannot be read might draw any of its resources, at any size and in any state. */
function everyUseOf(scopes: Setting["scopes"]): Use[] {
  const scope = scopes.find(Boolean);
  const namesIn = (category: ResourceKind): string[] =>
    (scope?.[category]?.keys() ?? []).map((key) => key.asString().slice(1));
  const states = statesNamed(namesIn("ExtGState"));
  return CATEGORIES.flatMap((category) =>
    namesIn(category).map((name) => ({ category, name, matrix: UNKNOWN, states })),
  );
}
