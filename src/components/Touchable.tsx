import styled from "styled-components/native";

/** A pressable area that dims while it is pressed or disabled. Its default role is button. */
export const Touchable = styled.Pressable.attrs(({ role = "button" }) => ({ role }))`
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};

  &:active {
    opacity: 0.6;
  }
`;
