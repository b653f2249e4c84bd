import {combineSlices} from '@reduxjs/toolkit';
import {cartSlice} from './cart.slice';
import {sessionSlice} from './session.slice';

export const rootReducer = combineSlices(cartSlice, sessionSlice);
export type RootState = ReturnType<typeof rootReducer>;
