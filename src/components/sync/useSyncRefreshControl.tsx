import { RefreshControl } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl() {
  const { colors } = useTheme();
  const refresh = useAction(useSession().syncEngine.runSync);
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
