import sharp from "sharp";

import { richExif, withExifPrefix } from "./exif";
import { jpegImage, pagePdf, signedPdf, stream, textPdf } from "./pdf";
import { draw, jpegOf, lineArt, photo } from "./pdfImages";

/** Whole files, as `{ name, bytes }`, for the tests that drive the app. */

function withSegment(jpeg, marker, body) {
  const head = Buffer.from([0xff, marker, (body.length + 2) >> 8, (body.length + 2) & 255]);
  return Buffer.concat([jpeg.subarray(0, 2), head, body, jpeg.subarray(2)]);
}

export async function photoFile(name = "photo.jpg", width = 320, height = 240) {
  return { name, bytes: await jpegOf(photo(width, height, 3, { grain: 30 })) };
}

/** Every text in its Exif holds "SECRET". */
export async function gpsPhotoFile(name = "holiday.jpg") {
  return { name, bytes: withSegment((await photoFile()).bytes, 0xe1, withExifPrefix(richExif())) };
}

export async function screenshotFile(name = "screenshot.png", width = 300, height = 400) {
  const { data, ...raw } = lineArt(width, height);
  return { name, bytes: await sharp(data, { raw }).png({ compressionLevel: 1 }).toBuffer() };
}

export async function plainPictureFile(name, width, height) {
  const create = { width, height, channels: 3, background: "#468" };
  return { name, bytes: await sharp({ create }).jpeg().toBuffer() };
}

/** Letter pages that each show one photo, `widthPx` across. */
export async function scanFile(name = "scan.pdf", pageCount = 2, widthPx = 1700) {
  const heightPx = Math.round((widthPx * 792) / 612);
  const { data: print } = lineArt(widthPx, heightPx);
  const paper = photo(widthPx, heightPx, 3, { grain: 30 });
  // Print on the top half, so that a page has detail that survives shrinking.
  paper.data.set(print.subarray(0, print.length / 2));
  const jpeg = await jpegOf(paper);
  const indexes = Array.from({ length: pageCount }, (_, index) => index);
  // One quantiser differs on each page, or the pictures would be merged into one.
  const table = jpeg.indexOf("\xff\xdb", 0, "latin1") + 5;
  const imageOf = (index) => {
    const own = Buffer.from(jpeg);
    own[table + (index % 64)] += 1 + (index >> 6);
    return jpegImage(own, widthPx, heightPx);
  };
  const pages = indexes.map((index) => ({
    size: [612, 792],
    content: stream("", `${draw("Scan", 612, 792)} 0 0 0 rg 20 20 ${60 * (index + 1)} 400 re f`),
    resources: `/XObject << /Scan ${4 + index} 0 R >>`,
  }));
  const objects = Object.fromEntries(indexes.map((index) => [4 + index, imageOf(index)]));
  return { name, bytes: Buffer.from(pagePdf(pages, { objects })) };
}

export const textFile = (name = "letter.pdf", pageCount = 3) => ({
  name,
  bytes: Buffer.from(textPdf(pageCount)),
});
export const signedFile = (name = "contract.pdf") => ({ name, bytes: Buffer.from(signedPdf()) });
