import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Section } from "../../../components/Section";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { ToggleRow } from "../../../components/ToggleRow";
import { spacing } from "../../../theme/tokens";
import type { TemplateForm } from "./TemplateForm";

const PROOF_DELAYS_MIN = [0, 5, 10] as const;

const DelayArea = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px;
`;

export function ProofFields({ form: { values, changeValues } }: { form: TemplateForm }): ReactNode {
  const { t } = useTranslation();
  const delayOptions = PROOF_DELAYS_MIN.map((value) => ({
    value,
    label: value === 0 ? t("common.off") : t("time.minutes", { value }),
  }));

  return (
    <Section title={t("alarmForm.proof")} footnote={t("alarmForm.proofDescription")}>
      <DelayArea>
        <SegmentedControl
          options={delayOptions}
          value={values.proofDelayMin}
          onChange={(proofDelayMin) => changeValues({ proofDelayMin })}
        />
      </DelayArea>
      {(values.proofDelayMin > 0 || values.quiet) && (
        <ToggleRow
          icon="faucet"
          title={t("alarmForm.water")}
          description={t("alarmForm.waterDescription")}
          value={values.proofRequiresWater}
          onChange={(proofRequiresWater) => changeValues({ proofRequiresWater })}
        />
      )}
    </Section>
  );
}
