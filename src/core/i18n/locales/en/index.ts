import alarms from "./alarms.json";
import collection from "./collection.json";
import common from "./common.json";
import diagnostics from "./diagnostics.json";
import prayer from "./prayer.json";
import premium from "./premium.json";
import settings from "./settings.json";
import tools from "./tools.json";
import wake from "./wake.json";

export default {
  ...common,
  ...alarms,
  ...settings,
  ...wake,
  ...collection,
  ...prayer,
  ...tools,
  ...premium,
  ...diagnostics,
};
