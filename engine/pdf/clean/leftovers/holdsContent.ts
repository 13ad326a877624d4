import type { Draft, FoundDict } from "../../unparsed/draft";
import type { Listed } from "./resourceLists";

const FONT_PROGRAMS = ["FontFile", "FontFile2", "FontFile3"];
const SPOKEN_TEXTS = ["ActualText", "Alt", "E"];

/** Whether a resource could show or tell anything of a page. One that is only a setting is not worth a finding. */
export async function holdsContent(draft: Draft, { category, value }: Listed): Promise<boolean> {
  const resource = await draft.dict(value);
  if (resource.stream) return resource.stream.data.size > 0 || resource.entries.has("Resources");
  switch (category) {
    case "Font":
      return isEmbedded(draft, resource);
    case "ExtGState":
      return (await draft.dictAt(resource, "SMask")).entries.has("G");
    case "Pattern":
      return (await draft.dictAt(resource, "Shading")).stream !== undefined;
    case "Properties":
      return SPOKEN_TEXTS.some((key) => resource.entries.has(key));
    default:
      return false;
  }
}

async function isEmbedded(draft: Draft, font: FoundDict): Promise<boolean> {
  const [descendant] = (await draft.listAt(font, "DescendantFonts")).items;
  const { entries } = await draft.dictAt(descendant ? await draft.dict(descendant) : font, "FontDescriptor");
  return font.entries.has("CharProcs") || FONT_PROGRAMS.some((key) => entries.has(key));
}
