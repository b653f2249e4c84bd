import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import type {RootState} from '../features/root-reducer';

export const useAppDispatch =
  useDispatch.withTypes<ThunkDispatch<RootState, undefined, UnknownAction>>();
export const useAppSelector = useSelector.withTypes<RootState>();
