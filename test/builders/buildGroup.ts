import type { Group } from "../../src/models/Group";

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return {
    id: "group-1",
    name: "Work",
    enabled: true,
    sortOrder: 0,
    collapsed: false,
    resumeDay: null,
    createdAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}
