import { foldText } from "@wakeline/common/text/foldText";

it.each([
  ["İSTANBUL", "istanbul"],
  ["ALTMIŞ", "altmış"],
  ["Straße", "STRASSE"],
  ["Tromsø", "tromso"],
  ["ΉΛΙΟΣ", "ήλιος"],
  ["أَرْبَعَة", "اربعه"],
  ["یک", "يك"],
  ["ﾘﾝｺﾞ", "りんご"],
  ["it’s", "it's"],
  ["\u200f٤٢", "42"],
])("folds %j like %j", (left, right) => expect(foldText(left)).toBe(foldText(right)));

it.each([
  ["दिन", "दान"],
  ["かき", "かぎ"],
])("keeps %j distinct from %j", (left, right) => {
  expect(foldText(left)).not.toBe(foldText(right));
});
