// prettier-ignore
export type Role =
  | "catalog" | "extension" | "names" | "preferences" | "page" | "pageLabel" | "separation" | "step"
  | "viewport" | "measure" | "part" | "outputIntent" | "profileLink" | "resources" | "drawing"
  | "reference" | "group" | "state" | "softMask" | "halftone" | "function" | "colour" | "shading" | "font"
  | "filter" | "data" | "packetHolder" | "properties" | "layer" | "layers" | "layerUsage" | "structure"
  | "attributes" | "bookmark" | "thread" | "destination" | "form" | "annotation" | "field" | "comment"
  | "reviewState" | "link" | "appearances" | "widgetStyle" | "style" | "barcode" | "signature" | "seed"
  | "triggers" | "action" | "target" | "launch" | "file" | "attachment" | "portfolio" | "cell" | "media"
  | "label" | "address" | "profileName" | "signatureBytes" | "richText" | "flashVars";

/**
 * What a value is. An array holds such values.
 *
 *     role     A dictionary, stream or text with this role.
 *     *role    A dictionary whose keys are names that the author chose, for things with this role.
 *     #role    A name tree or number tree of them.
 */
export type Part = Role | `${"*" | "#"}${Role | "any"}`;

/**
 * Keys, by what their values are. A "plain" value has no keys of its own, or points back at something that has a place
 * of its own. A key that is listed twice may lead to either.
 */
export type Keys = { readonly [part in Part | "plain"]?: string };

const FUNCTION: Keys = {
  plain: "FunctionType Domain Range Size BitsPerSample Order Encode Decode C0 C1 N Bounds",
  function: "Functions",
};

/** Fields and annotations share one list, since a field is often merged with its widget. */
const ANNOTATION: Keys = {
  plain: `Rect P F AS Border C StructParent ca CA BM Lang IRT Subj RT IT RD Sy IC Name DA Q DS CL LE
      QuadPoints InkList Path L LL LLE Cap LLO CP CO H Vertices Parent Open MN OverlayText Repeat
      State StateModel Version AnnotStates FontFauxing Rotate Rotation 3DI 3DB FT TM Ff Opt TI I
      MaxLen`,
  appearances: "AP",
  layer: "OC",
  annotation: "Popup Kids",
  action: "A PA",
  media: "ExData A Movie Sound RichMediaContent RichMediaSettings 3DD 3DV 3DA 3DU",
  style: "BS BE FixedPrint",
  file: "FS",
  measure: "Measure",
  destination: "Dest",
  drawing: "RO",
  widgetStyle: "MK",
  triggers: "AA",
  barcode: "PMD",
  label: "TU",
  data: "DV",
  richText: "RC RV",
  signature: "V",
  seed: "Lock SV",
  resources: "DR",
};
const FIELD: Keys = { ...ANNOTATION, plain: `${ANNOTATION.plain} T Contents` };

export const KEYS_OF_ANY_ROLE: Keys = { plain: "Type Subtype", file: "AF" };
export const KEYS_OF_STREAMS: Keys = {
  plain: "Length Filter DL FFilter",
  filter: "DecodeParms DP FDecodeParms",
  file: "F",
};

/**
 * The allow-list: for each role, the keys that ISO 32000-2 gives such a dictionary and that showing or using the
 * document needs. Dictionaries that are alike share a role.
 */
