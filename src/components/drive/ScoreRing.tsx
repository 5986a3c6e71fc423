import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

const STROKE_SHARE = 0.085;
const FIGURE_SHARE = 0.34;

/** The only user of react-native-circular-progress. `size` is the ring's diameter in points. */
export function ScoreRing({ score, size }: { score: number | null; size: number }) {
  const { palette, words, formats } = useAppearance();
  const fontSize = Math.round(size * FIGURE_SHARE);
  return (
    <View accessible role="img" aria-label={score === null ? words.drive.noScore : words.drive.scoreOf(score)}>
      <CircularProgress
        size={size}
        width={Math.round(size * STROKE_SHARE)}
        fill={score ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={palette.accent}
        backgroundColor={palette.line}
      >
        {() => (
          <Txt
            weight={700}
            ink={score === null ? 'softInk' : 'accentInk'}
            maxScale={1}
            style={{ fontSize, lineHeight: fontSize * 1.3 }}
          >
            {formats.score(score)}
          </Txt>
        )}
      </CircularProgress>
    </View>
  );
}
