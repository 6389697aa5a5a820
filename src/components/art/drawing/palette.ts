/** The tones of one color, from the side that faces the light to the deepest shadow. */
export interface ColorRamp {
  light: string;
  base: string;
  shade: string;
  deep: string;
}

export const INK = "#15222E";
export const WHITE = "#FFFFFF";

export const AQUA: ColorRamp = {
  light: "#D9F7F1",
  base: "#86DEDA",
  shade: "#4DBBBB",
  deep: "#23939A",
};
export const BLUE: ColorRamp = {
  light: "#8CC4F0",
  base: "#3F8BD4",
  shade: "#2A68B0",
  deep: "#1D4682",
};
export const BRONZE: ColorRamp = {
  light: "#F5BC8C",
  base: "#D0834A",
  shade: "#A35A2E",
  deep: "#6E381E",
};
export const CORAL: ColorRamp = {
  light: "#FFA88F",
  base: "#F4674A",
  shade: "#CF4832",
  deep: "#932D22",
};
export const CREAM: ColorRamp = {
  light: "#FFFDF6",
  base: "#FFF2D8",
  shade: "#EBD3A9",
  deep: "#C4A273",
};
export const DIAMOND: ColorRamp = {
  light: "#CFF2FF",
  base: "#96DFF7",
  shade: "#5FAAE8",
  deep: "#5A6BD0",
};
export const GOLD: ColorRamp = {
  light: "#FFE7A0",
  base: "#FFC549",
  shade: "#E5982B",
  deep: "#A8641B",
};
export const GREEN: ColorRamp = {
  light: "#A5D98A",
  base: "#56AD68",
  shade: "#2F8556",
  deep: "#1B5A44",
};
export const NAVY: ColorRamp = {
  light: "#4C5CA3",
  base: "#2F3B7C",
  shade: "#212A5E",
  deep: "#151B42",
};
export const PLUM: ColorRamp = {
  light: "#C5A6DE",
  base: "#8D6BB8",
  shade: "#654796",
  deep: "#402C6B",
};
export const SILVER: ColorRamp = {
  light: "#DCE6ED",
  base: "#B2C2CE",
  shade: "#8497A9",
  deep: "#586B80",
};
export const TEAL: ColorRamp = {
  light: "#2FA9A4",
  base: "#0B8183",
  shade: "#075F66",
  deep: "#073F48",
};
export const WINE: ColorRamp = {
  light: "#C9566A",
  base: "#A03551",
  shade: "#7C2542",
  deep: "#521830",
};
export const WOOD: ColorRamp = {
  light: "#DDA868",
  base: "#B67B45",
  shade: "#8C5632",
  deep: "#57321F",
};

/** Sky gradients of the small drawings, from the zenith to the horizon. */
export const SKIES = {
  night: [NAVY.deep, NAVY.base, "#3F7FA6"],
  twilight: [NAVY.base, PLUM.base, CORAL.light],
  sunrise: [TEAL.light, "#BFE3C4", "#FFD08A", CORAL.light],
  harbor: [TEAL.deep, TEAL.base, AQUA.base],
  day: [AQUA.shade, AQUA.base, CREAM.base],
};
