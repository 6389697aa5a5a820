import styled from "styled-components/native";

interface TouchableProps {
  /** For a control whose own text explains why it is disabled. */
  $keepsOpacity?: boolean;
}

/** A pressable area that dims while it is pressed or disabled. Its default role is button. */
export const Touchable = styled.Pressable.attrs<TouchableProps>(({ role = "button" }) => ({
  role,
}))`
  opacity: ${({ disabled, $keepsOpacity }) => (disabled && !$keepsOpacity ? 0.45 : 1)};

  &:active {
    opacity: 0.6;
  }
`;
