import { foldText } from "@wakeline/common/text/foldText";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { EmptyState } from "./EmptyState";
import { ListRow } from "./ListRow";
import { ModalScreen } from "./ModalScreen";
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

  return (
    <>
      <SearchField label={t("common.search")} value={query} onChange={setQuery} />
      <FlatList
        data={options.filter((_, index) => searchTexts[index]?.includes(foldedQuery))}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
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
  onChange,
  note,
  ...rowProps
}: SearchableSelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalScreen title={rowProps.title} onClose={() => setIsOpen(false)}>
          <OptionSearch options={options} value={value} note={note} onChange={selectValue} />
        </ModalScreen>
      )}
    </>
  );
}
