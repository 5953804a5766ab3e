import { createSlice } from '@reduxjs/toolkit';

export const gameHistorySlice = createSlice({
  name: 'gameHistory',
  initialState: {},
  reducers: {},
});
