const FUNCTION =
  "FunctionType Domain Range Size BitsPerSample Order Encode Decode C0 C1 N Functions=function Bounds";

/** Fields and annotations share one list, since a field is often merged with its widget. */
const ANNOTATION = `Rect P F AP=appearances AS Border C StructParent OC=layer ca CA BM Lang Popup=annotation RC IRT Subj
  RT IT RD Sy ExData=media BS=style IC BE=style FS=file Name DA Q DS CL LE QuadPoints InkList Path L LL LLE Cap LLO CP
  Measure=measure CO A=action+media Dest=destination H PA=action Vertices Parent Open MN RO=drawing OverlayText Repeat
  MK=widgetStyle AA=triggers State StateModel Version AnnotStates FontFauxing FixedPrint=style PMD=barcode Rotate Rotation
  Movie=media Sound=media RichMediaContent=media RichMediaSettings=media 3DD=media 3DV=media 3DA=media 3DI 3DB 3DU=media
  FT Kids=annotation TU=label TM Ff RV=data Opt V=signature DV=data TI I Lock=seed SV=seed MaxLen DR=resources`;

/**
 * The allow-list: for each kind of dictionary, the keys that ISO 32000-2 gives it and that showing or using the
 * document needs. Kinds that are alike share a list. `Type`, `Subtype`, `AF` and a stream's own keys go with any kind.
 *
 *     Key         The value is plain, or points back at something that has a place of its own.
 *     Key=kind    The value is of that kind, or is an array of such.
 *     Key=a+b     The value is of either kind.
 *     Key=*kind   The value's keys are names that the author chose, for things of that kind.
 *     Key=#kind   The value is a name tree or number tree of that kind.
 *     >kind       The kind of every plain value in this list.
 *
 * The kinds of text, such as "label", are in `texts.ts`.
 */
