import {
  addFiles,
  batchEnds,
  button,
  holdCall,
  host,
  install,
  leftovers,
  openTab,
  runBatchOf,
  screen,
  sees,
  startAndHold,
  tap,
  until,
} from "@/tests/support/app";

import { act, fireEvent } from "@testing-library/react-native";

import { photoFile, textFile } from "@/tests/support/everydayFiles";
import { stream, textPdf } from "@/tests/support/pdf";

const typeTarget = (text) => fireEvent.changeText(screen.getByLabelText("PDF target size (MB)"), text);

async function cancelledBatch(phone) {
  const files = ["a", "b", "c"].map((name) => textFile(`${name}.pdf`, 1));
  const naming = await startAndHold(phone, files, 1, host.files, "rename");
  await tap("Cancel");
  await naming.release();
  await batchEnds();
  naming.forget();
}

test("on Processing, a finished row gives the result's size and pixels", async () => {
  const phone = await install();
  await startAndHold(phone, [photoFile("wide.jpg", 3000, 30), textFile()], 2, host.files, "rename");
  await sees("wide-compressed.jpg");
  await sees(/→.*% saved · 2560 × 26 px$/);
  expect(screen.queryByText(/3000 × 30/)).toBeNull();
});

test("History and its delete dialog tell two tries of one file apart", async () => {
  const phone = await install();
  await addFiles(phone, [textFile()]);
  await typeTarget("2");
  await tap("Start");
  await tap("Try again: letter.pdf");
  await fireEvent.press(await until(() => screen.getByRole("radio", { name: /^Small/ })));
  await typeTarget("");
  await tap("Start");
  await batchEnds();
  await openTab("History");
  await until(() => button(/^letter\.pdf, .* · Balanced · PDF target 2\sMB/));
  await tap(/^Delete the batch.*letter\.pdf.* · Small$/);
  await sees(/^letter\.pdf · .* · Small Its results are deleted too/);
});

test("History shows a batch while it is being continued, and leaves it alone", async () => {
  const phone = await install({ isTablet: true });
  await cancelledBatch(phone);
  const naming = holdCall(host.files, "rename");
  await tap("Continue with 2 files");
  await naming.reached();
  await openTab("History");
  await until(() => button(/^a\.pdf and 2 more, .*Processing/));
  expect(screen.queryByText("No batches yet")).toBeNull();
  expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
  expect(button("Clear all")).toBeDisabled();
  for (const key of ["Home", "Delete"]) await act(async () => phone.press(key));
  await sees("A batch is still running");
});

test("Clear all says that unfinished files go, and that those on a list stay", async () => {
  const phone = await install();
  await cancelledBatch(phone);
  await tap("Try again: a.pdf");
  await openTab("History");
  await tap("Clear all");
  await sees(/Files on your lists.* stay.* 2 unfinished files are given up/);
  await tap("Clear all");
  await until(() => expect([phone.appFiles().length, leftovers(phone).length]).toEqual([1, 1]));
});

test("where the lowest quality has missed the target, no other profile is offered", async () => {
  const phone = await install();
  await addFiles(phone, [textFile()]);
  await typeTarget("0.0001");
  await runBatchOf(phone, [textFile()]);
  await until(() => button("Try another target"));
  expect(screen.queryByText(/another profile/)).toBeNull();
});

test("an e-invoice's row warns before Remove", async () => {
  const phone = await install();
  const packet = '<x:xmpmeta xmlns:fx="urn:factur-x:pdfa:CrossIndustryDocument:invoice:1p0#"/>';
  const pdf = textPdf(1, { objects: { 4: stream("/Type /Metadata", packet) }, catalog: "/Metadata 4 0 R" });
  await openTab("Clean");
  await addFiles(phone, [{ name: "invoice.pdf", bytes: Buffer.from(pdf) }]);
  await sees(/^E-invoice/);
});
