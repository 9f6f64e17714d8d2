import { useNavigation } from '@react-navigation/native';
import { ScrollScreen, SkeletonRows, StackHeader } from '../common';

export function LoadingScreen() {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title="" onBack={navigation.goBack} />}>
      <SkeletonRows />
    </ScrollScreen>
  );
}
