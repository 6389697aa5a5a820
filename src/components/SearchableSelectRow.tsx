import { foldText } from "@wakeline/common/text/foldText";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { EmptyState } from "./EmptyState";
import { ModalScreen } from "./ModalScreen";
import { PickerRow } from "./PickerRow";
import { RadioRow } from "./RadioRow";
import { SearchField } from "./SearchField";
import type { SelectRowProps } from "./SelectRow";

interface SearchableSelectRowProps<Value> extends SelectRowProps<Value> {
  /** Shown above the options. */
  note?: string;
}

const Note = styled(AppText)`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

function OptionSearch<Value>({
  options,
  value,
  onChange,
  note,
}: Omit<SearchableSelectRowProps<Value>, "title">): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [searchTexts] = useState(() =>
    options.map(({ label, description = "" }) => foldText(`${label} ${description}`)),
  );
  const foldedQuery = foldText(query).trim();
  const matches = options.filter((_, index) => searchTexts[index]?.includes(foldedQuery));
  const selectedMatches = matches.filter((option) => option.value === value);
  const otherMatches = matches.filter((option) => option.value !== value);

  return (
    <>
      <SearchField label={t("common.search")} value={query} onChange={setQuery} />
      <FlatList
        data={[...selectedMatches, ...otherMatches]}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <RadioRow
            title={item.label}
            description={item.description}
            isSelected={item.value === value}
            onSelect={() => onChange(item.value)}
          />
        )}
        ListHeaderComponent={
          note === undefined ? null : (
            <Note variant="bodySmall" color="onSurfaceVariant">
              {note}
            </Note>
          )
        }
        ListEmptyComponent={<EmptyState subject="search" message={t("common.noResults")} />}
      />
    </>
  );
}

/** A `SelectRow` for long lists, which opens a full screen with a search field. */
export function SearchableSelectRow<Value>({
  options,
  value,
  note,
  ...rowProps
}: SearchableSelectRowProps<Value>): ReactNode {
  return (
    <PickerRow
      {...rowProps}
      description={options.find((option) => option.value === value)?.label}
      renderPicker={(selectValue, closePicker) => (
        <ModalScreen title={rowProps.title} onClose={closePicker}>
          <OptionSearch options={options} value={value} note={note} onChange={selectValue} />
        </ModalScreen>
      )}
    />
  );
}
