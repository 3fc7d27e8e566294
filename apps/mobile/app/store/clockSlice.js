import { createSlice } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0 },
  reducers: { setCurrentTime: (state, { payload: now }) => ({ now }) },
});

export const { setCurrentTime } = clockSlice.actions;
