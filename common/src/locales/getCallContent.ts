import type { CallContent } from "./CallContent";
import { callContent as afContent } from "./content/af.json";
import { callContent as amContent } from "./content/am.json";
import { callContent as arContent } from "./content/ar.json";
import { callContent as asContent } from "./content/as.json";
import { callContent as azContent } from "./content/az.json";
import { callContent as beContent } from "./content/be.json";
import { callContent as bgContent } from "./content/bg.json";
import { callContent as bnContent } from "./content/bn.json";
import { callContent as bsContent } from "./content/bs.json";
import { callContent as caContent } from "./content/ca.json";
import { callContent as ckbContent } from "./content/ckb.json";
import { callContent as csContent } from "./content/cs.json";
import { callContent as cyContent } from "./content/cy.json";
import { callContent as daContent } from "./content/da.json";
import { callContent as deContent } from "./content/de.json";
import { callContent as elContent } from "./content/el.json";
import { callContent as enContent } from "./content/en.json";
import { callContent as esContent } from "./content/es.json";
import { callContent as etContent } from "./content/et.json";
import { callContent as euContent } from "./content/eu.json";
import { callContent as faContent } from "./content/fa.json";
import { callContent as ffContent } from "./content/ff.json";
import { callContent as fiContent } from "./content/fi.json";
import { callContent as filContent } from "./content/fil.json";
import { callContent as frContent } from "./content/fr.json";
import { callContent as gaContent } from "./content/ga.json";
import { callContent as glContent } from "./content/gl.json";
import { callContent as guContent } from "./content/gu.json";
import { callContent as haContent } from "./content/ha.json";
import { callContent as heContent } from "./content/he.json";
import { callContent as hiContent } from "./content/hi.json";
import { callContent as hrContent } from "./content/hr.json";
import { callContent as huContent } from "./content/hu.json";
import { callContent as hyContent } from "./content/hy.json";
import { callContent as idContent } from "./content/id.json";
import { callContent as igContent } from "./content/ig.json";
import { callContent as isContent } from "./content/is.json";
import { callContent as itContent } from "./content/it.json";
import { callContent as jaContent } from "./content/ja.json";
import { callContent as jvContent } from "./content/jv.json";
import { callContent as kaContent } from "./content/ka.json";
import { callContent as kkContent } from "./content/kk.json";
import { callContent as kmContent } from "./content/km.json";
import { callContent as knContent } from "./content/kn.json";
import { callContent as koContent } from "./content/ko.json";
import { callContent as kuContent } from "./content/ku.json";
import { callContent as kyContent } from "./content/ky.json";
import { callContent as lbContent } from "./content/lb.json";
import { callContent as loContent } from "./content/lo.json";
import { callContent as ltContent } from "./content/lt.json";
import { callContent as lvContent } from "./content/lv.json";
import { callContent as mkContent } from "./content/mk.json";
import { callContent as mlContent } from "./content/ml.json";
import { callContent as mnContent } from "./content/mn.json";
import { callContent as mrContent } from "./content/mr.json";
import { callContent as msContent } from "./content/ms.json";
import { callContent as mtContent } from "./content/mt.json";
import { callContent as myContent } from "./content/my.json";
import { callContent as nbContent } from "./content/nb.json";
import { callContent as neContent } from "./content/ne.json";
import { callContent as nlContent } from "./content/nl.json";
import { callContent as omContent } from "./content/om.json";
import { callContent as orContent } from "./content/or.json";
import { callContent as paContent } from "./content/pa.json";
import { callContent as plContent } from "./content/pl.json";
import { callContent as psContent } from "./content/ps.json";
import { callContent as ptContent } from "./content/pt.json";
import { callContent as roContent } from "./content/ro.json";
import { callContent as ruContent } from "./content/ru.json";
import { callContent as sdContent } from "./content/sd.json";
import { callContent as siContent } from "./content/si.json";
import { callContent as skContent } from "./content/sk.json";
import { callContent as slContent } from "./content/sl.json";
import { callContent as soContent } from "./content/so.json";
import { callContent as sqContent } from "./content/sq.json";
import { callContent as srContent } from "./content/sr.json";
import { callContent as suContent } from "./content/su.json";
import { callContent as svContent } from "./content/sv.json";
import { callContent as swContent } from "./content/sw.json";
import { callContent as taContent } from "./content/ta.json";
import { callContent as teContent } from "./content/te.json";
import { callContent as tgContent } from "./content/tg.json";
import { callContent as thContent } from "./content/th.json";
import { callContent as tkContent } from "./content/tk.json";
import { callContent as trContent } from "./content/tr.json";
import { callContent as ttContent } from "./content/tt.json";
import { callContent as ugContent } from "./content/ug.json";
import { callContent as ukContent } from "./content/uk.json";
import { callContent as urContent } from "./content/ur.json";
import { callContent as uzContent } from "./content/uz.json";
import { callContent as viContent } from "./content/vi.json";
import { callContent as woContent } from "./content/wo.json";
import { callContent as yoContent } from "./content/yo.json";
import { callContent as yueContent } from "./content/yue.json";
import { callContent as zhHansContent } from "./content/zh-Hans.json";
import { callContent as zhHantContent } from "./content/zh-Hant.json";
import { callContent as zuContent } from "./content/zu.json";
import type { LocaleTag } from "./locales";

