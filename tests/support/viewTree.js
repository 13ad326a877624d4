/**
 * Gives Jest's views the parts of the DOM interface that real ones have. They keep their order. Whatever is in a scroll
 * view lies at its top, so it shows until that is scrolled far, as `scrollAway` does.
 */
const { ScrollView, TextInput, View } = require("react-native");

const [PRECEDING, FOLLOWING] = [2, 4];
const WINDOW = { top: 0, bottom: 1000, height: 1000 };
const CONTENT_TOP = 100;

function fibersAround(view) {
  const fibers = [];
  for (let fiber = view._reactInternals; fiber; fiber = fiber.return) fibers.push(fiber);
  return fibers;
}

/** A view's position among its siblings, and each of its ancestors' among theirs, from the root down. */
const pathOf = (view) =>
  fibersAround(view)
    .map(({ index }) => index)
    .reverse();

for (const { prototype } of [ScrollView, TextInput, View]) {
  Object.assign(prototype, {
    scrollTop: 0,
    scrollHeight: 0,
    getBoundingClientRect() {
      const scrollView = fibersAround(this).find(
        ({ stateNode }) => stateNode instanceof ScrollView,
      )?.stateNode;
      const top = CONTENT_TOP - (scrollView?.scrollTop ?? 0);
      return scrollView === this ? WINDOW : { top, bottom: top, height: 0 };
    },
    compareDocumentPosition(other) {
      const [own, theirs] = [pathOf(this), pathOf(other)];
      const fork = own.findIndex((index, depth) => index !== theirs[depth]);
      return fork < 0 || own[fork] < theirs[fork] ? FOLLOWING : PRECEDING;
    },
  });
}

ScrollView.prototype.scrollTo = function scrollTo({ y }) {
  this.scrollTop = y;
};
