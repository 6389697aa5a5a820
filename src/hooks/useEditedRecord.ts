import { useState } from "react";

import type { ListRecord, RecordList } from "../atoms/recordLists";
import { snackbarMessageAtom } from "../atoms/snackbar";
import type { EditorAction } from "./useEditorExit";
import { useRecordActions } from "./useRecordActions";
import { useServices } from "./useServices";

interface EditedRecord<T> {
  /** The stored record when the editor opened, or else a new one. */
  initialRecord: T;
  /** Shows `validationError` if there is one, and otherwise saves. Resolves true if it saved. */
  submitRecord: (record: T, validationError: string | undefined) => Promise<boolean>;
  /** Undefined for a new record. */
  deleteRecord: EditorAction | undefined;
}

/** Loads, saves and deletes the record of an editor. `recordId` is undefined for a new record. */
export function useEditedRecord<T extends ListRecord>(
  list: RecordList<T>,
  recordId: string | undefined,
  createRecord: (id: string) => T,
): EditedRecord<T> {
  const { random, store } = useServices();
  const { deleteRecord, saveRecord } = useRecordActions(list);

  function findStoredRecord(): T | undefined {
    return store.get(list.listAtom).find(({ id }) => id === recordId);
  }

  const [initialRecord] = useState(() => findStoredRecord() ?? createRecord(random.createUuid()));

  async function submitRecord(record: T, validationError: string | undefined): Promise<boolean> {
    const isValid = validationError === undefined;
    // The field shows the error too, but may be scrolled out of view.
    store.set(snackbarMessageAtom, isValid ? null : { text: validationError });
    return isValid && saveRecord(record);
  }

  const isNew = initialRecord.id !== recordId;
  return {
    initialRecord,
    submitRecord,
    deleteRecord: isNew ? undefined : () => deleteRecord(findStoredRecord() ?? initialRecord),
  };
}
