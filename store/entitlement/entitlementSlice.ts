import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: Entitlement = { pro: false, source: 'STORE', verifiedAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified(state, action: PayloadAction<{ pro: boolean; verifiedAt: string }>) {
      state.pro = action.payload.pro;
      state.verifiedAt = action.payload.verifiedAt;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceStateLoaded, (state, action) => action.payload.entitlement ?? state);
  },
  selectors: {
    selectIsPro: (state) => state.pro,
  },
});

export const { entitlementVerified } = entitlementSlice.actions;
export const { selectIsPro } = entitlementSlice.selectors;
