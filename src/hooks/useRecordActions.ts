import { useTranslation } from "react-i18next";

import {
  deleteListRecord,
  type ListRecord,
  type RecordList,
  saveListRecord,
} from "../atoms/recordLists";
import { snackbarMessageAtom } from "../atoms/snackbar";
import { useRunAction } from "./useRunAction";
import { useRunUndoableAction } from "./useRunUndoableAction";
import { useServices } from "./useServices";

interface RecordActions<T> {
  /** Returns whether the list can take another record, and states the limit if it cannot. */
  checkCapacity: () => boolean;
  saveRecord: (record: T) => Promise<boolean>;
  deleteRecord: (record: T) => Promise<boolean>;
}

export function useRecordActions<T extends ListRecord>(list: RecordList<T>): RecordActions<T> {
  const { t } = useTranslation();
  const { store } = useServices();
  const runAction = useRunAction();
  const runUndoableAction = useRunUndoableAction();

  function checkCapacity(): boolean {
    if (store.get(list.listAtom).length < list.limit) return true;
    store.set(snackbarMessageAtom, { text: t("common.listFull", { limit: list.limit }) });
    return false;
  }

  async function saveRecord(record: T): Promise<boolean> {
    const isNew = !store.get(list.listAtom).some(({ id }) => id === record.id);
    if (isNew && !checkCapacity()) return false;
    return runAction((services) => saveListRecord(services, list.listAtom, record));
  }

  return {
    checkCapacity,
    saveRecord,
    deleteRecord: (record) =>
      runUndoableAction({
        apply: (services) => deleteListRecord(services, list.listAtom, record.id),
        async undo() {
          await saveRecord(record);
        },
        confirmationText: t("common.deleted"),
      }),
  };
}
