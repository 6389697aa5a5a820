import { useTranslation } from "react-i18next";

/** Returns a function that gives the error message for a text that is longer than `limit`. */
export function useLengthValidator(limit: number): (text: string) => string | undefined {
  const { t } = useTranslation();
  return (text) => (text.trim().length > limit ? t("common.tooLong", { limit }) : undefined);
}
