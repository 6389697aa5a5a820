import { type ComponentType, memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { useServices } from "../../hooks/useServices";
import type { SceneId } from "../../models/artIds";
import type { Bounds } from "./drawing/geometry";
import { MeasuredOverlay } from "./drawing/MeasuredOverlay";
import { BalloonValleyScene } from "./scenes/BalloonValleyScene";
import { BambooForestScene } from "./scenes/BambooForestScene";
import { CityRooftopsScene } from "./scenes/CityRooftopsScene";
import { DawnMosqueScene } from "./scenes/DawnMosqueScene";
import { DesertDunesScene } from "./scenes/DesertDunesScene";
import { LighthouseScene } from "./scenes/LighthouseScene";
import { MountainLakeScene } from "./scenes/MountainLakeScene";
import { getSceneCrop, HORIZON_Y, SCENE_WIDTH } from "./scenes/sceneLayout";
import { StarField } from "./shapes/StarField";

/** `skyColors` run from the top of the scene to the horizon. */
const SCENES: Record<SceneId, { Drawing: ComponentType; skyColors: string[] }> = {
  mountainLake: {
    Drawing: MountainLakeScene,
    skyColors: ["#0B2A4A", "#1B4B73", "#6A6A9E", "#F08C7C", "#FFC978"],
  },
  dawnMosque: {
    Drawing: DawnMosqueScene,
    skyColors: ["#12163F", "#2A2A6B", "#64479A", "#D9779A", "#FFBE85"],
  },
  lighthouse: {
    Drawing: LighthouseScene,
    skyColors: ["#062A38", "#08495A", "#17777F", "#7DB8A5", "#FFD08A"],
  },
  desertDunes: {
    Drawing: DesertDunesScene,
    skyColors: ["#24143F", "#4F2058", "#A03A5E", "#F2764F", "#FFC060"],
  },
  cityRooftops: {
    Drawing: CityRooftopsScene,
    skyColors: ["#101C4D", "#223E85", "#5A66B0", "#EE92A4", "#FFCB9A"],
  },
  bambooForest: {
    Drawing: BambooForestScene,
    skyColors: ["#08302F", "#11524A", "#38836A", "#C2D691", "#FFE9A8"],
  },
  balloonValley: {
    Drawing: BalloonValleyScene,
    skyColors: ["#14306B", "#22539A", "#4F7DB8", "#F0B0A0", "#FFD382"],
  },
};

const STAR_BOUNDS: Bounds = { x: 0, y: 0, width: SCENE_WIDTH, height: 140 };

interface SceneProps {
  sceneId: SceneId;
}

/** A landscape that covers its parent. A parent wider than a phone screen shows the landmark. */
export const Scene = memo(function Scene({ sceneId }: SceneProps): ReactElement {
  const { Gradient } = useServices();
  const { Drawing, skyColors } = SCENES[sceneId];
  return (
    <MeasuredOverlay backgroundColor={skyColors[0]}>
      {(size) => {
        const crop = getSceneCrop(size);
        const scale = size.width / crop.width;
        return (
          <>
            <Gradient
              colors={skyColors}
              style={{ marginTop: -crop.y * scale, height: HORIZON_Y * scale }}
            />
            <Svg
              {...size}
              viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}
              style={StyleSheet.absoluteFill}
            >
              <StarField bounds={STAR_BOUNDS} starCount={36} opacity={0.4} />
              <Drawing />
            </Svg>
          </>
        );
      }}
    </MeasuredOverlay>
  );
});
