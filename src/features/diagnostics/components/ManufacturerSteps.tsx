import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { Section } from "../../../components/Section";
import { useRunAction } from "../../../hooks/useRunAction";

const MANUFACTURER_PATTERNS = [
  { stepsKey: "samsung", pattern: /samsung/i },
  { stepsKey: "xiaomi", pattern: /xiaomi|redmi|poco/i },
  { stepsKey: "huawei", pattern: /huawei|honor/i },
] as const;

/** A manufacturer's battery limits are invisible to apps, so the steps show whatever the check says. */
export function ManufacturerSteps(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [manufacturer, setManufacturer] = useState<string | null>(null);

  useEffect(() => {
    void runAction(
      async ({ permissions }) =>
        setManufacturer((await permissions.getRestrictions()).manufacturer),
      t("common.actionFailed"),
    );
  }, [runAction, t]);

  if (manufacturer === null) return null;
  const stepsKey =
    MANUFACTURER_PATTERNS.find(({ pattern }) => pattern.test(manufacturer))?.stepsKey ?? "other";

  return (
    <Section>
      <ListRow
        icon="battery-alert-variant-outline"
        title={manufacturer}
        description={t(`diagnostics.makerSteps.${stepsKey}`)}
        onPress={() =>
          runAction(
            ({ permissions }) => permissions.openSettings("battery"),
            t("common.actionFailed"),
          )
        }
      />
    </Section>
  );
}
