import "styled-components/native";

import type { AppTheme } from "./getTheme";
import type { LocaleTypography } from "./localeTypography";

declare module "styled-components/native" {
  export interface DefaultTheme extends AppTheme, LocaleTypography {}
}
