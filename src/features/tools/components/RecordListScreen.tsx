import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import type { ListRecord, RecordList } from "../../../atoms/recordLists";
import { AddButton } from "../../../components/AddButton";
import { AppButton } from "../../../components/AppButton";
import { EmptyState } from "../../../components/EmptyState";
import { Column } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { LIST_CONTENT_STYLE } from "../../../components/ScrollContent";
import { useRecordActions } from "../../../hooks/useRecordActions";
import { FailureNotices } from "../../alarms";
import { ReadinessNotice } from "../../diagnostics";

interface RecordListScreenProps<T extends ListRecord> {
  /** Selects the texts and the illustration. */
  subject: "timers" | "events" | "habits";
  list: RecordList<T>;
  /** The records of `list`, in display order. */
  records: T[];
  header?: ReactNode;
  renderRecord: (record: T) => ReactElement;
  onAdd: () => void;
}

export function RecordListScreen<T extends ListRecord>(props: RecordListScreenProps<T>): ReactNode {
  const { subject, list, records, header, renderRecord, onAdd } = props;
  const { t } = useTranslation();
  const { checkCapacity } = useRecordActions(list);
  const addLabel = t(`${subject}.add`);

  function addRecord(): void {
    if (checkCapacity()) onAdd();
  }

  return (
    <Screen
      title={t(`${subject}.title`)}
      floatingAction={records.length > 0 && <AddButton label={addLabel} onPress={addRecord} />}
    >
      <FlatList
        data={records}
        renderItem={({ item }) => renderRecord(item)}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <Column $gap="md">
            <ReadinessNotice />
            <FailureNotices />
            {header}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState subject={subject} message={t(`${subject}.description`)}>
            <AppButton icon="plus" label={addLabel} onPress={addRecord} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
