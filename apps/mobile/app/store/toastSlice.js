import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: { setToast: (state, { payload: toast }) => toast },
  extraReducers: (builder) => builder.addCase(endSession, () => null),
});

export const { setToast } = toastSlice.actions;
