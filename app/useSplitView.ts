import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLayout } from '@/hooks/useLayout';

import type { Navigation, Routes } from './routes';

/** Opens a vehicle's dashboard: beside the list on a wide window, else as a screen of its own. */
export function useShowDashboard(): (vehicleId: string) => void {
  const navigation = useNavigation<Navigation>();
  const { isTablet } = useLayout();

  return (vehicleId) => {
    if (isTablet) navigation.popTo('Garage', { selectedId: vehicleId });
    else if (navigation.getState().index === 0) navigation.navigate('Dashboard', { vehicleId });
    else navigation.popTo('Dashboard', { vehicleId });
  };
}

/** Moves an open dashboard between those two places when the window changes. Screens above it stay. */
export function useDashboardFollowsWidth(): void {
  const navigation = useNavigation<Navigation>();
  const { isTablet } = useLayout();

  useEffect(() => {
    const state = navigation.getState();
    const [garage, ...above] = state.routes;
    const dashboard = above.find(({ name }) => name === 'Dashboard');
    const { vehicleId } = (dashboard?.params ?? {}) as Partial<Routes['Dashboard']>;
    const { selectedId } = (garage?.params as Routes['Garage']) ?? {};
    if (!garage || !(isTablet ? vehicleId : selectedId)) return;

    const routes = [
      { ...garage, params: isTablet ? { selectedId: vehicleId } : undefined },
      ...(isTablet
        ? []
        : [
            {
              key: `Dashboard-${selectedId}`,
              name: 'Dashboard',
              params: { vehicleId: selectedId },
            },
          ]),
      ...above.filter((route) => route !== dashboard),
    ];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [isTablet, navigation]);
}
