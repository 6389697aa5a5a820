import { DIFFICULTIES, TEST_TYPES } from "@wakeline/common/challenge/testTypes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../../../components/Section";
import { SelectRow } from "../../../components/SelectRow";
import { ToggleRow } from "../../../components/ToggleRow";
import { useFormatter } from "../../../hooks/useFormatter";
import { GIVE_UP_DELAY_MS } from "../../../models/difficulty";
import { CallerRow } from "../../callers";
import { SceneRow } from "../../collection";
import { QuietToneFields } from "./QuietToneFields";
import type { TemplateForm } from "./TemplateForm";

const TEST_CHOICES = [...TEST_TYPES, "callerChoice"] as const;

function CallFields({ form: { values, changeValues } }: { form: TemplateForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const difficultyOptions = DIFFICULTIES.map((difficulty) => {
    const delayMs = GIVE_UP_DELAY_MS[difficulty];
    return {
      value: difficulty,
      label: t(`difficulties.${difficulty}`),
      description:
        delayMs === 0
          ? t("difficulties.giveUpAnytime")
          : t("difficulties.giveUpAfter", { duration: formatDuration(delayMs) }),
    };
  });

  return (
    <>
      <CallerRow
        value={values.callerId}
        isFajr={values.isFajr}
        onChange={(callerId) => changeValues({ callerId })}
      />
      <SelectRow
        icon="head-question-outline"
        title={t("alarmForm.test")}
        options={TEST_CHOICES.map((value) => ({ value, label: t(`tests.${value}`) }))}
        value={values.testType}
        onChange={(testType) => changeValues({ testType })}
      />
      <SelectRow
        icon="speedometer"
        title={t("alarmForm.difficulty")}
        options={difficultyOptions}
        value={values.difficulty}
        onChange={(difficulty) => changeValues({ difficulty })}
      />
      <ToggleRow
        icon="volume-plus"
        title={t("alarmForm.ramp")}
        value={values.ramp}
        onChange={(ramp) => changeValues({ ramp })}
      />
    </>
  );
}

/** The fields that decide how an alarm rings. */
export function WakeFields({ form }: { form: TemplateForm }): ReactNode {
  const { t } = useTranslation();
  const { values, changeValues } = form;

  return (
    <Section title={t("alarmForm.wakeSection")}>
      <ToggleRow
        icon="vibrate"
        title={t("alarmForm.quiet")}
        description={t("alarmForm.quietDescription")}
        value={values.quiet}
        onChange={(quiet) => changeValues({ quiet })}
      />
      {values.quiet ? (
        <QuietToneFields
          value={values.quietTones}
          onChange={(quietTones) => changeValues({ quietTones })}
        />
      ) : (
        <CallFields form={form} />
      )}
      <SceneRow
        value={values.backgroundId}
        onChange={(backgroundId) => changeValues({ backgroundId })}
      />
    </Section>
  );
}
