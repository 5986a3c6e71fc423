import { Segments, type Segment } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { usePaywallAction } from '@/hooks/premium/usePaywallAction';

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  free: Value;
  value: Value;
  onChange: (value: Value) => void;
}

/** On the free tier every choice but one is locked, and leads to the paywall. */
export function PremiumSegments<Value extends string>({ segments, free, onChange, ...rest }: Props<Value>) {
  const hint = useAppearance().words.common.premium;
  const isPremium = useIsPremium();
  const paywall = usePaywallAction();
  const isLocked = (value: Value) => !isPremium && value !== free;
  return (
    <Segments
      {...rest}
      segments={segments.map((segment) =>
        isLocked(segment.value) ? { ...segment, icon: 'lock-closed', hint } : segment,
      )}
      onChange={(value) => (isLocked(value) ? paywall.onPress() : onChange(value))}
    />
  );
}