// Metro's inline requires move a named import to its use, so a file is evaluated only when its
// loader runs. They do not move a default import, which is why each file has one top-level key.
const CONTENT_LOADERS: Record<LocaleTag, () => CallContent> = {
  af: () => afContent,
  am: () => amContent,
  ar: () => arContent,
  as: () => asContent,
  az: () => azContent,
  be: () => beContent,
  bg: () => bgContent,
  bn: () => bnContent,
  bs: () => bsContent,
  ca: () => caContent,
  ckb: () => ckbContent,
  cs: () => csContent,
  cy: () => cyContent,
  da: () => daContent,
  de: () => deContent,
  el: () => elContent,
  en: () => enContent,
  es: () => esContent,
  et: () => etContent,
  eu: () => euContent,
  fa: () => faContent,
  ff: () => ffContent,
  fi: () => fiContent,
  fil: () => filContent,
  fr: () => frContent,
  ga: () => gaContent,
  gl: () => glContent,
  gu: () => guContent,
  ha: () => haContent,
  he: () => heContent,
  hi: () => hiContent,
  hr: () => hrContent,
  hu: () => huContent,
  hy: () => hyContent,
  id: () => idContent,
  ig: () => igContent,
  is: () => isContent,
  it: () => itContent,
  ja: () => jaContent,
  jv: () => jvContent,
  ka: () => kaContent,
  kk: () => kkContent,
  km: () => kmContent,
  kn: () => knContent,
  ko: () => koContent,
  ku: () => kuContent,
  ky: () => kyContent,
  lb: () => lbContent,
  lo: () => loContent,
  lt: () => ltContent,
  lv: () => lvContent,
  mk: () => mkContent,
  ml: () => mlContent,
  mn: () => mnContent,
  mr: () => mrContent,
  ms: () => msContent,
  mt: () => mtContent,
  my: () => myContent,
  nb: () => nbContent,
  ne: () => neContent,
  nl: () => nlContent,
  om: () => omContent,
  or: () => orContent,
  pa: () => paContent,
  pl: () => plContent,
  ps: () => psContent,
  pt: () => ptContent,
  ro: () => roContent,
  ru: () => ruContent,
  sd: () => sdContent,
  si: () => siContent,
  sk: () => skContent,
  sl: () => slContent,
  so: () => soContent,
  sq: () => sqContent,
  sr: () => srContent,
  su: () => suContent,
  sv: () => svContent,
  sw: () => swContent,
  ta: () => taContent,
  te: () => teContent,
  tg: () => tgContent,
  th: () => thContent,
  tk: () => tkContent,
  tr: () => trContent,
  tt: () => ttContent,
  ug: () => ugContent,
  uk: () => ukContent,
  ur: () => urContent,
  uz: () => uzContent,
  vi: () => viContent,
  wo: () => woContent,
  yo: () => yoContent,
  yue: () => yueContent,
  "zh-Hans": () => zhHansContent,
  "zh-Hant": () => zhHantContent,
  zu: () => zuContent,
};

export function getCallContent(locale: LocaleTag): CallContent {
  return CONTENT_LOADERS[locale]();
}
