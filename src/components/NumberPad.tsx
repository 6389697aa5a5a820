import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useFormatter } from "../hooks/useFormatter";
import { radius, touchTarget } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText, type ColorName } from "./AppText";
import { LeftToRight, Row } from "./layout";
import { Touchable } from "./Touchable";

const DIGIT_ROWS = ["123", "456", "789"];

interface NumberPadProps {
  /** The digits entered so far, in ASCII. */
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
  submit: { icon: IconName; label: string; onPress: () => void };
  keyColor?: ColorName;
}

const Key = styled(Touchable)<{ $color: ColorName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: ${touchTarget.ringing}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export function NumberPad({
  value,
  maxLength,
  onChange,
  submit,
  keyColor = "surfaceVariant",
}: NumberPadProps): ReactNode {
  const { t } = useTranslation();
  const { localizeDigits } = useFormatter();

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Key
        key={digit}
        $color={keyColor}
        onPress={() => onChange((value + digit).slice(0, maxLength))}
      >
        <AppText variant="headlineMedium">{localizeDigits(digit)}</AppText>
      </Key>
    );
  }

  return (
    <LeftToRight $gap="sm">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} $gap="sm">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row $gap="sm">
        <Key
          aria-label={t("numberPad.erase")}
          $color={keyColor}
          onPress={() => onChange(value.slice(0, -1))}
        >
          <AppIcon name="backspace-outline" size={28} color="onSurface" />
        </Key>
        {renderDigitKey("0")}
        <Key aria-label={submit.label} $color="primary" onPress={submit.onPress}>
          <AppIcon name={submit.icon} size={32} color="onPrimary" />
        </Key>
      </Row>
    </LeftToRight>
  );
}
