import { useNavigation } from '@react-navigation/native';
import { Banner, Pill } from '@/components/common';
import { usePlan } from '@/components/subscription/usePlan';

/** The trial or a payment problem, on Home. Once locked, the status banner says so instead. */
export function TrialPill() {
  const navigation = useNavigation();
  const { status, endsSoon, title, text, icon, tone } = usePlan();
  const open = () => navigation.navigate('Subscription');
  if (status === 'active' || status === 'expired') return null;
  if (endsSoon) {
    return <Banner {...{ title, text, tone }} action={{ label: 'See plan', onPress: open }} />;
  }
  return <Pill label={title} icon={icon} tone={tone} onPress={open} className="-my-2 self-start" />;
}
