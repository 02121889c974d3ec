import {createContext, useContext} from 'react';
import {LIGHT_COLORS, type AppColors} from './colors';

export const ColorsContext = createContext<AppColors>(LIGHT_COLORS);

export function useColors(): AppColors {
  return useContext(ColorsContext);
}
