/** Settles once no other instance of the app is using its storage. `onWaiting` hears that one is. */
export type BecomeSoleInstance = (onWaiting: () => void) => Promise<void>;

/** A phone runs one instance of an app. */
export const becomeSoleInstance: BecomeSoleInstance = async () => undefined;
