import { createNumberMatcher } from "@wakeline/common/challenge/parsing/createNumberMatcher";

import { encodeTable } from "../../../scripts/numberWords/encodeTable";

const FORMS = Object.entries({
  due: 2,
  otto: 8,
  cento: 100,
  centodue: 102,
  centott: 108,
  mille: 1000,
});
const TABLE = encodeTable(new Map(FORMS));

it("stores a regular form above 100 as its prefix", () => {
  expect(TABLE).toMatchObject({ hundredPrefixes: ["cento"], irregularForms: { centott: 108 } });
});

it.each(FORMS)("decodes %j as %i", (form, value) => {
  expect(createNumberMatcher(TABLE)([form], 0)).toEqual([{ value, endIndex: 1 }]);
});
