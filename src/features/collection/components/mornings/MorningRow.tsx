import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "../../../../components/AppIcon";
import { CallerSign } from "../../../../components/art/CallerSign";
import { Star } from "../../../../components/art/Star";
import { Row } from "../../../../components/layout";
import { ListRowContent } from "../../../../components/ListRow";
import { countStars, getTimeToWakeMs } from "../../../../core/progress/morningMetrics";
import { SECOND_MS } from "../../../../core/time/units";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { Morning } from "../../../../models/Morning";
import { STAR_IDS } from "../../../../models/stars";
import { radius } from "../../../../theme/tokens";
import { ArtTile } from "../ArtTile";

const AVATAR_SIZE = 40;

function MorningAvatar({ callerId }: Pick<Morning, "callerId">): ReactNode {
  if (callerId !== null) return <CallerSign callerId={callerId} size={AVATAR_SIZE} />;
  return (
    <ArtTile $size={AVATAR_SIZE} $radius={radius.full}>
      <AppIcon name="bell-ring-outline" size={20} color="onScene" />
    </ArtTile>
  );
}

export function MorningRow({ morning }: { morning: Morning }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const timeToWakeMs = getTimeToWakeMs(morning);
  const title = formatDate(morning.date, "weekdayDayMonth");
  const description =
    timeToWakeMs === null
      ? t("mornings.gaveUp")
      : t("mornings.awakeIn", { duration: formatDuration(timeToWakeMs, SECOND_MS) });
  const starsText = t("mornings.starCount", { value: countStars(morning) });

  return (
    <View accessible role="group" aria-label={[title, description, starsText].join(", ")}>
      <ListRowContent
        leading={<MorningAvatar callerId={morning.callerId} />}
        title={title}
        description={description}
        trailing={
          <Row>
            {STAR_IDS.map((starId) => (
              <Star key={starId} isEarned={morning.stars[starId]} size={22} />
            ))}
          </Row>
        }
      />
    </View>
  );
}
