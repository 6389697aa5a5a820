import type { LocaleTag } from "@wakeline/common/locales/locales";

/** A regular way of counting to 100. Spaces separate values, and commas the forms of one value. */
export interface NumberSystem {
  /** 0 to 9. */
  units: string;
  /** 11 to 19, unless `compounds` produces them. */
  teens?: string;
  /** 10, 20 and so on to 100. */
  tens: string;
  /** 10, 20 and so on to 90 inside a compound, if that differs from `tens`. */
  boundTens?: string;
  /** Templates with {tens} and {units}. */
  compounds: string[];
  /** Further forms, by value. */
  extraForms?: Record<number, string>;
  /** 30, 50, 70 and 90 count on from the twenty below: {units} then runs from 1 to 19. */
  isVigesimal?: boolean;
  /** The units are also common syllables, so they are numbers only inside a compound. */
  areUnitsAmbiguous?: boolean;
}

/** Model-written, for languages that CLDR and n2words lack or spell unlike their speakers. */
export const NUMBER_SYSTEMS: Partial<Record<LocaleTag, NumberSystem>> = {
  ckb: {
    units: "سفر یەک دوو سێ چوار پێنج شەش حەوت هەشت نۆ",
    teens:
      "یازدە,یانزە دوازدە,دوانزە سێزدە,سیانزە چواردە پازدە,پانزە شازدە,شانزە حەڤدە هەژدە نۆزدە",
    tens: "دە بیست سی چل پەنجا شەست حەفتا هەشتا نەوەد سەد",
    compounds: ["{tens} و {units}"],
  },
  eu: {
    units: "zero bat bi hiru lau bost sei zazpi zortzi bederatzi",
    teens: "hamaika hamabi hamahiru hamalau hamabost hamasei hamazazpi hemezortzi hemeretzi",
    tens: "hamar hogei hogeitahamar berrogei berrogeitahamar hirurogei hirurogeitahamar laurogei laurogeitahamar ehun",
    compounds: ["{tens}ta {units}"],
    isVigesimal: true,
  },
  fil: {
    units: "sero isa dalawa tatlo apat lima anim pito walo siyam",
    teens:
      "labing-isa labindalawa labintatlo labing-apat labinlima labing-anim labimpito labingwalo labinsiyam",
    tens: "sampu dalawampu tatlumpu apatnapu limampu animnapu pitumpu walumpu siyamnapu sandaan",
    compounds: ["{tens}'t {units}"],
  },
  gl: {
    units: "cero un,unha dous,dúas tres catro cinco seis sete oito nove",
    teens: "once doce trece catorce quince dezaseis dezasete dezaoito dezanove",
    tens: "dez vinte trinta corenta cincuenta sesenta setenta oitenta noventa cen",
    compounds: ["{tens} e {units}"],
  },
  ig: {
    units: "efu otu abụọ atọ anọ ise isii asaa asatọ itoolu,iteghete",
    tens: "iri iri-abụọ iri-atọ iri-anọ iri-ise iri-isii iri-asaa iri-asatọ iri-itoolu otu-narị",
    compounds: ["{tens} na {units}"],
  },
  ja: {
    units: "ぜろ いち に さん よん ご ろく なな,しち はち きゅう",
    tens: "じゅう にじゅう さんじゅう よんじゅう ごじゅう ろくじゅう ななじゅう はちじゅう きゅうじゅう ひゃく",
    compounds: ["{tens}{units}"],
    areUnitsAmbiguous: true,
  },
  jv: {
    units: "nol siji loro telu papat lima enem,nem pitu wolu sanga",
    teens: "sewelas rolas telulas patbelas limalas nembelas pitulas wolulas sangalas",
    tens: "sepuluh rong-puluh telung-puluh patang-puluh sèket sewidak,suwidak pitung-puluh wolung-puluh sangang-puluh satus",
    compounds: ["{tens} {units}"],
    extraForms: {
      21: "selikur",
      22: "rolikur",
      23: "telulikur",
      24: "patlikur",
      25: "selawé",
      26: "nemlikur",
      27: "pitulikur",
      28: "wolulikur",
      29: "sangalikur",
    },
  },
  ku: {
    units: "sifir yek du,didu sê,sisê çar pênc şeş heft heşt neh",
    teens:
      "yazdeh,yanzdeh dwazdeh,diwanzdeh sêzdeh çardeh pazdeh,panzdeh şazdeh,şanzdeh hivdeh,hevdeh hijdeh,hejdeh nozdeh",
    tens: "deh bîst sî çil pêncî şêst heftê heştê nod,not sed",
    compounds: ["{tens} û {units}"],
  },
  ml: {
    units: "പൂജ്യം ഒന്ന് രണ്ട് മൂന്ന് നാല് അഞ്ച് ആറ് ഏഴ് എട്ട് ഒമ്പത്,ഒൻപത്",
    teens: "പതിനൊന്ന് പന്ത്രണ്ട് പതിമൂന്ന് പതിനാല് പതിനഞ്ച് പതിനാറ് പതിനേഴ് പതിനെട്ട് പത്തൊമ്പത്",
    tens: "പത്ത് ഇരുപത് മുപ്പത് നാൽപ്പത്,നാല്പത് അമ്പത്,അൻപത് അറുപത് എഴുപത് എൺപത് തൊണ്ണൂറ് നൂറ്",
    boundTens: "പതി ഇരുപത്തി മുപ്പത്തി നാൽപ്പത്തി,നാല്പത്തി അമ്പത്തി,അൻപത്തി അറുപത്തി എഴുപത്തി എൺപത്തി തൊണ്ണൂറ്റി",
    compounds: ["{tens}{units}"],
  },
  mn: {
    units: "тэг нэг хоёр гурав дөрөв тав зургаа долоо найм ес",
    tens: "арав хорь гуч дөч тавь жар дал ная ер зуу",
    boundTens: "арван хорин гучин дөчин тавин жаран далан наян ерэн",
    compounds: ["{tens} {units}"],
  },
  om: {
    units: "zeeroo tokko lama sadii afur shan ja'a,jaha torba saddeet sagal",
    tens: "kudhan digdama soddoma afurtama shantama jaatama,jahaatama torbaatama saddeettama sagaltama dhibba",
    boundTens:
      "kudha digdamii soddomii afurtamii shantamii jaatamii,jahaatamii torbaatamii saddeettamii sagaltamii",
    compounds: ["{tens} {units}"],
  },
  si: {
    units: "බිංදුව එක දෙක තුන හතර පහ හය හත අට නවය,නමය",
    teens: "එකොළහ දොළහ දහතුන දහහතර,දාහතර පහළොව දහසය,දාසය දහහත,දාහත දහඅට දහනවය,දහනමය",
    tens: "දහය විස්ස තිහ හතළිහ පනහ හැට හැත්තෑව අසූව අනූව සියය",
    boundTens: "දහ විසි තිස් හතළිස් පනස් හැට හැත්තෑ අසූ අනූ",
    compounds: ["{tens} {units}"],
  },
  sl: {
    units: "nič ena,en dva tri štiri pet šest sedem osem devet",
    teens: "enajst dvanajst trinajst štirinajst petnajst šestnajst sedemnajst osemnajst devetnajst",
    tens: "deset dvajset trideset štirideset petdeset šestdeset sedemdeset osemdeset devetdeset sto",
    compounds: ["{units}in{tens}"],
  },
  so: {
    units: "eber kow,koow,hal laba,labo saddex afar shan lix toddoba,todoba siddeed,sideed sagaal",
    tens: "toban labaatan soddon,sodon afartan konton lixdan toddobaatan,todobaatan siddeetan,sideetan sagaashan boqol",
    compounds: ["{tens} iyo {units}", "{units} iyo {tens}"],
  },
  tg: {
    units: "сифр як ду се чор,чаҳор панҷ шаш ҳафт ҳашт нӯҳ",
    teens: "ёздаҳ дувоздаҳ сездаҳ,сенздаҳ чордаҳ понздаҳ шонздаҳ ҳабдаҳ,ҳафдаҳ ҳаждаҳ нуздаҳ",
    tens: "даҳ бист сӣ чил панҷоҳ шаст ҳафтод ҳаштод навад сад",
    boundTens: "даҳу бисту сию,сиву чилу панҷоҳу шасту ҳафтоду ҳаштоду наваду",
    compounds: ["{tens} {units}"],
  },
  tk: {
    units: "nol bir iki üç dört bäş alty ýedi sekiz dokuz",
    tens: "on ýigrimi otuz kyrk elli altmyş ýetmiş segsen togsan ýüz",
    compounds: ["{tens} {units}"],
  },
  tt: {
    units: "ноль,нуль бер ике өч дүрт биш алты җиде сигез тугыз",
    tens: "ун егерме утыз кырык илле алтмыш җитмеш сиксән туксан йөз",
    compounds: ["{tens} {units}"],
  },
  ug: {
    units: "نۆل بىر ئىككى ئۈچ تۆت بەش ئالتە يەتتە سەككىز توققۇز",
    tens: "ئون يىگىرمە ئوتتۇز قىرىق ئەللىك ئاتمىش يەتمىش سەكسەن توقسان يۈز",
    compounds: ["{tens} {units}"],
  },
  uz: {
    units: "nol bir ikki uch to‘rt besh olti yetti sakkiz to‘qqiz",
    tens: "o‘n yigirma o‘ttiz qirq ellik oltmish yetmish sakson to‘qson yuz",
    compounds: ["{tens} {units}"],
  },
  wo: {
    units: "tus benn ñaar ñett ñeent juróom juróom-benn juróom-ñaar juróom-ñett juróom-ñeent",
    tens: "fukk ñaar-fukk fanweer,ñett-fukk ñeent-fukk juróom-fukk juróom-benn-fukk juróom-ñaar-fukk juróom-ñett-fukk juróom-ñeent-fukk téeméer",
    compounds: ["{tens} ak {units}"],
  },
};
