import "styled-components/native";

import type { AppTheme } from "./getTheme";

declare module "styled-components/native" {
  export interface DefaultTheme extends AppTheme {}
}
