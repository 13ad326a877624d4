import { clean } from "@/tests/support/engine";
import { pagePdf, stream } from "@/tests/support/pdf";

/** Where a dictionary, which is object 4, stands in a document. */
const onPage = (entries) => ({ page: { entries } });
const inCatalog = (catalog) => ({ catalog });
const drawn = (category, value = "4 0 R") => ({
  page: { resources: `/${category} << /R ${value} >>`, content: "/R Do" },
});
const inState = (entries) => drawn("ExtGState", `<< ${entries} >>`);
const inFont = (entries) => drawn("Font", `<< ${entries} >>`);
const inAnnotation = (subtype, entries) =>
  onPage(`/Annots [<< /Subtype /${subtype} /Rect [0 0 9 9] ${entries} >>]`);
const asStream = (place) => ({ ...place, isStream: true });
const asAnnotation = (subtype) => ({ ...onPage("/Annots [4 0 R]"), own: `/Subtype /${subtype}` });

const ANY_ANNOTATION = "Rect Contents P F AP AS Border C StructParent OC ca CA BM Lang AF";
const MARKUP = `${ANY_ANNOTATION} Popup RC IRT Subj RT IT ExData`;

/** From the tables of ISO 32000-2, and not from the allow-list: the keys that change how a page looks or works. */
const NEEDED = [
  [
    "the catalog",
    { number: 1, own: "/Pages 2 0 R" },
    `Version Extensions PageLabels Names Dests ViewerPreferences PageLayout
    PageMode Outlines Threads OpenAction AA URI AcroForm StructTreeRoot MarkInfo Lang OutputIntents OCProperties Requirements
    Collection AF`,
  ],
  [
    "a page",
    { number: 100, own: "/Type /Page /Parent 2 0 R" },
    `Resources MediaBox CropBox BleedBox TrimBox ArtBox BoxColorInfo
    Contents Rotate Group B Dur Trans Annots AA StructParents PZ SeparationInfo Tabs PresSteps UserUnit VP OutputIntents`,
  ],
  [
    "a branch of pages",
    { number: 2, own: "/Type /Pages /Count 1 /Kids [100 0 R]" },
    "Resources MediaBox CropBox Rotate",
  ],
  ["resources", onPage("/Resources 4 0 R"), "ExtGState ColorSpace Pattern Shading XObject Font Properties"],
  [
    "an image",
    asStream(drawn("XObject")),
    `Width Height ColorSpace BitsPerComponent Intent ImageMask Mask Decode Interpolate
    Alternates SMask SMaskInData Matte StructParent OC DecodeParms`,
  ],
  [
    "a form",
    asStream(drawn("XObject")),
    "FormType BBox Matrix Resources Group Ref StructParent StructParents OC Measure",
  ],
  [
    "a filter's settings",
    { ...drawn("XObject", "5 0 R"), objects: { 5: stream("/DecodeParms 4 0 R", "n") } },
    `Predictor Colors
    BitsPerComponent Columns EarlyChange K EndOfLine EncodedByteAlign Rows EndOfBlock BlackIs1 DamagedRowsBeforeError
    JBIG2Globals ColorTransform`,
  ],
  ["a group", onPage("/Group 4 0 R"), "S CS I K"],
  [
    "a pattern",
    asStream(drawn("Pattern")),
    "PatternType PaintType TilingType BBox XStep YStep Resources Matrix Shading ExtGState",
  ],
  [
    "a shading",
    drawn("Shading"),
    `ShadingType ColorSpace Background BBox AntiAlias Domain Matrix Function Coords Extend
    BitsPerCoordinate BitsPerComponent BitsPerFlag Decode VerticesPerRow`,
  ],
  [
    "a function",
    inState("/TR 4 0 R"),
    "FunctionType Domain Range Size BitsPerSample Order Encode Decode C0 C1 N Functions Bounds",
  ],
  [
    "a colour space",
    drawn("ColorSpace", "[/Lab 4 0 R]"),
    `WhitePoint BlackPoint Gamma Matrix Range N Alternate Colorants Process
    ColorSpace Components MixingHints`,
  ],
  [
    "a graphics state",
    drawn("ExtGState"),
    `LW LC LJ ML D RI OP op OPM Font BG BG2 UCR UCR2 TR TR2 HT FL SM SA BM SMask CA ca AIS TK
    UseBlackPtComp HTO`,
  ],
  ["a soft mask", inState("/SMask 4 0 R"), "S G BC TR"],
  [
    "a halftone",
    inState("/HT 4 0 R"),
    "HalftoneType Frequency Angle SpotFunction AccurateScreens TransferFunction Width Height",
  ],
  [
    "a font",
    drawn("Font"),
    `Subtype BaseFont FirstChar LastChar Widths FontDescriptor Encoding ToUnicode DescendantFonts FontBBox
    FontMatrix CharProcs Resources`,
  ],
  [
    "a CID font",
    inFont("/DescendantFonts [4 0 R]"),
    "BaseFont CIDSystemInfo FontDescriptor DW W DW2 W2 CIDToGIDMap",
  ],
  [
    "a font's descriptor",
    inFont("/FontDescriptor 4 0 R"),
    `FontName FontFamily FontStretch FontWeight Flags FontBBox ItalicAngle
    Ascent Descent Leading CapHeight XHeight StemV StemH AvgWidth MaxWidth MissingWidth FontFile FontFile2 FontFile3 Style`,
  ],
  [
    "a font's program",
    asStream(inFont("/FontDescriptor << /FontFile 4 0 R >>")),
    "Length1 Length2 Length3 Subtype",
  ],
  ["an encoding", inFont("/Encoding 4 0 R"), "BaseEncoding Differences CMapName CIDSystemInfo WMode UseCMap"],
  ["a character collection", inFont("/CIDSystemInfo 4 0 R"), "Registry Ordering Supplement"],
  ["marked content", drawn("Properties"), "MCID Lang Alt ActualText E"],
  ["a layer", inCatalog("/OCProperties << /OCGs [4 0 R] >>"), "Name Intent Usage OCGs P VE"],
  [
    "a layer's usage",
    inCatalog("/OCProperties << /OCGs [<< /Usage 4 0 R >>] >>"),
    "Language Export Zoom Print View PageElement",
  ],
  [
    "the layers' setting",
    inCatalog("/OCProperties << /D 4 0 R >>"),
    "Name BaseState ON OFF Intent AS Order ListMode RBGroups Locked",
  ],
  [
    "a tag",
    inCatalog("/StructTreeRoot << /K 4 0 R >>"),
    "S P ID Ref A C R T Lang Alt E ActualText AF NS Phoneme",
  ],
  [
    "the tags' root",
    inCatalog("/StructTreeRoot 4 0 R"),
    "K IDTree ParentTree ParentTreeNextKey RoleMap ClassMap Namespaces",
  ],
  [
    "a tag's attributes",
    inCatalog("/StructTreeRoot << /K << /A 4 0 R >> >>"),
    `O Placement WritingMode BBox ListNumbering Role
    Checked Desc RowSpan ColSpan Headers Scope Summary MSFT_MathML`,
  ],
  [
    "a bookmark",
    inCatalog("/Outlines << /First 4 0 R >>"),
    "Title Parent Prev Next First Last Count Dest A SE C F",
  ],
  ["a page label", inCatalog("/PageLabels << /Nums [0 4 0 R] >>"), "S P St"],
  [
    "the viewer's settings",
    inCatalog("/ViewerPreferences 4 0 R"),
    `HideToolbar FitWindow DisplayDocTitle Direction PrintScaling Duplex
    PrintPageRange NumCopies`,
  ],
  ["a transition", onPage("/Trans 4 0 R"), "S D Dm M Di SS B"],
  ["a link", asAnnotation("Link"), `${ANY_ANNOTATION} A Dest H PA QuadPoints BS`],
  ["a note", asAnnotation("Text"), `${MARKUP} Open Name`],
  ["a text box", asAnnotation("FreeText"), `${MARKUP} DA Q DS CL BE RD BS LE`],
  [
    "a line",
    asAnnotation("Line"),
    `${MARKUP} L BS LE IC LL LLE Cap LLO CP Measure CO Vertices InkList Path QuadPoints Sy`,
  ],
  ["a redaction", asAnnotation("Redact"), `${MARKUP} RO OverlayText Repeat`],
  [
    "a player",
    asAnnotation("Screen"),
    `${ANY_ANNOTATION} MK A AA Movie Sound FS RichMediaContent RichMediaSettings 3DD 3DV 3DA 3DB`,
  ],
  [
    "a field",
    asAnnotation("Widget"),
    `${ANY_ANNOTATION} H MK A AA BS Parent FT Kids T TU TM Ff V DV DA Q DS RV Opt TI I MaxLen Lock SV PMD`,
  ],
  ["a field's look", inAnnotation("Widget", "/MK 4 0 R"), "R BC BG CA RC AC I RI IX IF TP"],
  [
    "a barcode field",
    inAnnotation("Widget", "/PMD 4 0 R"),
    `Version Resolution Caption Symbology Width Height XSymWidth XSymHeight
    ECC nCodeWordRow nCodeWordCol DataPrep`,
  ],
  ["a border", inAnnotation("Link", "/BS 4 0 R"), "W S D I"],
  ["appearances", inAnnotation("Stamp", "/AP 4 0 R"), "N R D"],
  ["a field's triggers", inAnnotation("Widget", "/AA 4 0 R"), "E X D U Fo Bl PO PC PV PI K F V C"],
  ["the form", inCatalog("/AcroForm 4 0 R"), "Fields NeedAppearances SigFlags CO DR DA Q"],
  [
    "an action",
    inCatalog("/OpenAction 4 0 R"),
    "S Next D SD F NewWindow T URI IsMap Annotation Operation H N Fields Flags State R AN OP JS Trans",
  ],
  ["an attached file", inCatalog("/AF [4 0 R]"), "F UF EF RF Desc CI AFRelationship"],
  ["an output intent", inCatalog("/OutputIntents [4 0 R]"), "S OutputConditionIdentifier DestOutputProfile"],
];

test.each(NEEDED)("Clean keeps every key that %s needs", async (_, place, list) => {
  const { number = 4, own = "", page = {}, catalog, objects, isStream } = place;
  const keys = list.split(/\s+/);
  const entries = `${own} ${keys.map((key) => `/${key} /Kept${key}`).join(" ")} /Private (SECRET)`;
  const object = isStream ? stream(entries, "n") : `<< ${entries} >>`;
  const { status, output } = await clean(
    pagePdf([page], { catalog, objects: { ...objects, [number]: object } }),
  );
  expect(status).toBe("done");
  const kept = output.toString("latin1").match(/(?<=\/Kept)\w+|SECRET/g);
  expect(kept).toEqual(keys);
});
