import { EDITOR_SCENES } from "./editorScenes";
import { GROUP_SCENES } from "./groupScenes";
import { HOME_SCENES } from "./homeScenes";
import { RINGING_SCENES } from "./ringingScenes";
import { SYSTEM_SCENES } from "./systemScenes";

export const ALL_SCENES = [
  ...HOME_SCENES,
  ...GROUP_SCENES,
  ...EDITOR_SCENES,
  ...RINGING_SCENES,
  ...SYSTEM_SCENES,
];
