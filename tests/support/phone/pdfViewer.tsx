import * as fs from "node:fs";
import { Component } from "react";

import { pathOf } from "./fileSystem";
import { later, state } from "./state";

const nativeProps = (props) => JSON.stringify(props);

/** react-native-pdf as patched. Any change of a prop that reaches the native view still reloads the document. */
export class PdfViewer extends Component {
  record = { uri: this.props.source.uri, loadCount: 0, viewport: null, isMounted: true };

  componentDidMount() {
    state.viewers.push(this.record);
    void this.load();
  }

  componentDidUpdate(before) {
    if (nativeProps(before) !== nativeProps(this.props)) void this.load();
  }

  componentWillUnmount() {
    this.record.isMounted = false;
  }

  async load() {
    const { record } = this;
    Object.assign(record, { loadCount: record.loadCount + 1, viewport: null, bytes: null });
    await later();
    if (!record.isMounted) return;
    const path = pathOf(record.uri);
    if (!fs.existsSync(path)) return this.props.onError(new Error("Load pdf failed"));
    record.bytes = fs.readFileSync(path);
    this.props.onLoadComplete(1, path, state.viewedPageSize);
  }

  /** Lost unless the document has loaded. */
  setViewport(zoom, x, y) {
    if (this.record.bytes) this.record.viewport = { zoom, x, y };
  }

  render() {
    return null;
  }
}
