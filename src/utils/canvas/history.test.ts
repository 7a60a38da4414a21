import { createTextData } from "@tests/support/doodle-data";

import { EMPTY_HISTORY, recordChange, takeChange } from "./history";

const [first, second] = [createTextData("first"), createTextData("second")];
const historyAfterAdd = recordChange(EMPTY_HISTORY, { itemId: "a", before: null, after: first });
const hasEveryItem = () => true;

test("undoing an add deletes the item", () => {
  expect(takeChange(historyAfterAdd, "undo", hasEveryItem, "b").change).toEqual({
    itemId: "a",
    before: first,
    after: null,
  });
});

test("redoing an add uses a new ID", () => {
  const { history } = takeChange(historyAfterAdd, "undo", hasEveryItem, "unused");
  expect(takeChange(history, "redo", hasEveryItem, "b").change).toEqual({ itemId: "b", before: null, after: first });
});

test("earlier changes follow an item that was restored under a new ID", () => {
  const historyAfterEdit = recordChange(historyAfterAdd, { itemId: "a", before: first, after: second });
  const historyAfterDelete = recordChange(historyAfterEdit, { itemId: "a", before: second, after: null });
  const { history } = takeChange(historyAfterDelete, "undo", hasEveryItem, "b");
  expect(takeChange(history, "undo", hasEveryItem, "unused").change).toEqual({
    itemId: "b",
    before: second,
    after: first,
  });
});

test("a new change empties the redo stack", () => {
  const { history } = takeChange(historyAfterAdd, "undo", hasEveryItem, "unused");
  expect(recordChange(history, { itemId: "b", before: null, after: second }).redo).toEqual([]);
});

test("undo skips an item that was deleted on another phone", () => {
  const history = recordChange(historyAfterAdd, { itemId: "b", before: null, after: second });
  expect(takeChange(history, "undo", (itemId) => itemId === "a", "unused").change?.itemId).toBe("a");
});
