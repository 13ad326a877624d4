/** Gives Jest's views the parts of the DOM interface that real ones have. They keep their order, but have no size. */
const { ScrollView, TextInput, View } = require("react-native");

const [PRECEDING, FOLLOWING] = [2, 4];

/** A view's position among its siblings, and each of its ancestors' among theirs, from the root down. */
function pathOf(view) {
  const path = [];
  for (let fiber = view._reactInternals; fiber; fiber = fiber.return) path.unshift(fiber.index);
  return path;
}

for (const { prototype } of [ScrollView, TextInput, View]) {
  Object.assign(prototype, {
    scrollTop: 0,
    scrollHeight: 0,
    getBoundingClientRect: () => ({ top: 0, bottom: 0, height: 0 }),
    compareDocumentPosition(other) {
      const [own, theirs] = [pathOf(this), pathOf(other)];
      const fork = own.findIndex((index, depth) => index !== theirs[depth]);
      return fork < 0 || own[fork] < theirs[fork] ? FOLLOWING : PRECEDING;
    },
  });
}
