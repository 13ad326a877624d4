import help from "./help.json";
import notes from "./notes.json";
import preview from "./preview.json";
import screens from "./screens.json";
import shortcuts from "./shortcuts.json";
import shrinking from "./shrinking.json";

export default { ...help, ...notes, ...preview, ...screens, ...shortcuts, ...shrinking };
