import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {DrawerRouteName} from '../navigation/routes';

type DrawerBadgesState = Partial<Record<DrawerRouteName, number>>;

const initialState: DrawerBadgesState = {};

export const drawerBadgesSlice = createSlice({
  name: 'drawerBadges',
  initialState,
  reducers: {
    drawerBadgeChanged(
      state,
      {payload}: PayloadAction<{routeName: DrawerRouteName; count: number}>,
    ) {
      state[payload.routeName] = payload.count;
    },
  },
  selectors: {
    selectDrawerBadgeCount: (state, routeName: DrawerRouteName) =>
      state[routeName] ?? 0,
  },
});

export const {drawerBadgeChanged} = drawerBadgesSlice.actions;

export const {selectDrawerBadgeCount} = drawerBadgesSlice.selectors;