export const STANDARD_KEYS: Readonly<Record<Role, Keys>> = {
  catalog: {
    plain: "Version PageLayout PageMode Lang NeedsRendering",
    "*extension": "Extensions",
    page: "Pages",
    "#pageLabel": "PageLabels",
    names: "Names",
    "*destination": "Dests",
    preferences: "ViewerPreferences MarkInfo",
    bookmark: "Outlines",
    thread: "Threads",
    action: "OpenAction URI",
    triggers: "AA",
    form: "AcroForm",
    structure: "StructTreeRoot",
    outputIntent: "OutputIntents",
    layers: "OCProperties",
    media: "Requirements",
    portfolio: "Collection",
    part: "DPartRoot",
  },
  extension: { plain: "BaseVersion ExtensionLevel URL ExtensionRevision" },
  names: {
    "#destination": "Dests",
    "#drawing": "AP",
    "#action": "JavaScript",
    "#any": "Pages",
    "#page": "Templates",
    "#file": "EmbeddedFiles",
    "#media": "AlternatePresentations Renditions",
  },
  preferences: {
    plain: `HideToolbar HideMenubar HideWindowUI FitWindow CenterWindow DisplayDocTitle
      NonFullScreenPageMode Direction ViewArea ViewClip PrintArea PrintClip PrintScaling Duplex
      PickTrayByPDFSize PrintPageRange NumCopies Enforce Marked UserProperties Suspects`,
  },
  page: {
    plain: `Parent Count MediaBox CropBox BleedBox TrimBox ArtBox Rotate Dur StructParents PZ Tabs
      TemplateInstantiated UserUnit DPart Hid`,
    page: "Kids",
    resources: "Resources",
    "*style": "BoxColorInfo",
    drawing: "Contents",
    group: "Group",
    thread: "B",
    style: "Trans",
    annotation: "Annots",
    triggers: "AA",
    separation: "SeparationInfo",
    step: "PresSteps",
    viewport: "VP",
    outputIntent: "OutputIntents",
  },
  pageLabel: { plain: "S St", label: "P" },
  separation: { plain: "Pages DeviceColorant", colour: "ColorSpace" },
  step: { plain: "Prev Dur", action: "NA PA", step: "Next" },
  viewport: { plain: "BBox", label: "Name", measure: "Measure" },
  measure: { measure: "R X Y D A T S O CYX U C F FD RT RD PS SS" },
  part: { plain: "RecordLevel NodeNameList Parent Start End", part: "DPartRootNode DParts" },
  outputIntent: {
    plain: "S",
    profileName: "OutputCondition OutputConditionIdentifier Info",
    address: "RegistryName",
    colour: "DestOutputProfile MixingHints",
    profileLink: "DestOutputProfileRef",
    "*data": "SpectralData",
  },
  profileLink: {
    plain: "CheckSum ColorantTable ICCVersion ProfileCS",
    profileName: "ProfileName",
    file: "URLs",
  },

  resources: {
    plain: "ProcSet",
    "*state": "ExtGState",
    "*colour": "ColorSpace",
    "*drawing": "Pattern XObject",
    "*shading": "Shading",
    "*font": "Font Encoding",
    "*properties": "Properties",
  },
  // Page content, forms, patterns, glyphs and images. Viewers also take an inline image's short keys here.
  drawing: {
    plain: `FormType BBox Matrix StructParent StructParents MarkStyle PCM SeparationColorNames TrapRegions
      TrapStyles Subtype2 PatternType PaintType TilingType XStep YStep Width Height BitsPerComponent
      Intent ImageMask Decode Interpolate SMaskInData Matte DefaultForPrinting W H BPC IM D I
      ColorTransform`,
    resources: "Resources",
    group: "Group",
    reference: "Ref",
    layer: "OC",
    measure: "Measure",
    "*colour": "Colorants",
    data: "Level1 PS",
    shading: "Shading",
    state: "ExtGState",
    colour: "ColorSpace CS",
    drawing: "Mask Alternates SMask Image",
  },
  reference: { plain: "Page", file: "F" },
  group: { plain: "S I K", colour: "CS" },
  // Apple's viewer draws by its two keys.
  state: {
    plain: `LW LC LJ ML D RI OP op OPM Font FL SM SA BM CA ca AIS TK UseBlackPtComp HTO HTP AAPL:AA AAPL:ST`,
    function: "BG BG2 UCR UCR2 TR TR2",
    halftone: "HT",
    softMask: "SMask",
  },
  softMask: { plain: "S BC", drawing: "G", function: "TR" },
  halftone: {
    plain: `HalftoneType HalftoneName Frequency Angle AccurateScreens Xsquare Ysquare Width Height Width2
      Height2`,
    function: "SpotFunction TransferFunction",
  },
  function: FUNCTION,
  colour: {
    ...FUNCTION,
    plain: `${FUNCTION.plain} WhitePoint BlackPoint Gamma Matrix PrintingOrder Components`,
    colour: "Alternate Process MixingHints ColorSpace",
    "*colour": "Colorants",
    "*any": "Solidities",
    "*function": "DotGain",
  },
  shading: {
    plain: `ShadingType Background BBox AntiAlias Domain Matrix Coords Extend BitsPerCoordinate
      BitsPerComponent BitsPerFlag Decode VerticesPerRow`,
    colour: "ColorSpace",
    function: "Function",
  },
  // With its descriptor, encoding, maps and program: viewers look for each one's keys in the others.
  font: {
    plain: `Name BaseFont FirstChar LastChar Widths DW W DW2 W2 FontBBox FontMatrix FontName FontFamily
      FontStretch FontWeight Flags ItalicAngle Ascent Descent Leading CapHeight XHeight StemV StemH
      AvgWidth MaxWidth MissingWidth CharSet Lang Panose Length1 Length2 Length3 BaseEncoding
      Differences Registry Ordering Supplement CMapName WMode`,
    font: `FontDescriptor Encoding ToUnicode DescendantFonts CIDSystemInfo FontFile FontFile2 FontFile3
      Style UseCMap`,
    data: "CIDToGIDMap CIDSet",
    "*drawing": "CharProcs",
    resources: "Resources",
    "*font": "FD",
  },
  filter: {
    plain: `Predictor Colors BitsPerComponent Columns EarlyChange K EndOfLine EncodedByteAlign Rows
      EndOfBlock BlackIs1 DamagedRowsBeforeError ColorTransform Name`,
    data: "JBIG2Globals",
  },
  data: {},
  // What holds an XMP packet and nothing else.
  packetHolder: {},

  properties: { plain: "MCID Lang ActualText E BBox Attached O", label: "Alt", file: "MCAF" },
  layer: { plain: "Intent P VE", label: "Name", layerUsage: "Usage", layer: "OCGs" },
  layers: {
    plain: "BaseState ON OFF Intent ListMode RBGroups Locked Event Category",
    layer: "OCGs Order",
    layers: "D Configs AS",
    label: "Name Order",
  },
  layerUsage: {
    layerUsage: `Language Export Zoom Print View PageElement Lang Preferred ExportState min max PrintState
      ViewState`,
  },
  structure: {
    plain: `ParentTreeNextKey S P ID Ref Pg C R Lang E ActualText PhoneticAlphabet Phoneme Stm StmOwn MCID
      Obj MSFT_MathML`,
    structure: "K Namespaces NS",
    "#any": "IDTree ParentTree",
    "*any": "RoleMap RoleMapNS",
    "*attributes": "ClassMap",
    file: "PronunciationLexicon Schema",
    attributes: "A",
    label: "T Alt",
  },
  // Screen readers speak an equation from Word by its MSFT_MathML.
  attributes: {
    plain: `O NS Placement WritingMode BackgroundColor BorderColor BorderStyle BorderThickness Padding Color
      SpaceBefore SpaceAfter StartIndent EndIndent TextIndent TextAlign BBox Width Height BlockAlign
      InlineAlign TBorderStyle TPadding BaselineShift LineHeight TextPosition TextDecorationColor
      TextDecorationThickness TextDecorationType RubyAlign RubyPosition GlyphOrientationVertical
      ColumnCount ColumnGap ColumnWidths ListNumbering ContinuedList ContinuedFrom Role Checked
      checked RowSpan ColSpan Headers Scope Summary Short NoteType MSFT_MathML`,
    label: "Desc",
  },
  bookmark: {
    plain: "Last Count Parent Prev SE C F",
    bookmark: "First Next",
    label: "Title",
    destination: "Dest",
    action: "A",
  },
  thread: { plain: "T V P R", thread: "F I N", label: "Title" },
  destination: { plain: "D SD" },

  form: { plain: "NeedAppearances SigFlags CO DA Q", annotation: "Fields", resources: "DR" },
  // One that has not said which of the next three it is.
  annotation: FIELD,
  field: FIELD,
  comment: { ...ANNOTATION, plain: `${ANNOTATION.plain} Contents` },
  // A comment that only records another one's status, as well as a comment.
  reviewState: {},
  // Programs describe a link or an attached file by its path.
  link: { ...ANNOTATION, label: `${ANNOTATION.label} Contents` },
  appearances: { "*drawing": "N R D" },
  widgetStyle: { plain: "R BC BG CA RC AC TP", drawing: "I RI IX", style: "IF" },
  // Borders, effects, transitions and the fit of icons and watermarks.
  style: { plain: "S I W D C SW A FB Matrix H V Dm M Di SS B" },
  barcode: {
    plain: `Version Resolution Caption Symbology Width Height XSymWidth XSymHeight YSymHeight ECC
      nCodeWordRow nCodeWordCol DataPrep`,
  },
  signature: { plain: "Filter SubFilter ByteRange R V", signatureBytes: "Contents" },
  seed: {
    plain: `Action Fields P Ff Filter SubFilter DigestMethod V Reasons LegalAttestation AddRevInfo
      LockDocument AppearanceFilter`,
    seed: "MDP TimeStamp",
    address: "URL",
  },
  triggers: { action: "E X D U Fo Bl PO PC PV PI O C K F V WC DC WS DS WP DP" },
  action: {
    plain: `S SD Dp NewWindow B IsMap Volume Synchronous Repeat Mix Annotation Operation H N Fields Flags
      CharSet State PreserveRB AS AN OP TA`,
    action: "Next",
    destination: "D",
    thread: "D",
    file: "F",
    target: "T",
    launch: "Win",
    address: "URI Base",
    media: "Sound R V TI CMD",
    data: "JS",
    style: "Trans",
  },
  target: { plain: "R P A", file: "N", target: "T" },
  launch: { plain: "O", file: "F" },

  file: {
    plain: "FS V AFRelationship Version",
    file: "F UF DOS Mac Unix EP",
    "*attachment": "EF RF",
    label: "Desc",
    "*cell": "CI",
  },
  attachment: { plain: "Size CheckSum", attachment: "Params" },
  portfolio: {
    plain: `View Background CardBackground CardBorder PrimaryText SecondaryText N O V E ID Parent Free S A
      Direction Position`,
    "*portfolio": "Schema",
    file: "D",
    "*any": "Navigator",
    "*cell": "CI",
    portfolio: "Colors Sort Folders Split Child Next",
    "#any": "Resources",
    label: "Name Desc",
  },
  // What one of a portfolio's columns shows for a file.
  cell: { cell: "D P" },
  // Sound, video, 3D, and what a viewer needs for them.
  media: {
    media: `A AC AIS AN AO AP Activation Alt Animation Aspect B BE BG Binding BindingMaterial C C2W CO CP CS
      CT CV Condition Configuration Configurations CuePoints D D1 D2 DIS DR DSm DSn DU DV Data
      Deactivation Default Duration E EA EL F FC FOV FWPosition FWScale H HAlign HI HOffset
      Height IC IN IV Instance Instances L LI LS M M3DREF MA MD5 MH MS MU Max Min Mode N N1 N2 NA NP
      NR NU Name NavigationPane O OB OS OnInstantiate P PC PID PL PO PS PV Params PassContextClick
      Penalty PlayCount Position Presentation R RC RH RM RT Rate Rotate S SA SC SP ST Scene Script
      Settings ShowControls Speed Start StartResource Style Synchronous T TB TF TM TP TRL TS TSm TSn
      TT TU TX TY Time Toolbar Transparent U U3DPath UC USm USn UT UU V VA VAlign VOffset View Views
      Volume W Width Window XN Z A1 A2 A3 A4 3DA 3DD 3DV`,
    file: "Asset D F Scripts",
    "#file": "Assets",
    "#data": "Resources",
    flashVars: "FlashVars",
    address: "BU",
    colour: "ColorSpace",
    label: "N",
    drawing: "Poster Snapshot",
  },

  // Kinds of text: see `texts.ts`.
  label: {},
  address: {},
  profileName: {},
  signatureBytes: {},
  richText: {},
  flashVars: {},
};
