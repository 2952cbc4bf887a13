import { atom } from "jotai";

export const isAppInForegroundAtom = atom(true);

/** The height of the visible toast, or 0. */
export const toastHeightAtom = atom(0);
