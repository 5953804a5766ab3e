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
      if (state.pro) delete state.pendingSince;
    },
    purchaseDeferred(state, action: PayloadAction<{ deferredAt: string }>) {
      state.pendingSince = action.payload.deferredAt;
    },
    pendingPurchaseExpired(state) {
      delete state.pendingSince;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceStateLoaded, (state, action) => action.payload.entitlement ?? state);
  },
  selectors: {
    selectIsPro: (state) => state.pro,
    selectIsPurchasePending: (state) => state.pendingSince !== undefined,
  },
});

export const { entitlementVerified, purchaseDeferred, pendingPurchaseExpired } =
  entitlementSlice.actions;
export const { selectIsPro, selectIsPurchasePending } = entitlementSlice.selectors;
