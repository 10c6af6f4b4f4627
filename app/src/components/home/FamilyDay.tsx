import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/common';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { useSelectedChild } from '@/hooks/data';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { HeroCard } from './HeroCard';
import { TodaysTasks } from './TodaysTasks';
import { WaitingApprovals } from './WaitingApprovals';

function SelectedChild() {
  const navigation = useNavigation();
  const child = useSelectedChild();
  if (!child) return null;
  const pair = () => navigation.navigate('PairChild', { childId: child.id });
  return (
    <>
      <HeroCard child={child} />
      {child.pairedDeviceId === null && (
        <Banner
          icon="phone-portrait"
          text={`Pair a device so ${child.name} can tick off tasks.`}
          action={{ label: 'Pair device', onPress: pair }}
        />
      )}
    </>
  );
}

/** The list is below the fold, so a switch of child shows the card first. */
function SelectedChildsTasks() {
  const childId = useAfterPaint(useSelectedChild()?.id);
  return childId ? <TodaysTasks childId={childId} /> : null;
}

/** Each part selects its own data, so that a change draws only the parts that show it. */
export function FamilyDay() {
  return (
    <>
      <ChildSwitcher />
      <FamilyTimeNote />
      <SelectedChild />
      <WaitingApprovals />
      <SelectedChildsTasks />
    </>
  );
}
