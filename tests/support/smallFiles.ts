import { richExif } from "./exif";
import { phonePhoto } from "./heif";
import { exifSegment, withSegments } from "./jpeg";
import { flateStream, jpegImage, pagePdf } from "./pdf";
import { draw, flateObject, jpegOf, photo } from "./pdfImages";
import { buildPng, text } from "./png";

export async function locatedJpeg(side = 48, options = {}) {
  return withSegments(await jpegOf(photo(side, side), options), exifSegment(richExif()));
}

async function picturedPdf() {
  const page = {
    content: flateStream("", `${draw("Photo", 12)} ${draw("Pixels", 8)}`),
    resources: "/XObject << /Photo 4 0 R /Pixels 5 0 R >>",
  };
  const objects = {
    // Grainy, since a picture of only a few kB keeps its pixels.
    4: jpegImage(await jpegOf(photo(150, 150, 3, { grain: 200 })), 150, 150),
    5: flateObject(photo(40, 40)),
    6: "<< /Author (Someone) >>",
  };
  return pagePdf([page], { objects, trailer: "/Info 6 0 R" });
}

/** A tiny file of each kind that has metadata, shrinks, and takes its format through the codec. */
export async function smallFiles() {
  return {
    pdf: await picturedPdf(),
    jpeg: await locatedJpeg(),
    png: buildPng({
      width: 2600,
      height: 2,
      pixel: (x) => [x >> 4, 0, 9],
      before: [text("Author", "Someone")],
    }),
    heic: phonePhoto(),
  };
}
