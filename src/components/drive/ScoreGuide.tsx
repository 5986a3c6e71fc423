import { Row, RowGroup, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { SCORE_RULES } from '@/recording/score';
import { EVENT_KINDS, EVENT_LOOKS, signed } from './eventLooks';

const { fullScore, harshBrake, harshAccel, speeding, cruise, baseDistanceM } = SCORE_RULES;

export function ScoreGuide() {
  const { words, formats } = useAppearance();
  const { guide, events, breakdown } = words.drive;
  const helps = {
    harshBrake: guide.harshBrake(harshBrake.overMps2),
    harshAccel: guide.harshAccel(harshAccel.overMps2),
    speeding: guide.speeding(
      formats.duration(speeding.blockS),
      Math.round(speeding.overCruiseShare * 100),
      formats.duration(cruise.windowS),
    ),
  };
  return (
    <>
      <Txt size="heading">{guide.intro(fullScore)}</Txt>
      <RowGroup label={guide.costs}>
        {EVENT_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={EVENT_LOOKS[kind].icon}
            title={events[kind]}
            help={helps[kind]}
            trailing={
              <Txt size="subheading" ink="bad">
                {signed(-SCORE_RULES[kind].points)}
              </Txt>
            }
          />
        ))}
      </RowGroup>
      <RowGroup label={guide.fairness}>
        <Row
          icon="trail-sign-outline"
          title={breakdown.allowance}
          help={guide.allowance(formats.distance(baseDistanceM), formats.distance(2 * baseDistanceM))}
        />
        <Row icon="radio-outline" {...guide.noise} />
        <Row icon="information-circle-outline" {...guide.estimate} />
        <Row icon="calendar-outline" {...guide.week} />
      </RowGroup>
    </>
  );
}
