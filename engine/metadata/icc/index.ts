export { cleanProfile } from "./clean";
export { isSrgb } from "./srgb";
export { isStockText } from "./stock";
export { isProfile } from "./tags";
