import { newPhone } from "@/tests/support/phone";

import { fireEvent, render, screen } from "@testing-library/react-native";

import { PdfPage } from "@/components/files/PdfPage";

const props = { path: "scratch/1.pdf", width: 300, height: 400, zoom: 5, label: "Original page" };
const viewer = () => screen.getByRole("image", { name: "Original page" }).children[0];

beforeEach(() => void newPhone());

it("gives the viewer the sandbox's file, an explicit size and room to zoom", async () => {
  await render(<PdfPage {...props} onError={jest.fn()} />);
  expect(viewer().props).toMatchObject({
    source: { uri: expect.stringMatching(/^file:.*\/sandbox\/scratch\/1\.pdf$/) },
    style: { width: 300, height: 400 },
    scale: 5,
    maxScale: 5,
  });
});

it("opens nothing when a link is tapped", async () => {
  await render(<PdfPage {...props} onError={jest.fn()} />);
  await fireEvent(viewer(), "pressLink", "https://example.org");
  expect(jest.requireActual("react-native").Linking.openURL).not.toHaveBeenCalled();
});

it("reports a page that cannot be drawn", async () => {
  const onError = jest.fn();
  await render(<PdfPage {...props} onError={onError} />);
  await fireEvent(viewer(), "error", new Error("Load pdf failed"));
  expect(onError).toHaveBeenCalledTimes(1);
});
