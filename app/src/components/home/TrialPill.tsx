import { useNavigation } from '@react-navigation/native';
import { Banner, Pill } from '@/components/common';
import { usePlan } from '@/components/subscription/usePlan';

/** The way from Home to the subscription, until there is nothing to do about it. */
export function TrialPill() {
  const navigation = useNavigation();
  const { status, endsSoon, title, text, icon, tone } = usePlan();
  const open = () => navigation.navigate('Subscription');
  if (status === 'active') return null;
  if (endsSoon) {
    return <Banner {...{ title, text, tone }} action={{ label: 'See plan', onPress: open }} />;
  }
  return <Pill label={title} icon={icon} tone={tone} onPress={open} className="-my-2 self-start" />;
}
