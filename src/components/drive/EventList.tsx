import { useState } from 'react';
import { Button, IconTile, Row, RowGroup, Tap, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { CostedEvent } from '@/recording/score';
import { EVENT_LOOKS, signed } from './eventLooks';

const PAGE = 20;

interface Props {
  events: CostedEvent[];
  focus: CostedEvent | undefined;
  onFocus: (event: CostedEvent) => void;
}

function EventRow({ event, isFocused, onPress }: { event: CostedEvent; isFocused: boolean; onPress: () => void }) {
  const { palette, words, formats } = useAppearance();
  const when = `${formats.time(event.t)} · ${words.common.seconds(event.durationS)}`;
  return (
    <Tap onPress={onPress} style={isFocused && { backgroundColor: palette.accentWash }}>
      <Row
        icon={isFocused ? 'locate' : EVENT_LOOKS[event.type].icon}
        title={words.drive.events[event.type]}
        help={isFocused ? `${when} · ${words.drive.events.shown}` : when}
        trailing={<Txt weight={600}>{signed(-event.points)}</Txt>}
      />
    </Tap>
  );
}

export function EventList({ events, focus, onFocus }: Props) {
  const { events: words } = useAppearance().words.drive;
  const [shown, setShown] = useState(PAGE);
  const nextPage = Math.min(PAGE, events.length - shown);
  if (events.length === 0) {
    return (
      <RowGroup label={words.title}>
        <Row title={words.none} ink="softInk" trailing={<IconTile name="checkmark" tone="good" />} />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup label={words.title}>
        {events.slice(0, shown).map((event, i) => (
          <EventRow key={i} event={event} isFocused={event === focus} onPress={() => onFocus(event)} />
        ))}
      </RowGroup>
      {nextPage > 0 && <Button look="bare" label={words.more(nextPage)} onPress={() => setShown(shown + PAGE)} />}
      <Txt size="small" ink="softInk">
        {words.note}
      </Txt>
    </>
  );
}
