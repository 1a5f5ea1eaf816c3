import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { isDay, isFutureDay, localDay, PAGE_PATHS } from '@shiftreel/core';

import type { Routes } from './Routes';

const HOME = { name: 'Home' };

/** The pages' addresses in a browser. An address opens on top of the pages that lead to it, so Back works after a reload. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: { screens: PAGE_PATHS },
  getStateFromPath(path, config) {
    const route = getStateFromPath(path, config)?.routes[0];
    if (route?.name === 'Share') return { routes: [HOME, route] };

    const { date = '' }: { date?: string } = route?.params ?? {};
    if (!route || !isDay(date) || isFutureDay(date, localDay())) return { routes: [HOME] };
    const day = { name: 'Day', params: { date } };
    return { routes: route.name === 'Day' ? [HOME, day] : [HOME, day, route] };
  },
};
