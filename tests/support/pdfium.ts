import { PDFiumLibrary } from "@hyzyla/pdfium";

let library;

async function withDocument(bytes, work) {
  const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(bytes);
  try {
    return await work(document);
  } finally {
    document.destroy();
  }
}

/** What PDFium finds: `{ pageCount, texts, sizes, images }`. `images` lists each page's own, with their raw data. */
export function readPdf(bytes) {
  return withDocument(bytes, async (document) => {
    const pages = [...document.pages()];
    const images = [];
    for (const page of pages) {
      const drawn = [...page.objects()].filter((object) => object.type === "image");
      images.push(await Promise.all(drawn.map((image) => image.getImageDataRaw())));
    }
    return {
      pageCount: pages.length,
      texts: pages.map((page) => page.getText()),
      sizes: pages.map((page) => Object.values(page.getOriginalSize())),
      images,
    };
  });
}

/** A page with its annotations as `{ width, height, data }`, four bytes a pixel with red first. Scale 1 is 72 dpi. */
export function renderPage(bytes, index = 0, scale = 1) {
  return withDocument(bytes, async (document) => {
    const { width, height, data } = await document.getPage(index).render({ scale, render: "bitmap" });
    return { width, height, data: Buffer.from(data) };
  });
}
