import { checkTurboModule } from "../../../scripts/native/checkAndroidModules";
import {
  checkImports,
  checkManifestComponents,
  checkResources,
} from "../../../scripts/native/checkAndroidReferences";

describe("checkTurboModule", () => {
  const spec = `public abstract class ToneSpec {
    public abstract void duckTone(double durationMs, Promise promise);
  }`;
  const registration = "ToneSpec.NAME to ::ToneModule";
  const toneModule = `class ToneModule(context: Context) : ToneSpec(context) {
    override fun duckTone(
      durationMs: Double,
      promise: Promise,
    ) {}
  }`;

  it("accepts a registered module that overrides each method", () => {
    expect(checkTurboModule(spec, [toneModule, registration])).toEqual([]);
  });

  it.each([
    ["No Kotlin class extends ToneSpec", [registration]],
    ["WakelinePackage does not register ToneSpec", [toneModule]],
    [
      "The subclass of ToneSpec lacks override fun duckTone(durationMs: Double, promise: Promise)",
      [toneModule.replace("Double", "Int"), registration],
    ],
  ])("reports: %s", (expected, kotlinSources) => {
    expect(checkTurboModule(spec, kotlinSources)).toEqual([expected]);
  });
});

describe("references", () => {
  const service = "package app.wakeline.ring\n\nclass RingService : Service()\n";

  it("reports only the manifest component that names the wrong package", () => {
    const manifest = `<service android:name=".ring.RingService" /><service android:name=".RingService" />`;

    expect(checkManifestComponents(manifest, [service])).toEqual([
      "The manifest component app.wakeline.RingService has no source",
    ]);
  });

  it("reports only the import that has no declaration", () => {
    const imports = ["ring.RingService", "ring.Ring", "R", "specs.ToneSpec"].map(
      (name) => `import app.wakeline.${name}`,
    );

    expect(checkImports([service, ...imports])).toEqual([
      "The import app.wakeline.ring.Ring has no declaration",
    ]);
  });

  it.each(["R.color.accent", '<View android:background="@color/accent" />'])(
    "reports the undefined resource in %s",
    (source) => {
      expect(checkResources([source], [])).toEqual([
        "The Android resource color/accent is not defined",
      ]);
    },
  );

  it("accepts resources that a value, an id or a file defines", () => {
    const usage = "R.color.accent R.id.pad R.layout.sum";
    const definitions = '<color name="accent">#000</color> <View android:id="@+id/pad" />';

    expect(checkResources([usage, definitions], ["layout/sum"])).toEqual([]);
  });
});
