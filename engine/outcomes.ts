/** Why a file gives no result, and the status that follows. Stored as codes, and translated when shown. */
export const STATUS_OF_REASON = {
  emptyFile: "rejected",
  unknownType: "rejected",
  imageTooLarge: "rejected",
  encrypted: "rejected",
  unreadable: "rejected",
  cutOff: "rejected",
  damaged: "rejected",
  xfaForm: "skipped",
  brokenXref: "skipped",
  unknownFilter: "skipped",
  unsupportedStructure: "skipped",
  tooComplex: "skipped",
  signedUnconfirmed: "skipped",
  metadataRemains: "skipped",
  noSpace: "failed",
  storageFailed: "failed",
  codecFailed: "failed",
  resultUnreadable: "failed",
  interrupted: "failed",
  unexpected: "failed",
} as const;

export type Reason = keyof typeof STATUS_OF_REASON;

/** What Compress has to say about a result. */
export type CompressNote =
  | "alreadyOptimal"
  | "animationKept"
  | "transparencyKept"
  | "severalPicturesKept"
  | "coloursKept"
  | "heicToJpeg"
  | "pdfNoImages"
  | "pdfImagesSmall"
  | "metadataOnly";

/** What a file holds that cleaning affects, or leaves on purpose. */
export type SafetyNote =
  | "pdfA"
  | "eInvoice"
  | "attachmentsStay"
  | "commentsStay"
  | "profileStays"
  | "orientationStays"
  | "gainMapStays"
  | "croppedPartsStay"
  | "locationHidden"
  | "locationMayBeHidden";

/** No new result gets these. They are true of the results that History may still hold. */
type RetiredNote = "keepsLocation" | "certificateStays";

export type Note = CompressNote | SafetyNote | RetiredNote | "alreadyClean" | "signatureBroken";

/** An ordinary outcome for a file that cannot be handled. `detail` is for developers and is never shown. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, detail: string = reason) {
    super(detail);
    this.reason = reason;
  }
}

export class Cancelled extends Error {}

/** Whether an error ends the whole file, rather than one optional part of it such as a PDF's image. */
export function endsFile(error: unknown): boolean {
  return (
    error instanceof Cancelled ||
    (error instanceof Refusal && (error.reason === "noSpace" || error.reason === "storageFailed"))
  );
}

/** Gives null where one part of a file is refused, so that the part stays as it is and the file goes on. */
export async function unlessRefused<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof Refusal && !endsFile(error)) return null;
    throw error;
  }
}

/** For a catch around reading a file that we or the codec made: its faults must not be blamed on the original. */
export function blameOn(reason: Reason): (error: unknown) => never {
  return (error) => {
    throw error instanceof Refusal && !endsFile(error) ? new Refusal(reason, error.message) : error;
  };
}
