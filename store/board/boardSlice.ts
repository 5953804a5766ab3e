import { createSlice } from '@reduxjs/toolkit';

export const boardSlice = createSlice({ name: 'board', initialState: {}, reducers: {} });
