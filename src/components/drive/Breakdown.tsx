import { useRouter } from 'expo-router';
import { Row, RowGroup, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { breakDownScore, SCORE_RULES } from '@/recording/score';
import type { FinishedTrip } from '@/types/trip';
import { EVENT_KINDS, signed } from './eventLooks';

const { fullScore, harshBrake, harshAccel, speeding, baseDistanceM } = SCORE_RULES;

function Change({ name, points }: { name: string; points: number }) {
  return (
    <Txt testID={`points-${name}`} weight={600} ink={points < 0 ? 'bad' : points > 0 ? 'good' : 'softInk'}>
      {signed(points)}
    </Txt>
  );
}

/** Lines that add up to the score. A drive without one gets only the way to the guide. */
export function Breakdown({ trip }: { trip: FinishedTrip }) {
  const { words, formats } = useAppearance();
  const router = useRouter();
  const { common } = words;
  const { breakdown: lines, guide } = words.drive;
  const guideRow = <Row icon="help-circle-outline" title={guide.title} onPress={() => router.push('/score-guide')} />;
  if (trip.score === null) return <RowGroup>{guideRow}</RowGroup>;

  const { costs, allowance, belowZero, score } = breakDownScore(trip);
  const block = common.seconds(speeding.blockS);
  const workings = {
    harshBrake: trip.harshBrakes > 0 && lines.each(trip.harshBrakes, harshBrake.points),
    harshAccel: trip.harshAccels > 0 && lines.each(trip.harshAccels, harshAccel.points),
    speeding: trip.speedingS > 0 && lines.perBlock(common.seconds(trip.speedingS), speeding.points, block),
  };
  return (
    <RowGroup label={lines.title}>
      <Row title={lines.start} trailing={<Txt weight={600}>{fullScore}</Txt>} />
      {EVENT_KINDS.map((kind) => (
        <Row
          key={kind}
          title={lines[kind]}
          help={workings[kind] || undefined}
          trailing={<Change name={kind} points={-costs[kind]} />}
        />
      ))}
      <Row
        title={lines.allowance}
        help={lines.allowanceHelp(formats.distance(baseDistanceM))}
        trailing={<Change name="allowance" points={allowance} />}
      />
      {belowZero > 0 && <Row title={lines.belowZero} trailing={<Change name="belowZero" points={belowZero} />} />}
      <Row
        title={common.driveScore}
        trailing={
          <Txt testID="points-total" size="heading" ink="accentInk">
            {score}
          </Txt>
        }
      />
      {guideRow}
    </RowGroup>
  );
}
