import { RowGroup, Segments, SwitchRow } from '@/components/ui';
import { useObservable } from '@/hooks/useObservable';
import { freshInstall, type SystemSettings } from '../phone/systemSettings';
import { usePreview } from './usePreview';

const GRANTS = ['undetermined', 'denied', 'granted'] as const;
const SWITCHES = ['isPrecise', 'locationServicesOn', 'hasMotionSensor', 'isBatteryLimited'] as const;

function segmentsOf<Value extends string>(values: readonly Value[], labels: Record<NoInfer<Value>, string>) {
  return values.map((value) => ({ value, label: labels[value] }));
}

export function SettingsSection() {
  const { phone, words } = usePreview();
  const system = useObservable(phone.system);
  const { refusals, wasAlwaysRequested } = freshInstall(system.platform);

  /** Going back to "Ask" also forgets past refusals, so that the prompts show again. */
  function change(changes: Partial<SystemSettings>) {
    const asksAgain = Object.values(changes).some((value) => value === 'notAsked' || value === 'undetermined');
    phone.changeSettings(asksAgain ? { ...changes, refusals, wasAlwaysRequested } : changes);
  }

  return (
    <>
      <Segments
        label={words.platform.label}
        segments={segmentsOf(['ios', 'android'] as const, words.platform)}
        value={system.platform}
        onChange={(platform) => change({ platform })}
      />
      <Segments
        label={words.location.label}
        segments={segmentsOf(['notAsked', 'never', 'whileUsing', 'always'] as const, words.location)}
        value={system.location === 'once' ? 'whileUsing' : system.location}
        onChange={(location) => change({ location })}
      />
      <Segments
        label={words.motion}
        segments={segmentsOf(GRANTS, words.grants)}
        value={system.motion}
        onChange={(motion) => change({ motion })}
      />
      <Segments
        label={words.notices}
        segments={segmentsOf(GRANTS, words.grants)}
        value={system.notifications}
        onChange={(notifications) => change({ notifications })}
      />
      <RowGroup>
        {SWITCHES.filter((name) => name !== 'isBatteryLimited' || system.platform === 'android').map((name) => (
          <SwitchRow key={name} title={words[name]} isOn={system[name]} onChange={(isOn) => change({ [name]: isOn })} />
        ))}
      </RowGroup>
    </>
  );
}
