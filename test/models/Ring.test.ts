import { compareRings } from "../../src/models/Ring";
import { buildRing } from "../builders/buildRing";

test("compareRings orders by time, then group order, then creation time", () => {
  const rings = [
    buildRing({ id: "later", occurrenceMs: 2, groupSortOrder: 0 }),
    buildRing({ id: "second group", occurrenceMs: 1, groupSortOrder: 1 }),
    buildRing({ id: "newer", occurrenceMs: 1, alarmCreatedAt: "2027-01-02T00:00:00.000Z" }),
    buildRing({ id: "older", occurrenceMs: 1, alarmCreatedAt: "2026-12-31T00:00:00.000Z" }),
  ];

  const ids = rings.sort(compareRings).map(({ id }) => id);

  expect(ids).toEqual(["older", "newer", "second group", "later"]);
});