export const STANDARD_KEYS: Record<string, string | undefined> = {
  catalog: `Version Extensions=*extension Pages=page PageLabels=#pageLabel Names=names Dests=*destination
    ViewerPreferences=preferences PageLayout PageMode Outlines=bookmark Threads=thread OpenAction=action AA=triggers
    URI=action AcroForm=form StructTreeRoot=structure MarkInfo=preferences Lang OutputIntents=outputIntent
    OCProperties=layers Requirements=media Collection=portfolio NeedsRendering DPartRoot=part`,
  extension: "BaseVersion ExtensionLevel URL ExtensionRevision",
  names: `Dests=#destination AP=#drawing JavaScript=#action Pages=# Templates=#page EmbeddedFiles=attachments
    AlternatePresentations=#media Renditions=#media`,
  attachments: "Kids=#file Names=file Limits",
  preferences: `HideToolbar HideMenubar HideWindowUI FitWindow CenterWindow DisplayDocTitle NonFullScreenPageMode
    Direction ViewArea ViewClip PrintArea PrintClip PrintScaling Duplex PickTrayByPDFSize PrintPageRange NumCopies
    Enforce Marked UserProperties Suspects`,
  page: `Parent Kids=page Count Resources=resources MediaBox CropBox BleedBox TrimBox ArtBox BoxColorInfo=*style
    Contents=drawing Rotate Group=group B=thread Dur Trans=style Annots=annotation AA=triggers StructParents PZ
    SeparationInfo=separation Tabs TemplateInstantiated PresSteps=step UserUnit VP=viewport OutputIntents=outputIntent
    DPart Hid`,
  pageLabel: "S P=label St",
  separation: "Pages DeviceColorant ColorSpace=colour",
  step: "NA=action PA=action Next=step Prev Dur",
  viewport: "BBox Name=label Measure=measure",
  measure: ">measure R X Y D A T S O CYX U C F FD RT RD PS SS",
  part: "DPartRootNode=part RecordLevel NodeNameList Parent DParts=part Start End",
  outputIntent: `S OutputCondition=profileName OutputConditionIdentifier=profileName RegistryName=address
    Info=profileName DestOutputProfile=colour DestOutputProfileRef=profileLink MixingHints=colour SpectralData=*data`,
  profileLink: "CheckSum ColorantTable ICCVersion ProfileCS ProfileName=profileName URLs=file",

  resources: `ExtGState=*state ColorSpace=*colour Pattern=*drawing Shading=*shading XObject=*drawing Font=*font ProcSet
    Properties=*properties Encoding=*font`,
  // Page content, forms, patterns, glyphs and images. Viewers also take an inline image's short keys here.
  drawing: `FormType BBox Matrix Resources=resources Group=group Ref=reference StructParent StructParents OC=layer
    Measure=measure MarkStyle Colorants=*colour PCM SeparationColorNames TrapRegions TrapStyles Level1=data Subtype2 PS=data
    PatternType PaintType TilingType XStep YStep Shading=shading ExtGState=state
    Width Height ColorSpace=colour BitsPerComponent Intent ImageMask Mask=drawing Decode Interpolate Alternates=drawing
    SMask=drawing SMaskInData Matte Image=drawing DefaultForPrinting W H CS=colour BPC IM D I ColorTransform`,
  reference: "F=file Page",
  group: "S CS=colour I K",
  // Apple's viewer draws by its two keys.
  state: `LW LC LJ ML D RI OP op OPM Font BG=function BG2=function UCR=function UCR2=function TR=function TR2=function
    HT=halftone FL SM SA BM SMask=softMask CA ca AIS TK UseBlackPtComp HTO HTP AAPL:AA AAPL:ST`,
  softMask: "S G=drawing BC TR=function",
  halftone: `HalftoneType HalftoneName Frequency Angle SpotFunction=function AccurateScreens TransferFunction=function
    Xsquare Ysquare Width Height Width2 Height2`,
  function: FUNCTION,
  colour: `${FUNCTION} WhitePoint BlackPoint Gamma Matrix Alternate=colour Colorants=*colour Process=colour
    MixingHints=colour Solidities=* PrintingOrder DotGain=*function ColorSpace=colour Components`,
  shading: `ShadingType ColorSpace=colour Background BBox AntiAlias Domain Matrix Function=function Coords Extend
    BitsPerCoordinate BitsPerComponent BitsPerFlag Decode VerticesPerRow`,
  // With its descriptor, encoding, maps and program: viewers look for each one's keys in the others.
  font: `Name BaseFont FirstChar LastChar Widths FontDescriptor=font Encoding=font ToUnicode=font DescendantFonts=font
    CIDSystemInfo=font DW W DW2 W2 CIDToGIDMap=data FontBBox FontMatrix CharProcs=*drawing Resources=resources
    FontName FontFamily FontStretch FontWeight Flags ItalicAngle Ascent Descent Leading CapHeight XHeight StemV StemH
    AvgWidth MaxWidth MissingWidth FontFile=font FontFile2=font FontFile3=font CharSet Style=font Lang FD=*font
    CIDSet=data Panose Length1 Length2 Length3 BaseEncoding Differences Registry Ordering Supplement CMapName WMode
    UseCMap=font`,
  filter: `Predictor Colors BitsPerComponent Columns EarlyChange K EndOfLine EncodedByteAlign Rows EndOfBlock BlackIs1
    DamagedRowsBeforeError JBIG2Globals=data ColorTransform Name`,
  data: "",

  properties: "MCID Lang Alt=label ActualText E BBox Attached O MCAF=file",
  layer: "Name=label Intent Usage=layerUsage OCGs=layer P VE",
  layers: `OCGs=layer D=layers Configs=layers Name=label BaseState ON OFF Intent AS=layers Order=layer+label ListMode
    RBGroups Locked Event Category`,
  layerUsage: `>layerUsage Language Export Zoom Print View PageElement Lang Preferred ExportState min max PrintState
    ViewState`,
  structure: `K=structure IDTree=# ParentTree=# ParentTreeNextKey RoleMap=* ClassMap=*attributes Namespaces=structure
    PronunciationLexicon=file S P ID Ref Pg A=attributes C R T=label Lang Alt=label E ActualText NS=structure PhoneticAlphabet
    Phoneme Stm StmOwn MCID Obj Schema=file RoleMapNS=*`,
  attributes: `O NS Placement WritingMode BackgroundColor BorderColor BorderStyle BorderThickness Padding Color SpaceBefore
    SpaceAfter StartIndent EndIndent TextIndent TextAlign BBox Width Height BlockAlign InlineAlign TBorderStyle TPadding
    BaselineShift LineHeight TextPosition TextDecorationColor TextDecorationThickness TextDecorationType RubyAlign
    RubyPosition GlyphOrientationVertical ColumnCount ColumnGap ColumnWidths ListNumbering ContinuedList ContinuedFrom Role
    Checked checked Desc=label RowSpan ColSpan Headers Scope Summary Short NoteType`,
  bookmark:
    "First=bookmark Last Count Title=label Parent Prev Next=bookmark Dest=destination A=action SE C F",
  thread: "F=thread I=thread Title=label T N=thread V P R",
  destination: "D SD",

  form: "Fields=annotation NeedAppearances SigFlags CO DR=resources DA Q",
  field: `${ANNOTATION} T Contents`,
  comment: `${ANNOTATION} Contents`,
  // Programs describe a link or an attached file by its path.
  link: `${ANNOTATION} Contents=label`,
  appearances: "N=*drawing R=*drawing D=*drawing",
  widgetStyle: "R BC BG CA RC AC I=drawing RI=drawing IX=drawing IF=style TP",
  // Borders, effects, transitions and the fit of icons and watermarks.
  style: "S I W D C SW A FB Matrix H V Dm M Di SS B",
  barcode:
    "Version Resolution Caption Symbology Width Height XSymWidth XSymHeight YSymHeight ECC nCodeWordRow nCodeWordCol",
  signature: "Filter SubFilter ByteRange Contents=signatureBytes R V",
  seed: `Action Fields P Ff Filter SubFilter DigestMethod V Reasons MDP=seed TimeStamp=seed URL=address LegalAttestation
    AddRevInfo LockDocument AppearanceFilter`,
  triggers: ">action E X D U Fo Bl PO PC PV PI O C K F V WC DC WS DS WP DP",
  action: `S Next=action D=destination+thread SD Dp F=file NewWindow T=target Win=launch B URI=address IsMap Base=address
    Sound=media Volume Synchronous Repeat Mix Annotation Operation H N Fields Flags CharSet State PreserveRB AS R=media
    AN OP JS=data Trans=style TA V=media TI=media CMD=media`,
  target: "R N=file P A T=target",
  launch: "F=file O",

  file: `FS F=file UF=file DOS=file Mac=file Unix=file V EF=*attachment RF=*attachment Desc=label CI=*
    AFRelationship EP=file Version`,
  attachment: "Params=attachment Size CheckSum",
  portfolio: `Schema=*portfolio D=file View Navigator=* Colors=portfolio Sort=portfolio Folders=portfolio Split=portfolio
    Resources=# Background CardBackground CardBorder PrimaryText SecondaryText N O V E ID Name=label Parent
    Child=portfolio Next=portfolio CI=* Desc=label Free S A Direction Position`,
  // Sound, video, 3D, and what a viewer needs for them.
  media: `>media A AC AIS AN AO AP Activation Alt Animation Aspect Asset=file Assets=# B BE BG BU=address Binding
    BindingMaterial C C2W CO CP CS CT CV Condition Configuration Configurations ColorSpace=colour CuePoints D=media+file D1
    D2 DIS DR DSm DSn DU DV Data Deactivation Default Duration E EA EL F=media+file FC FOV FWPosition FWScale FlashVars H
    HAlign HI HOffset Height IC IN IV Instance Instances L LI LS M M3DREF MA MD5 MH MS MU Max Min Mode N=media+label N1 N2
    NA NP NR NU Name NavigationPane O OB OS OnInstantiate P PC PID PL PO PS PV Params PassContextClick Penalty PlayCount
    Position Poster=drawing Presentation R RC RH RM RT Rate Resources=# Rotate S SA SC SP ST Scene Script Scripts=file
    Settings ShowControls Snapshot=drawing Speed Start StartResource Style Synchronous T TB TF TM TP TRL TS TSm TSn TT TU
    TX TY Time Toolbar Transparent U U3DPath UC USm USn UT UU V VA VAlign VOffset View Views Volume W Width Window XN Z
    A1 A2 A3 A4 3DA 3DD 3DV`,
};

export const KEYS_OF_ANY_KIND = "Type Subtype AF=file";
export const KEYS_OF_STREAMS =
  "Length Filter DecodeParms=filter DP=filter DL F=file FFilter FDecodeParms=filter";
