import { createSlice } from '@reduxjs/toolkit';

import type { DeviceState } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: DeviceState['entitlement'] = { pro: false, source: 'STORE', verifiedAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(deviceStateLoaded, (state, action) => action.payload.entitlement ?? state);
  },
});
